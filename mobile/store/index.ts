import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createApiClient } from '@/services/api/client';
import type { Services } from '@/services/types';
import { api } from './api';
import { registerChatListeners } from './chat/listeners';
import { registerConnectionListeners } from './connection/listeners';
import { reachabilityChanged, selectIsOnline } from './connection/slice';
import { registerDatesListeners } from './dates/listeners';
import { registerDeckListeners } from './deck/listeners';
import { signedOut } from './events';
import { registerMatchesListeners } from './matches/listeners';
import { registerNoticesListeners } from './notices/listeners';
import { registerPlusListeners } from './plus/listeners';
import { createRootReducer } from './reducer';
import { registerSessionListeners } from './session/listeners';
import { resumeSession } from './session/thunks';
import type { AppDispatch, ThunkExtra, RootState } from './types';
import { registerUploadsListeners } from './uploads/listeners';
import { registerViewsListeners } from './views/listeners';

const LISTENER_REGISTRATIONS = [
  registerSessionListeners,
  registerConnectionListeners,
  registerUploadsListeners,
  registerDeckListeners,
  registerMatchesListeners,
  registerChatListeners,
  registerNoticesListeners,
  registerDatesListeners,
  registerPlusListeners,
  registerViewsListeners,
];

export type AppStore = ReturnType<typeof createStore>['store'];

export function createStore(services: Services) {
  const extra: ThunkExtra = {
    services,
    client: createApiClient({
      apiUrl: services.apiUrl,
      secureStorage: services.secureStorage,
      onRefreshRejected() {
        store.dispatch(signedOut('refreshRejected'));
      },
      onReachability(isReachable) {
        if (isReachable !== selectIsOnline(store.getState()))
          store.dispatch(reachabilityChanged(isReachable));
      },
    }),
  };

  const listener = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  for (const registerListeners of LISTENER_REGISTRATIONS) registerListeners(listener.startListening);

  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (defaults) =>
      // Both checks traverse the whole state on each action, which is too slow with a long conversation.
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(listener.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () => void store.dispatch(resumeSession()));

  return { store, persistor };
}
