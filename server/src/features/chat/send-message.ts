import type { ClientEvent, Message } from '@second-take/contract';
import type { MessageRow, Receipts } from '../../db/tables/matches-and-chat';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { RateLimit } from '../../platform/rate-limits';
import type { MemberSocket } from '../../platform/sockets/member-socket';
import { matchGone, toMessage } from '../matches';
import { requireConversation } from './history';
import { enforceSendOrder } from './send-order';
import {
  type Draft,
  findMessageByTempId,
  type InsertedMessage,
  insertMessage,
  NOTICE_BODY,
} from './store-message';

const MESSAGES: RateLimit = {
  name: 'messages',
  points: 120,
  seconds: 60,
  scope: 'process',
  message: 'You’re sending messages very quickly.',
};

const NO_RECEIPTS: Receipts = { myDelivered: 0, myRead: 0, theirDelivered: 0, theirRead: 0 };

function sendAck(socket: MemberSocket, tempId: string, message: Message): void {
  socket.send({ type: 'message.ack', tempId, id: message.id, state: message.state, message });
}

/** Sends `message.new` to the recipient and to the sender's other sockets. */
function publishMessage(
  { signal }: Context,
  socket: MemberSocket,
  row: MessageRow,
  recipientId: string,
): void {
  for (const userId of [recipientId, socket.userId]) {
    const message = toMessage(row, userId, NO_RECEIPTS);
    signal({ type: 'event', to: [userId], exceptSocket: socket.id, event: { type: 'message.new', message } });
  }
}

function publishNotice({ signal }: Context, inserted: InsertedMessage): void {
  if (inserted.noticeId === null) return;
  const { noticeId: id, noticeTitle: title, matchId, otherId, sentAt } = inserted;
  const createdAt = sentAt.toISOString();
  const notice = { id, kind: 'message', title, body: NOTICE_BODY, matchId, dateId: null, createdAt } as const;
  signal({ type: 'event', to: [otherId], event: { type: 'notice.new', notice } });
}

/** The stored copy of a resent message, and the sender's side of its match. */
async function requireStoredCopy(ctx: Context, draft: Draft) {
  const side = await requireConversation(ctx, draft.senderId, draft.conversationId);
  const row = await findMessageByTempId(ctx, draft);
  if (!row) throw matchGone();
  if (row.conversationId !== draft.conversationId) {
    throw new Refusal('invalid', 'That message was already sent in another chat.', { field: 'tempId' });
  }
  return { row, side };
}

export function sendMessage(
  ctx: Context,
  socket: MemberSocket,
  { conversationId, tempId, body }: Extract<ClientEvent, { type: 'message.send' }>,
): Promise<void> {
  const senderId = socket.userId;
  const draft = { senderId, conversationId, tempId, body };
  return enforceSendOrder(ctx, socket, draft, async ({ afterFault }) => {
    await ctx.limits.spend(MESSAGES, senderId);
    const inserted = await insertMessage(ctx, draft);
    if (inserted) {
      sendAck(socket, tempId, toMessage(inserted, senderId, NO_RECEIPTS));
      publishMessage(ctx, socket, inserted, inserted.otherId);
      publishNotice(ctx, inserted);
    } else {
      const { row, side } = await requireStoredCopy(ctx, draft);
      sendAck(socket, tempId, toMessage(row, senderId, side));
      // A connection lost during commit leaves a message stored but unpublished.
      if (afterFault) publishMessage(ctx, socket, row, side.otherId);
    }
  });
}
