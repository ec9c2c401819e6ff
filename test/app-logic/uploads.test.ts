import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { meApi } from '@/store/me/api';
import { signOut } from '@/store/session/thunks';
import { selectUploads, uploadCancelled, uploadQueued, uploadRestarted } from '@/store/uploads/slice';
import { selectPendingIntro, selectPhotoItems } from '@/store/uploads/selectors';
import { removeMediaItem, uploadIntro } from '@/store/uploads/thunks';
import { applyTransition, getUploadProgress } from '@/store/uploads/transitions';
import { buildErrorReply, createFakeServer } from '../mobile/support/fakeServer';
import { createFakeCapture, FAKE_CLIP, FAKE_PHOTO } from './support/fakeCapture';
import { createFakeDevice } from './support/fakeDevice';
import { createFakeMediaServer } from './support/fakeMediaServer';
import { startStore } from './support/startStore';

const MEGABYTE = 1024 * 1024;
const SEED = 20_270_108;
const INTRO = {
  file: FAKE_CLIP,
  range: { startSec: 2, endSec: 19.5 },
  text: { prompt: 'My perfect Sunday', caption: 'Hello' },
  isPreviewed: true,
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);
const waitForever = () => new Promise(() => undefined);
const withDelay = (handler, delayMs) => (request) =>
  new Promise((resolve) => setTimeout(() => resolve(handler(request)), delayMs));

function startServer() {
  const { handlers, getRows } = createFakeMediaServer();
  return Object.assign(createFakeServer(handlers), { defaultHandlers: handlers, getRows });
}

async function startApp(captureOverrides = {}, device = createFakeDevice({ signedIn: true })) {
  const capture = createFakeCapture(captureOverrides);
  const [app] = await Promise.all([startStore({ ...device, capture }), advanceSeconds(0)]);
  app.dispatch(meApi.endpoints.getMe.initiate());
  await advanceSeconds(0);
  return {
    ...app,
    getUploadState: () => app.select(selectUploads).at(-1)?.state,
    async sendIntro(overrides = {}) {
      app.dispatch(uploadIntro({ ...INTRO, ...overrides }));
      await advanceSeconds(10);
    },
    async restartApp(newCaptureOverrides = captureOverrides) {
      await Promise.all([app.closeStore(), advanceSeconds(0)]);
      // Persistence has stopped, so this only ends the old store's tasks, as a process exit would.
      for (const { uploadId } of app.select(selectUploads)) app.dispatch(uploadCancelled({ uploadId }));
      return startApp(newCaptureOverrides, device);
    },
  };
}

const getSentForms = (server) =>
  server.getRequests('uploadMedia').map(({ body }) => Object.fromEntries(body));
const stubFileSizes = (originalMegabytes, compressedMegabytes?) => async (uri) =>
  (uri === FAKE_CLIP.uri ? originalMegabytes : compressedMegabytes) * MEGABYTE;

test('an intro is sent as a draft, with its cut points before the file', async () => {
  const server = startServer();
  await (await startApp()).sendIntro();
  const [form] = getSentForms(server);
  expect(form).toMatchObject({ kind: 'video', draft: 'true', startSec: '2', endSec: '19.5' });
  expect(Object.keys(form).at(-1)).toBe('file');
});

test('a previewed intro is published with its prompt and caption', async () => {
  const server = startServer();
  await (await startApp()).sendIntro();
  expect(server.getRows()).toMatchObject([{ status: 'ready', draft: false, ...INTRO.text }]);
});

test('an intro that was not previewed stays a draft', async () => {
  startServer();
  const app = await startApp();
  await app.sendIntro({ isPreviewed: false });
  expect(app.select(selectPendingIntro)).toMatchObject({
    state: { status: 'ready' },
    media: { draft: true },
  });
});

test('a transient failure is retried three times under one uploadId', async () => {
  const server = startServer();
  server.handlers.uploadMedia = buildErrorReply('unavailable', 'Back in a minute.');
  const app = await startApp();
  await app.sendIntro();
  const uploadIds = getSentForms(server).map(({ uploadId }) => uploadId);
  expect(uploadIds).toEqual(Array(4).fill(uploadIds[0]));
  expect(app.getUploadState()).toEqual({ status: 'failed', message: 'Back in a minute.', canRetry: true });
});

