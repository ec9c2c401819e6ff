import type { Match } from '@second-take/contract';
import { selectDraft } from '@/store/chat/drafts';
import { selectQueuedMessages } from '@/store/chat/outbox';
import { selectIsTyping } from '@/store/chat/slice';
import { useAppSelector } from '@/store/hooks';
import { isOwnMessage } from '@/utils/messageHistory';

interface Preview {
  text: string;
  tone: 'foreground' | 'muted' | 'error';
}

const toSingleLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** The second line of a row on the Chats tab. */
export function useConversationPreview({ id, conversationId, lastMessage, unreadCount }: Match): Preview {
  const isTyping = useAppSelector((state) => selectIsTyping(state, conversationId));
  const queuedMessages = useAppSelector((state) => selectQueuedMessages(state, id));
  const draft = toSingleLine(useAppSelector((state) => selectDraft(state, id)));
  const lastQueued = queuedMessages.at(-1);
  const lastBody = toSingleLine(lastMessage?.body ?? '');

  if (isTyping) return { text: 'typing…', tone: 'muted' };
  if (queuedMessages.some(({ status }) => status !== 'pending'))
    return { text: 'Message not sent', tone: 'error' };
  if (unreadCount > 0) return { text: lastBody, tone: 'foreground' };
  if (draft !== '') return { text: `Draft: ${draft}`, tone: 'muted' };
  if (lastQueued) return { text: `Sending: ${toSingleLine(lastQueued.payload.body)}`, tone: 'muted' };
  return { text: lastMessage && isOwnMessage(lastMessage) ? `You: ${lastBody}` : lastBody, tone: 'muted' };
}
