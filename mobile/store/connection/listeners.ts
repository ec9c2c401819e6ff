import { api } from '@/store/api';
import { reconnected } from '@/store/events';
import type { RegisterListeners } from '@/store/types';
import { getBackoffMs } from '@/utils/backoff';
import { networkChanged, selectIsOnline } from './slice';
import { checkConnection } from './thunks';

export const registerConnectionListeners: RegisterListeners = (startListening) => {
  startListening({
    predicate: (_, state, previousState) => selectIsOnline(state) !== selectIsOnline(previousState),
    async effect(_, listener) {
      listener.cancelActiveListeners();
      for (let failureCount = 1; !selectIsOnline(listener.getState()); failureCount++) {
        await listener.delay(getBackoffMs(failureCount));
        await listener.pause(listener.dispatch(checkConnection()));
      }
      listener.dispatch(reconnected());
    },
  });

  startListening({
    actionCreator: networkChanged,
    async effect({ payload: hasNetwork }, listener) {
      if (hasNetwork && !selectIsOnline(listener.getState())) await listener.dispatch(checkConnection());
    },
  });

  startListening({
    actionCreator: reconnected,
    effect(_, listener) {
      listener.dispatch(api.internalActions.onOnline());
    },
  });
};
