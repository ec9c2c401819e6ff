import { api } from '@/store/api';
import { isServerEvent, memberBlocked, signedOut } from '@/store/events';
import { selectIsSignedIn } from '@/store/session/slice';
import type { RegisterListeners } from '@/store/types';
import { getRatingReminders } from '@/utils/dates';
import { ALL_MATCHES, datesApi } from './api';
import { mutualYesReceived } from './slice';

export const registerDatesListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isServerEvent('date.changed'),
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Dates']));
    },
  });

  startListening({
    matcher: isServerEvent('match.ended', 'matches.restored'),
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Dates', 'PastMatches']));
    },
  });

  startListening({
    matcher: isServerEvent('rating.mutual'),
    effect({ payload }, { dispatch }) {
      dispatch(mutualYesReceived(payload));
      dispatch(api.util.invalidateTags(['Dates']));
    },
  });

  startListening({
    actionCreator: memberBlocked,
    effect({ payload: { userId } }, { dispatch }) {
      dispatch(
        datesApi.util.updateQueryData('listDates', ALL_MATCHES, (page) => {
          page.items = page.items.filter(({ withUserId }) => withUserId !== userId);
        }),
      );
    },
  });

  startListening({
    matcher: datesApi.endpoints.listDates.matchFulfilled,
    async effect({ payload, meta }, listener) {
      const coversAllMatches = meta.arg.originalArgs.query.matchId === undefined;
      if (!coversAllMatches || !selectIsSignedIn(listener.getState())) return;
      await listener.extra.services.reminders.replaceReminders(getRatingReminders(payload.items, new Date()));
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_, { extra }) => extra.services.reminders.replaceReminders([]),
  });
};
