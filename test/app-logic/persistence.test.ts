import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { expect, test } from 'vitest';
import { messageOutbox } from '@/store/chat/outbox';
import { moderationApi } from '@/store/moderation/api';
import { outboxPersistOptions, outboxSlice } from '@/store/outbox/slice';
import { createSlicePersister } from '@/store/persistence';
import { logIn } from '@/store/session/thunks';
import { ANA, startAccountServer } from './support/accountServer';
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

test('a moderation report is not written to device storage', async () => {
  const server = await startAccountServer();
  const id = buildId(300);
  server.routes[`/moderation/reports/${id}`] = () => ({ id, note: 'private evidence' });
  const device = { ...createFakeDevice(), apiUrl: server.url };
  const app = await startStore(device);
  await app.dispatch(logIn(ANA));

  const report = await app.dispatch(moderationApi.endpoints.getReport.initiate({ params: { id } })).unwrap();
  await app.closeStore();

  const storedText = [...device.storage.values.values()].join();
  expect(report.note).toBe('private evidence');
  expect(storedText).toContain(ANA.email);
  expect(storedText).not.toContain('private evidence');
});
