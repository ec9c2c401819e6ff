import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { serveSockets } from '../../platform/sockets/serve-sockets';
import { handleFrame } from './frames';
import { listMessages } from './history';

export const chat: Feature = {
  async routes(api) {
    const { ctx, route } = api;
    route(endpoints.listMessages, ({ caller, params, query }) =>
      listMessages(ctx, caller.id, { params, query }),
    );
    await serveSockets(api, (socket, frame) => handleFrame(ctx, socket, frame));
  },
};
