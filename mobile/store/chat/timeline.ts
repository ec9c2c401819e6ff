import type { DateEvent, Message } from '@second-take/contract';
import { differenceInHours, isSameDay } from 'date-fns';
import { getMessageState, isOwnMessage } from '@/utils/messageHistory';
import type { QueuedMessage } from './outbox';
import type { Conversation } from './slice';

export interface MessageItem {
  type: 'message';
  /** The `tempId` of my own message, so that its row is not remounted by the ack. */
  id: string;
  timestamp: string;
  body: string;
  isOwn: boolean;
  /** Set on my latest message, and on any that was not sent. */
  status?: Message['state'] | QueuedMessage['status'];
  failureMessage?: string;
}

interface DateItem {
  type: 'date';
  id: string;
  timestamp: string;
  date: DateEvent;
}

export type TimelineItem = MessageItem | DateItem | { type: 'separator'; id: string; timestamp: string };

const SEPARATOR_GAP_HOURS = 1;

export const hasOlderMessages = ({ messages }: Conversation): boolean => (messages[0]?.seq ?? 1) > 1;

function buildStoredItems(conversation: Conversation, hasQueuedMessages: boolean): MessageItem[] {
  const lastOwnMessage = hasQueuedMessages ? undefined : conversation.messages.findLast(isOwnMessage);
  return conversation.messages.map((message) => ({
    type: 'message',
    id: message.tempId ?? message.id,
    timestamp: message.sentAt,
    body: message.body,
    isOwn: isOwnMessage(message),
    status: message === lastOwnMessage ? getMessageState(message, conversation) : undefined,
  }));
}

function buildQueuedItems(queuedMessages: QueuedMessage[]): MessageItem[] {
  return queuedMessages.map((entry) => ({
    type: 'message',
    id: entry.id,
    timestamp: entry.queuedAt,
    body: entry.payload.body,
    isOwn: true,
    status: entry.status !== 'pending' || entry === queuedMessages.at(-1) ? entry.status : undefined,
    failureMessage: entry.failure?.message,
  }));
}

/** Inserts each date by `createdAt`. One that predates the loaded messages appears once its page has loaded. */
function insertDates(messageItems: MessageItem[], dates: DateEvent[], isHistoryComplete: boolean) {
  const items: TimelineItem[] = [...messageItems];
  for (const date of dates) {
    const index = items.findLastIndex(({ timestamp }) => timestamp <= date.createdAt) + 1;
    if (index > 0 || isHistoryComplete) {
      items.splice(index, 0, { type: 'date', id: date.id, timestamp: date.createdAt, date });
    }
  }
  return items;
}

const needsSeparator = (previous: TimelineItem | undefined, { timestamp }: TimelineItem) =>
  !previous ||
  !isSameDay(timestamp, previous.timestamp) ||
  differenceInHours(timestamp, previous.timestamp) >= SEPARATOR_GAP_HOURS;

const insertSeparators = (items: TimelineItem[]) =>
  items.flatMap((item, index): TimelineItem[] =>
    needsSeparator(items[index - 1], item)
      ? [{ type: 'separator', id: `separator-${item.id}`, timestamp: item.timestamp }, item]
      : [item],
  );

/** The rows of a chat, oldest first: stored messages and dates, then queued messages. */
export function buildTimeline(
  conversation: Conversation,
  queuedMessages: QueuedMessage[],
  dates: DateEvent[],
): TimelineItem[] {
  const unsentMessages = queuedMessages.filter(
    ({ id }) => !conversation.messages.some(({ tempId }) => tempId === id),
  );
  const storedItems = buildStoredItems(conversation, unsentMessages.length > 0);
  return insertSeparators([
    ...insertDates(storedItems, dates, !hasOlderMessages(conversation)),
    ...buildQueuedItems(unsentMessages),
  ]);
}
