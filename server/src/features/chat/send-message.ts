import type { ClientEvent, ServerEvent } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { RateLimit } from '../../platform/rate-limits';
import type { MemberSocket } from '../../platform/sockets/member-socket';
import { matchGone, toMessage } from '../matches';
import { inTurn } from './send-order';
import { NOTICE_BODY, type StoredMessage, storeMessage } from './store-message';

const MESSAGES: RateLimit = {
  name: 'messages',
  points: 120,
  seconds: 60,
  scope: 'process',
  message: 'You’re sending messages very quickly.',
};

function announce({ signal }: Context, socket: MemberSocket, stored: StoredMessage): void {
  const tellOther = (event: ServerEvent) => signal({ type: 'event', to: [stored.otherId], event });
  const message = toMessage(stored, stored.otherId, stored);
  tellOther({ type: 'message.new', message });
  signal({
    type: 'event',
    to: [socket.userId],
    exceptSocket: socket.id,
    event: { type: 'message.new', message: { ...message, tempId: stored.tempId } },
  });
  if (stored.noticeId === null) return;
  const { noticeId: id, noticeTitle: title, matchId } = stored;
  tellOther({
    type: 'notice.new',
    notice: {
      id,
      kind: 'message',
      title,
      body: NOTICE_BODY,
      matchId,
      dateId: null,
      createdAt: message.sentAt,
    },
  });
}

export function sendMessage(
  ctx: Context,
  socket: MemberSocket,
  draft: Extract<ClientEvent, { type: 'message.send' }>,
): Promise<void> {
  return inTurn(ctx, socket, draft, async ({ afterFault }) => {
    await ctx.limits.spend(MESSAGES, socket.userId);
    const stored = await storeMessage(ctx, { ...draft, senderId: socket.userId });
    if (!stored) throw matchGone();
    if (stored.conversationId !== draft.conversationId) {
      throw new Refusal('invalid', 'That message was already sent in another chat.', { field: 'tempId' });
    }
    const message = toMessage(stored, socket.userId, stored);
    socket.send({ type: 'message.ack', tempId: draft.tempId, id: message.id, state: message.state, message });
    // A connection cut at the moment of commit leaves a message stored that nobody has been told of.
    if (stored.isNew || afterFault) announce(ctx, socket, stored);
  });
}
