import { expect, test, vi } from 'vitest';
import { networkChanged, selectIsOnline } from '@/store/connection/slice';
import { devicePreferencesChanged, selectSound, selectTheme } from '@/store/device/slice';
import { serverEventReceived } from '@/store/events';
import { meMutationsApi, selectMe } from '@/store/me/api';
import { defineOutbox } from '@/store/outbox/define';
import { runOutbox } from '@/store/outbox/run';
import { selectStage } from '@/store/session/stage';
import { logIn, signOut } from '@/store/session/thunks';
import { ANA, BEN, startAccountServer } from './support/accountServer';
import { createFakeDevice } from './support/fakeDevice';
import { startStore } from './support/startStore';
import { buildMe } from './support/builders';

const notes = defineOutbox({ kind: 'note', getPartitionKey: () => 'only', maxAttempts: 5 });
const { getMe, updateProfile } = meMutationsApi.endpoints;

async function startSignedInApp(services = {}) {
  const server = await startAccountServer();
  const device = { ...createFakeDevice(), ...services, apiUrl: server.url };
  const app = await startStore(device);
  await app.dispatch(logIn(ANA));
  const restartApp = async (runningApp) => {
    await runningApp.closeStore();
    return startStore(device);
  };
  return { server, app, restartApp, readStorage: () => [...device.storage.values.values()].join() };
}

const getQueuedPayloads = (app) => app.select(notes.selectEntries).map(({ payload }) => payload);
const refetchMe = (app) => app.dispatch(getMe.initiate(undefined, { forceRefetch: true }));

function recordSends(app) {
  const sent = [];
  runOutbox(
    app.store,
    notes,
    ({ payload }) =>
      async () =>
        void sent.push(payload),
  );
  return sent;
}

test('after Ana signs out, Ben sees and sends nothing of hers, and his own queue survives a restart', async () => {
  const { app, restartApp, readStorage } = await startSignedInApp();
  app.dispatch(notes.enqueue('from Ana'));

  await app.dispatch(signOut());
  expect([app.select(selectMe), getQueuedPayloads(app)]).toEqual([undefined, []]);
  await app.dispatch(logIn(BEN));
  app.dispatch(notes.enqueue('from Ben'));
  const restartedApp = await restartApp(app);

  expect(readStorage()).not.toMatch(/from Ana|ana@example/);
  expect(restartedApp.select(selectMe).email).toBe(BEN.email);
  expect(recordSends(restartedApp)).toEqual(['from Ben']);
});

test.each([
  ['keeps the queue for that member', ANA, ['from Ana']],
  ['clears the queue for anyone else', BEN, []],
])('a forced sign-out %s', async (_, nextMember, expected) => {
  const { server, app, restartApp, readStorage } = await startSignedInApp();
  app.dispatch(notes.enqueue('from Ana'));
  server.revokeSessions();
  await refetchMe(app);
  expect(app.select(selectStage)).toBe('signedOut');

  const restartedApp = await restartApp(app);
  const sent = recordSends(restartedApp);
  expect(sent).toEqual([]);
  expect(readStorage()).not.toContain(ANA.email);
  await restartedApp.dispatch(logIn(nextMember));

  await expect.poll(() => getQueuedPayloads(restartedApp)).toEqual([]);
  expect(sent).toEqual(expected);
});

test('no token or password is saved outside secure storage', async () => {
  const { app, readStorage } = await startSignedInApp();
  await app.closeStore();
  expect(readStorage()).toContain(ANA.email);
  expect(readStorage()).not.toMatch(/secret-|ana-password/);
});

test('a restart keeps the theme and resets the sound', async () => {
  const { app, restartApp } = await startSignedInApp();
  app.dispatch(devicePreferencesChanged({ theme: 'light', sound: true }));

  const restartedApp = await restartApp(app);

  expect([selectTheme, selectSound].map(restartedApp.select)).toEqual(['light', false]);
});

test('signing out deletes cached media', async () => {
  const resetMediaCache = vi.fn();
  const { app } = await startSignedInApp({ resetMediaCache });
  resetMediaCache.mockClear();

  await app.dispatch(signOut());

  await vi.waitFor(() => expect(resetMediaCache).toHaveBeenCalled(), { timeout: 20_000 });
});

test('signing out deletes the data export', async () => {
  const deleteSharedFiles = vi.fn();
  const { app } = await startSignedInApp({ sharing: { deleteSharedFiles } });
  deleteSharedFiles.mockClear();

  await app.dispatch(signOut());

  expect(deleteSharedFiles).toHaveBeenCalledOnce();
});

test('signing out works offline', async () => {
  const { server, app, restartApp } = await startSignedInApp();
  server.down = true;

  await app.dispatch(signOut());
  const restartedApp = await restartApp(app);

  expect(restartedApp.select(selectStage)).toBe('signedOut');
});

test('the cache persists across offline restarts, also during a request, and is refreshed on reconnecting', async () => {
  const { server, app, restartApp } = await startSignedInApp();
  server.down = true;
  void refetchMe(app);
  await expect.poll(() => server.getRequests('/me')).toHaveLength(2);

  const second = await restartApp(app);
  await refetchMe(second);
  const third = await restartApp(second);
  await refetchMe(third);
  expect([selectStage, selectIsOnline].map(third.select)).toEqual(['member', false]);

  server.down = false;
  server.routes['/me'] = () => buildMe({ likesLeft: 7 });
  third.dispatch(networkChanged(true));
  await expect.poll(() => third.select(selectMe).likesLeft).toBe(7);
});

test('an edit’s reply is cached at once, and a slower, older /me does not undo it', async () => {
  const { server, app } = await startSignedInApp();
  const release = server.holdResponses('/me');
  const older = refetchMe(app);
  await expect.poll(() => server.getRequests('/me')).toHaveLength(2);

  await app.dispatch(updateProfile.initiate({ body: { bio: 'New bio' } })).unwrap();
  expect(app.select(selectMe).profile.bio).toBe('New bio');

  release();
  await older;
  expect(app.select(selectMe).profile.bio).toBe('New bio');
});

test('two edits whose responses arrive out of order both end up in the cache', async () => {
  const { server, app } = await startSignedInApp();
  await refetchMe(app);
  const respondImmediately = server.routes['/me/profile'];
  const releaseFirstResponse = server.holdResponses('/me/profile');
  const firstEdit = app.dispatch(updateProfile.initiate({ body: { bio: 'New bio' } }));
  await expect.poll(() => server.getRequests('/me/profile')).toHaveLength(1);
  server.routes['/me/profile'] = respondImmediately;
  await app.dispatch(updateProfile.initiate({ body: { displayName: 'Anita' } }));

  releaseFirstResponse();
  await firstEdit;

  await expect
    .poll(() => app.select(selectMe).profile)
    .toMatchObject({ bio: 'New bio', displayName: 'Anita' });
});

test('a suspension announced by the server changes the stage', async () => {
  const { server, app } = await startSignedInApp();
  await refetchMe(app);
  server.routes['/me'] = () => buildMe({ status: 'suspended' });

  app.dispatch(serverEventReceived({ type: 'me.changed' }));

  await expect.poll(() => app.select(selectStage)).toBe('suspended');
});
