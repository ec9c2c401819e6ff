import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { expect, test } from 'vitest';
import { messageOutbox } from '@/store/chat/outbox';
import { outboxPersistOptions, outboxSlice } from '@/store/outbox/slice';
import { createSlicePersister } from '@/store/persistence';
import { buildId } from './support/builders';
import { createFakeDevice } from './support/fakeDevice';
import { startStore } from './support/startStore';

const NEXT_VERSION = outboxPersistOptions.version + 1;

const renameBodyToText = (outbox) => ({
  ...outbox,
  entries: outbox.entries.map(({ payload: { body, ...payload }, ...entry }) => ({
    ...entry,
    payload: { ...payload, text: body },
  })),
});

/** Rehydrates the outbox as a later release with one migration would. */
async function loadMigratedEntries(storage) {
  const reducer = createSlicePersister(storage)('outbox', outboxSlice.reducer, {
    version: NEXT_VERSION,
    migrations: { [NEXT_VERSION]: renameBodyToText },
  });
  const store = configureStore({ reducer, middleware: () => [] });
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store.getState().entries;
}

test('a persisted queued message passes through the next version’s migration', async () => {
  const device = createFakeDevice();
  const app = await startStore(device);
  const conversationId = buildId(200);
  const { payload: queued } = app.dispatch(messageOutbox.enqueue({ conversationId, body: 'See you at 7' }));
  await app.closeStore();

  expect(await loadMigratedEntries(device.storage)).toMatchObject([
    { id: queued.id, status: 'pending', payload: { conversationId, text: 'See you at 7' } },
  ]);
});
