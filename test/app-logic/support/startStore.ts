import { onTestFinished } from 'vitest';
import { createStore } from '@/store';
import { api } from '@/store/api';
import { reachabilityChanged } from '@/store/connection/slice';
import { selectIsRestored } from '@/store/session/slice';

/** Creates and rehydrates a store. `closeStore` flushes it to storage and stops its timers. */
export async function startStore(services) {
  const { store, persistor } = createStore(services);
  await new Promise((resolve) => store.subscribe(() => selectIsRestored(store.getState()) && resolve()));

  async function closeStore() {
    persistor.pause();
    await persistor.flush();
    // Stops the cache timers and the health polling.
    store.dispatch(api.util.resetApiState());
    store.dispatch(reachabilityChanged(true));
  }
  onTestFinished(closeStore);

  return {
    store,
    closeStore,
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState()),
    client: store.dispatch((_dispatch, _getState, { client }) => client),
  };
}
