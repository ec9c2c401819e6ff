import { isRejectedWithValue } from '@reduxjs/toolkit';
import { api } from '@/store/api';
import { isServerEvent, signedOut } from '@/store/events';
import { toastShown } from '@/store/toast/slice';
import type { RegisterListeners } from '@/store/types';
import { toFailure, type Failure } from '@/utils/failure';
import { selectIsSignedIn } from './slice';

const PLAYER_RELEASE_DELAY_MS = 1000;

const ACCOUNT_STATUS_ERROR_CODES = new Set<Failure['code']>([
  'suspended',
  'not_browsing',
  'subscription_required',
]);

const isMeInvalidation = (action: unknown) =>
  isServerEvent('me.changed')(action) ||
  (isRejectedWithValue(action) && ACCOUNT_STATUS_ERROR_CODES.has(toFailure(action.payload).code));

export const registerSessionListeners: RegisterListeners = (startListening) => {
  startListening({
    actionCreator: signedOut,
    effect({ payload: cause }, { dispatch }) {
      dispatch(api.util.resetApiState());
      if (cause === 'refreshRejected')
        dispatch(toastShown('You’ve been signed out. Sign in again to carry on.'));
    },
  });

  startListening({
    // Also dispatched at each launch without a session, which includes the first one.
    actionCreator: signedOut,
    async effect(_, listener) {
      listener.extra.services.sharing.deleteSharedFiles();
      await listener.delay(PLAYER_RELEASE_DELAY_MS);
      if (!selectIsSignedIn(listener.getState())) await listener.extra.services.resetMediaCache();
    },
  });

  startListening({
    predicate: isMeInvalidation,
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Me']));
    },
  });
};
