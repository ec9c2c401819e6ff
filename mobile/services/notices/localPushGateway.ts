import { endpoints, type Notice } from '@second-take/contract';
import type { ApiClient } from '@/services/api/client';
import type { Realtime } from '@/services/realtime/types';
import type { PushGateway } from './types';

/** Uses no push service: notices come from the socket, and from `GET /notices` whenever the socket opens. */
export function createLocalPushGateway(client: ApiClient, realtime: Realtime, platform: string): PushGateway {
  async function deliverStoredNotices(callback: (notice: Notice) => void) {
    const { items: newestFirst } = await client.callEndpoint(endpoints.listNotices);
    for (const notice of newestFirst.reverse()) callback(notice);
  }

  return {
    register: (token) => client.callEndpoint(endpoints.registerDevice, { body: { token, platform } }),
    onNotification: (callback) =>
      realtime.subscribe({
        // After a failed request the notices stay on the server until the socket opens again.
        onOpen: () => void Promise.allSettled([deliverStoredNotices(callback)]),
        onEvent(event) {
          if (event.type === 'notice.new') callback(event.notice);
        },
      }),
  };
}
