import { api } from '@/store/api';
import { isServerEvent, signedOut } from '@/store/events';
import { selectIsSignedIn } from '@/store/session/slice';
import type { RegisterListeners } from '@/store/types';
import { getRatingReminders } from '@/utils/dates';
import { datesApi } from './api';
import { mutualYesReceived } from './slice';

export const registerDatesListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isServerEvent('date.changed'),
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Dates']));
    },
  });

  startListening({
    matcher: isServerEvent('match.ended'),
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
    matcher: datesApi.endpoints.listDates.matchFulfilled,
    async effect({ payload, meta }, { getState, extra }) {
      const coversAllMatches = meta.arg.originalArgs.query.matchId === undefined;
      if (!coversAllMatches || !selectIsSignedIn(getState())) return;
      await extra.services.reminders.replaceReminders(getRatingReminders(payload.items, new Date()));
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_, { extra }) => extra.services.reminders.replaceReminders([]),
  });
};
