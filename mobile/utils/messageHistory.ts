import type { Message } from '@second-take/contract';

/** How far the other member has received and read, as message numbers. */
export interface ReceiptCursors {
  deliveredUpTo: number;
  readUpTo: number;
}

/** The server includes `tempId` only for the sender. */
export const isOwnMessage = ({ tempId }: Message): boolean => tempId !== undefined;

/** The union of both lists, ordered by `seq`. Keeps the objects in `cached`, so their rows do not re-render. */
export function mergeMessages(cached: Message[], received: Message[]): Message[] {
  const messagesBySeq = new Map([...received, ...cached].map((message) => [message.seq, message]));
  return [...messagesBySeq.values()].sort((left, right) => left.seq - right.seq);
}

/** The `seq` before the first gap in `messages`, the last `seq` if there is no gap, or 0 if it is empty. */
export function getLastContiguousSeq(messages: Message[]): number {
  return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

export function getMessageState({ seq, state }: Message, cursors: ReceiptCursors): Message['state'] {
  if (state === 'read' || seq <= cursors.readUpTo) return 'read';
  return seq <= cursors.deliveredUpTo ? 'delivered' : state;
}
