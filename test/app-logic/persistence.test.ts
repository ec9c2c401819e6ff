import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { expect, test } from 'vitest';
import { messageOutbox } from '@/store/chat/outbox';
import { matchesApi } from '@/store/matches/api';
import { moderationApi } from '@/store/moderation/api';
import { outboxPersistOptions, outboxSlice } from '@/store/outbox/slice';
import { createSlicePersister } from '@/store/persistence';
import { logIn } from '@/store/session/thunks';
import { viewsApi } from '@/store/views/api';
import { ANA, startAccountServer } from './support/accountServer';
import { buildId, buildMatch } from './support/builders';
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

async function startSignedInApp() {
  const server = await startAccountServer();
  const device = { ...createFakeDevice(), apiUrl: server.url };
  const app = await startStore(device);
  await app.dispatch(logIn(ANA));
  return { server, device, app };
}

test('only the first page of a list is restored after a restart', async () => {
  const { server, device, app } = await startSignedInApp();
  const { listViews } = viewsApi.endpoints;
  const firstPage = { count: 2, items: ['first'], nextCursor: 'next' };
  server.routes['/views'] = () => firstPage;
  server.routes['/views?cursor=next'] = () => ({ count: 2, items: ['second'], nextCursor: null });
  await app.dispatch(listViews.initiate());
  const { data } = await app.dispatch(listViews.initiate(undefined, { direction: 'forward' }));
  expect(data.pages).toHaveLength(2);

  await app.closeStore();
  const restartedApp = await startStore(device);

  expect(restartedApp.select(listViews.select()).data.pages).toEqual([firstPage]);
});

test('the profile of a match that returns 404 is removed from device storage', async () => {
  const { server, device, app } = await startSignedInApp();
  const match = buildMatch();
  const fetchMatch = () =>
    app.dispatch(
      matchesApi.endpoints.getMatch.initiate({ params: { id: match.id } }, { forceRefetch: true }),
    );
  server.routes[`/matches/${match.id}`] = () => match;
  await fetchMatch().unwrap();

  server.routes[`/matches/${match.id}`] = () => ({ error: { code: 'not_found', message: 'Not found.' } });
  await fetchMatch();
  await app.closeStore();

  expect(device.storage.values.get('persist:api')).not.toContain(match.profile.bio);
});

test('a moderation report is not written to device storage', async () => {
  const { server, device, app } = await startSignedInApp();
  const id = buildId(300);
  server.routes[`/moderation/reports/${id}`] = () => ({ id, note: 'private evidence' });

  const report = await app.dispatch(moderationApi.endpoints.getReport.initiate({ params: { id } })).unwrap();
  await app.closeStore();

  const storedText = [...device.storage.values.values()].join();
  expect(report.note).toBe('private evidence');
  expect(storedText).toContain(ANA.email);
  expect(storedText).not.toContain('private evidence');
});
