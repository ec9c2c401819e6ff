import { ApiError, UNREACHABLE, type Failure } from '@/utils/failure';
import type { SendMessageEvent } from './types';

const ACK_TIMEOUT_MS = 6000;

interface PendingAck {
  event: SendMessageEvent;
  timer: ReturnType<typeof setTimeout>;
  resolve: () => void;
  reject: (error: ApiError) => void;
}

/** Tracks unacknowledged messages by `tempId`. */
export function createPendingAcks() {
  const pendingAcks = new Map<string, PendingAck>();

  function completeAck(tempId: string, failure?: Failure) {
    const pending = pendingAcks.get(tempId);
    if (!pending) return;
    pendingAcks.delete(tempId);
    clearTimeout(pending.timer);
    if (failure) pending.reject(new ApiError(failure));
    else pending.resolve();
  }

  return {
    completeAck,
    waitForAck: (event: SendMessageEvent) =>
      new Promise<void>((resolve, reject) => {
        const timer = setTimeout(() => completeAck(event.tempId, UNREACHABLE), ACK_TIMEOUT_MS);
        pendingAcks.set(event.tempId, { event, timer, resolve, reject });
      }),
    getEvents: () => [...pendingAcks.values()].map(({ event }) => event),
    rejectAll() {
      for (const tempId of pendingAcks.keys()) completeAck(tempId, UNREACHABLE);
    },
  };
}