test('a rejected file is not retried', async () => {
  const server = startServer();
  server.handlers.uploadMedia = buildErrorReply('invalid', 'That file is damaged.');
  const app = await startApp();
  await app.sendIntro();
  expect(getSentForms(server)).toHaveLength(1);
  expect(app.getUploadState()).toEqual({
    status: 'failed',
    message: 'That file is damaged.',
    canRetry: false,
  });
});

test('a processing failure reports the server’s reason', async () => {
  const server = startServer();
  server.handlers.getMedia = { status: 'failed', failure: { code: 'damaged', message: 'Incomplete.' } };
  const app = await startApp();
  await app.sendIntro();
  expect(app.getUploadState()).toEqual({ status: 'failed', message: 'Incomplete.', canRetry: false });
});

test('an outage does not use up the retries', async () => {
  const server = startServer();
  const app = await startApp();
  server.reachable = false;
  await app.sendIntro();
  await advanceSeconds(600);
  server.reachable = true;
  await advanceSeconds(60);
  expect(app.getUploadState()).toEqual({ status: 'ready' });
});

test('a 120 MB clip reports compression progress', async () => {
  startServer();
  function compressVideo(_, { onProgress }) {
    onProgress(0.4);
    return waitForever();
  }
  const app = await startApp({ getFileSize: stubFileSizes(120), compressVideo });
  await app.sendIntro();
  expect(app.getUploadState()).toEqual({ status: 'shrinking', percent: 40 });
});

test('a 120 MB clip is sent compressed', async () => {
  const server = startServer();
  await (await startApp({ getFileSize: stubFileSizes(120, 10) })).sendIntro();
  expect(getSentForms(server)).toMatchObject([{ file: 'file:///compressed.mp4' }]);
});

test('if compression fails, a 40 MB clip is sent unchanged', async () => {
  const server = startServer();
  const compressVideo = vi.fn().mockRejectedValue(new Error('No encoder.'));
  await (await startApp({ getFileSize: stubFileSizes(40), compressVideo })).sendIntro();
  expect(getSentForms(server)).toMatchObject([{ file: FAKE_CLIP.uri }]);
});

test('if compression fails, a 120 MB clip is rejected without a request', async () => {
  const server = startServer();
  const compressVideo = vi.fn().mockRejectedValue(new Error('No encoder.'));
  const app = await startApp({ getFileSize: stubFileSizes(120), compressVideo });
  await app.sendIntro();
  expect(app.getUploadState().message).toMatch(/over 50 MB.*record one/);
  expect(getSentForms(server)).toEqual([]);
});

test('an upload resumes after a restart without compressing again', async () => {
  const server = startServer();
  server.handlers.uploadMedia = waitForever;
  const compressVideo = vi.fn().mockResolvedValue('file:///compressed.mp4');
  const app = await startApp({ getFileSize: stubFileSizes(120, 10), compressVideo });
  await app.sendIntro();

  server.handlers.uploadMedia = server.defaultHandlers.uploadMedia;
  const restartedApp = await app.restartApp();
  await advanceSeconds(10);

  expect(restartedApp.getUploadState()).toEqual({ status: 'ready' });
  expect(compressVideo).toHaveBeenCalledOnce();
});

test('after a restart, a missing file gets a message that says what to do', async () => {
  startServer().handlers.uploadMedia = waitForever;
  const app = await startApp();
  await app.sendIntro();
  const restartedApp = await app.restartApp({ getFileSize: async () => null });
  expect(restartedApp.getUploadState().message).toMatch(/Choose it again/);
});

