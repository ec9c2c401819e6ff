import { selectIsOnline } from '@/store/connection/slice';
import { isServerEvent, reconnected } from '@/store/events';
import { matchesApi } from '@/store/matches/api';
import { matchEnded } from '@/store/matches/events';
import { entryRemoved } from '@/store/outbox/slice';
import type { RegisterListeners, RootState } from '@/store/types';
import { getBackoffMs } from '@/utils/backoff';
import { isTransient, toFailure } from '@/utils/failure';
import { getLastContiguousSeq, isOwnMessage } from '@/utils/messageHistory';
import { fetchMissedMessages } from './history';
import { dequeueStoredMessages, selectQueuedMessages } from './outbox';
import { sendMissingReceipts } from './receipts';
import {
  conversationOpened,
  conversationRead,
  messageReceived,
  pageLoaded,
  selectOpenConversation,
  typingExpired,
} from './slice';

const TYPING_TIMEOUT_MS = 5000;

function selectHasGap(state: RootState) {
  const messages = selectOpenConversation(state)?.messages ?? [];
  return getLastContiguousSeq(messages) < (messages.at(-1)?.seq ?? 0);
}

export const registerChatListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isServerEvent('message.new', 'message.ack'),
    effect({ payload: event }, { dispatch, extra }) {
      if (!('message' in event)) return;
      const { conversationId, seq } = event.message;
      if (!isOwnMessage(event.message)) {
        extra.services.realtime.sendEvent({ type: 'delivered', conversationId, upTo: seq });
      }
      dispatch(messageReceived(event.message));
      dispatch(dequeueStoredMessages([event.message]));
    },
  });

  startListening({
    predicate: (action, state) =>
      conversationOpened.match(action) ||
      reconnected.match(action) ||
      (messageReceived.match(action) && selectHasGap(state)),
    async effect(_, listener) {
      listener.cancelActiveListeners();
      for (let failureCount = 1; ; failureCount++) {
        const conversation = selectOpenConversation(listener.getState());
        if (!conversation || !selectIsOnline(listener.getState())) return;
        const [result] = await Promise.allSettled([listener.dispatch(fetchMissedMessages(conversation))]);
        if (result.status === 'fulfilled' || !isTransient(toFailure(result.reason))) return;
        await listener.delay(getBackoffMs(failureCount));
      }
    },
  });

  startListening({
    actionCreator: pageLoaded,
    effect: ({ payload: page }, { dispatch }) => dispatch(dequeueStoredMessages(page.items)),
  });

  startListening({
    matcher: matchesApi.endpoints.listMatches.matchFulfilled,
    effect({ payload: { pages } }, { dispatch }) {
      for (const match of pages.flatMap(({ items }) => items)) dispatch(sendMissingReceipts(match));
    },
  });

  startListening({
    matcher: isServerEvent('conversation.read'),
    effect: ({ payload: event }, { dispatch }) => void dispatch(conversationRead(event)),
  });

  startListening({
    matcher: isServerEvent('typing'),
    async effect({ payload: { conversationId } }, listener) {
      const isStillTyping = await listener.condition(
        (action) => isServerEvent('typing')(action) && action.payload.conversationId === conversationId,
        TYPING_TIMEOUT_MS,
      );
      if (!isStillTyping) listener.dispatch(typingExpired(conversationId));
    },
  });

  startListening({
    actionCreator: matchEnded,
    effect({ payload: { matchId } }, listener) {
      for (const { id } of selectQueuedMessages(listener.getState(), matchId))
        listener.dispatch(entryRemoved(id));
    },
  });
};
