import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { tooFast } from '../../platform/rate-limits';
import type { MemberSocket } from '../../platform/sockets/member-socket';

// The sender may have discarded the delayed message, so the others do not wait for it for ever.
const GRACE_MS = 5000;

interface Delayed {
  tempId: string;
  retryAt: number;
  byFault: boolean;
}

/** For each socket and conversation, the message that is to be sent again before any other. */
const delayedOn = new WeakMap<MemberSocket, Map<string, Delayed>>();

function delay(socket: MemberSocket, conversationId: string, message: Delayed, now: number): void {
  const delayed = delayedOn.get(socket) ?? new Map<string, Delayed>();
  for (const [key, { retryAt }] of delayed) {
    if (now < retryAt + GRACE_MS) break;
    delayed.delete(key);
  }
  delayedOn.set(socket, delayed.set(conversationId, message));
}

/** When a message is turned away for now, keeps those already on their way behind it from overtaking it. */
export async function enforceSendOrder(
  { clock }: Context,
  socket: MemberSocket,
  { conversationId, tempId }: { conversationId: string; tempId: string },
  send: (attempt: { afterFault: boolean }) => Promise<void>,
): Promise<void> {
  const first = delayedOn.get(socket)?.get(conversationId);
  if (first && first.tempId !== tempId) {
    const waitMs = first.retryAt - clock.now().getTime();
    if (waitMs > -GRACE_MS) throw tooFast('An earlier message is still waiting to be sent.', waitMs);
  }
  delayedOn.get(socket)?.delete(conversationId);

  try {
    await send({ afterFault: first?.byFault ?? false });
  } catch (error) {
    const byFault = !(error instanceof Refusal);
    const waitSec = byFault ? 0 : error.problem.retryAfterSec;
    const now = clock.now().getTime();
    if (waitSec !== undefined)
      delay(socket, conversationId, { tempId, byFault, retryAt: now + waitSec * 1000 }, now);
    throw error;
  }
}
