import type { Match } from '@second-take/contract';
import type { AppThunk } from '@/store/types';
import { isOwnMessage } from '@/utils/messageHistory';
import { conversationRead, selectConversation } from './slice';

export const markConversationRead =
  (conversationId: string, upTo: number): AppThunk<void> =>
  (dispatch, _getState, { services }) => {
    services.realtime.sendEvent({ type: 'read', conversationId, upTo });
    dispatch(conversationRead({ conversationId, upTo }));
  };

/** Receipts are idempotent and have no ack, so they are resent while the server reports unread messages. */
export const sendMissingReceipts =
  ({ conversationId, lastMessage, unreadCount }: Match): AppThunk<void> =>
  (dispatch, getState, { services }) => {
    if (!lastMessage || unreadCount === 0) return;

    const isDelivered = !isOwnMessage(lastMessage) && lastMessage.state !== 'sent';
    if (!isDelivered)
      services.realtime.sendEvent({ type: 'delivered', conversationId, upTo: lastMessage.seq });

    const conversation = selectConversation(getState(), conversationId);
    if (conversation) dispatch(markConversationRead(conversationId, conversation.ownReadUpTo));
  };
