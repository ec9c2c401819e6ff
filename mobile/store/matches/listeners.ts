import { isAnyOf } from '@reduxjs/toolkit';
import { messageOutbox } from '@/store/chat/outbox';
import { conversationRead, messageReceived } from '@/store/chat/slice';
import { isServerEvent, memberBlocked, reconnected } from '@/store/events';
import type { RegisterListeners } from '@/store/types';
import { matchesApi } from './api';
import {
  applyLastMessage,
  applyReadCursor,
  refetchMatchLists,
  refetchPendingMatchLists,
  removeCachedMatch,
} from './cacheUpdates';
import { matchEnded } from './events';
import { recheckUnlistedMatches } from './recheck';
import { selectListedMatches } from './selectors';

const registerListUpdates: RegisterListeners = (startListening) => {
  startListening({
    matcher: isAnyOf(reconnected, isServerEvent('match.new', 'matches.restored')),
    effect: (_, { dispatch }) => void dispatch(refetchMatchLists()),
  });
  startListening({
    matcher: isAnyOf(messageReceived, matchEnded, isServerEvent('conversation.read')),
    effect: (_, { dispatch }) => dispatch(refetchPendingMatchLists()),
  });
  startListening({
    actionCreator: messageReceived,
    effect: ({ payload: message }, { dispatch }) => dispatch(applyLastMessage(message)),
  });
  startListening({
    actionCreator: conversationRead,
    effect: ({ payload }, { dispatch }) => dispatch(applyReadCursor(payload.conversationId, payload.upTo)),
  });
  startListening({
    actionCreator: matchEnded,
    effect: ({ payload }, { dispatch }) => dispatch(removeCachedMatch(payload.matchId)),
  });
};

const registerMatchEndDetection: RegisterListeners = (startListening) => {
  startListening({
    matcher: isServerEvent('match.ended'),
    effect: ({ payload }, { dispatch }) => void dispatch(matchEnded({ matchId: payload.matchId })),
  });
  startListening({
    matcher: matchesApi.endpoints.unmatch.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      void dispatch(matchEnded({ matchId: meta.arg.originalArgs.params.id })),
  });
  startListening({
    matcher: matchesApi.endpoints.listMatches.matchFulfilled,
    effect: (_, { dispatch }) => dispatch(recheckUnlistedMatches()),
  });

  startListening({
    matcher: matchesApi.endpoints.getMatch.matchRejected,
    effect({ meta, payload: failure }, { dispatch }) {
      if (failure?.code === 'not_found') dispatch(matchEnded({ matchId: meta.arg.originalArgs.params.id }));
    },
  });
  startListening({
    matcher: isServerEvent('message.ack'),
    effect({ payload: ack }, listener) {
      if (ack.state !== 'failed' || ack.error.code !== 'not_found') return;
      const entry = messageOutbox.selectEntries(listener.getState()).find(({ id }) => id === ack.tempId);
      if (entry) listener.dispatch(matchEnded({ matchId: entry.payload.matchId }));
    },
  });
  startListening({
    actionCreator: memberBlocked,
    effect({ payload: { userId } }, listener) {
      const match = selectListedMatches(listener.getState()).find(({ profile }) => profile.userId === userId);
      if (match) listener.dispatch(matchEnded({ matchId: match.id }));
    },
  });
};

export const registerMatchesListeners: RegisterListeners = (startListening) => {
  registerListUpdates(startListening);
  registerMatchEndDetection(startListening);
};