test('media that arrives after its upload was cancelled is deleted', async () => {
  const server = startServer();
  server.handlers.uploadMedia = withDelay(server.defaultHandlers.uploadMedia, 15_000);
  const app = await startApp();
  await app.sendIntro();
  await app.dispatch(removeMediaItem(app.select(selectPendingIntro)));
  await advanceSeconds(10);
  expect(server.getRows()).toMatchObject([{ draft: true }]);

  app.dispatch(meApi.util.invalidateTags(['Me']));
  await advanceSeconds(1);

  expect(server.getRows()).toEqual([]);
});

test('a slow first take is not published after a retake', async () => {
  const server = startServer();
  server.handlers.getMedia = withDelay(server.defaultHandlers.getMedia, 15_000);
  const app = await startApp();
  await app.sendIntro({ text: { prompt: null, caption: 'First take' } });
  await app.sendIntro({ text: { prompt: null, caption: 'Retake' } });
  await advanceSeconds(60);
  expect(server.getRows()).toMatchObject([{ draft: false, caption: 'Retake' }]);
});

test('signing out stops an upload', async () => {
  const server = startServer();
  server.handlers.uploadMedia = buildErrorReply('unavailable');
  const app = await startApp();
  app.dispatch(uploadIntro(INTRO));
  await advanceSeconds(0.5);
  await app.dispatch(signOut());
  await advanceSeconds(60);
  expect(getSentForms(server)).toHaveLength(1);
});

test('property: progress never decreases before a failure', () => {
  const activeStates = fc.record({
    status: fc.constantFrom('preparing', 'shrinking', 'uploading', 'processing', 'ready'),
    percent: fc.integer({ min: 0, max: 100 }),
  });
  const property = fc.property(activeStates, activeStates, (state, nextState) => {
    const expectedProgress = Math.max(getUploadProgress(state), getUploadProgress(nextState));
    expect(getUploadProgress(applyTransition(state, nextState))).toBe(expectedProgress);
  });
  fc.assert(property, { seed: SEED });
});

test('property: under any faults, the server ends with one copy of each photo that was not cancelled', async () => {
  const commands = fc.array(fc.constantFrom('add', 'add', 'cancel', 'wait', 'offline', 'online', 'restart'), {
    minLength: 6,
    maxLength: 20,
  });
  const outcomes = fc.array(fc.constantFrom('success', 'request lost', 'response lost'), {
    minLength: 6,
    maxLength: 20,
  });

  const property = fc.asyncProperty(commands, outcomes, async (script, [...remainingOutcomes]) => {
    const server = startServer();
    server.handlers.uploadMedia = (request) => {
      const outcome = remainingOutcomes.shift() ?? 'success';
      const reply = outcome === 'request lost' ? null : server.defaultHandlers.uploadMedia(request);
      return outcome === 'success' ? reply : buildErrorReply('unavailable');
    };
    let app = await startApp();
    const expectedUploadIds = new Set();

    const commandHandlers = {
      add: () =>
        expectedUploadIds.add(
          app.dispatch(uploadQueued({ kind: 'photo', file: FAKE_PHOTO })).payload.uploadId,
        ),
      async cancel() {
        const item = app.select(selectPhotoItems).find(({ upload }) => upload);
        if (!item) return;
        expectedUploadIds.delete(item.upload.uploadId);
        await app.dispatch(removeMediaItem(item));
      },
      wait: () => advanceSeconds(3),
      offline: () => (server.reachable = false),
      online: () => (server.reachable = true),
      restart: async () => (app = await app.restartApp()),
    };
    for (const command of script) {
      await commandHandlers[command]();
      await advanceSeconds(0.1);
    }

    server.reachable = true;
    remainingOutcomes.length = 0;
    await advanceSeconds(60);
    for (const { uploadId, state } of app.select(selectUploads)) {
      if (state.status === 'failed') app.dispatch(uploadRestarted({ uploadId }));
    }
    await advanceSeconds(60);

    expect(
      server
        .getRows()
        .map(({ uploadId }) => uploadId)
        .sort(),
    ).toEqual([...expectedUploadIds].sort());
    expect(app.select(selectUploads).filter(({ state }) => state.status !== 'ready')).toEqual([]);
    await Promise.all([app.closeStore(), advanceSeconds(0)]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});
