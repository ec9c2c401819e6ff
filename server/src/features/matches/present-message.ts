import type { Message } from '@second-take/contract';
import type { MessageRow, Receipts } from '../../db/tables/matches-and-chat';

export function toMessage(row: MessageRow, viewerId: string, receipts: Receipts): Message {
  const { id, conversationId, seq, senderId, tempId, body, sentAt } = row;
  const mine = senderId === viewerId;
  const read = mine ? receipts.theirRead : receipts.myRead;
  const delivered = mine ? receipts.theirDelivered : receipts.myDelivered;
  return {
    id,
    conversationId,
    seq,
    senderId,
    tempId: mine ? tempId : undefined,
    body,
    sentAt: sentAt.toISOString(),
    state: seq <= read ? 'read' : seq <= delivered ? 'delivered' : 'sent',
  };
}
