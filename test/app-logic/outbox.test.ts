import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { reachabilityChanged } from '@/store/connection/slice';
import { meApi } from '@/store/me/api';
import { defineOutbox } from '@/store/outbox/define';
import { runOutbox } from '@/store/outbox/run';
import { entryRemoved, entryRetried } from '@/store/outbox/slice';
import { ApiError } from '@/utils/failure';
import { createFakeDevice } from './support/fakeDevice';
import { startStore } from './support/startStore';
import { buildMe } from './support/builders';

// These tests decide when the server is reachable.
vi.mock('@/store/connection/thunks', () => ({ checkConnection: () => async () => undefined }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The first character of a payload is its partition key. */
const defineTestOutbox = (maxAttempts) =>
  defineOutbox({ kind: 'test', getPartitionKey: (payload) => payload[0], maxAttempts });
const createApiError = (code, details?) => new ApiError({ code, message: code, ...details });
const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function startOutbox(
  deliverEntry,
  { maxAttempts = 5, device = createFakeDevice({ signedIn: true }) } = {},
) {
  const [app] = await Promise.all([startStore(device), advanceSeconds(0)]);
  await app.dispatch(meApi.util.upsertQueryData('getMe', undefined, buildMe()));
  app.dispatch(meApi.endpoints.getMe.initiate(undefined, { forceRefetch: false }));
  const outbox = defineTestOutbox(maxAttempts);
  const start = Date.now();
  const attempts = [];
  const stop = runOutbox(app.store, outbox, (entry) => async () => {
    attempts.push(`${entry.payload}@${(Date.now() - start) / 1000}`);
    await deliverEntry(entry, attempts.length);
  });
  return {
    ...app,
    attempts,
    stop,
    enqueue: (...payloads) => payloads.forEach((payload) => app.dispatch(outbox.enqueue(payload))),
    getEntries: () => app.select(outbox.selectEntries),
    getStatuses: () => app.select(outbox.selectEntries).map(({ payload, status }) => `${payload} ${status}`),
  };
}

const createFailingSender =
  (failingPayload, code = 'unreachable') =>
  ({ payload }) => {
    if (payload === failingPayload) throw createApiError(code);
  };

test('backs off by 1, 2, 4, 8 and 16 s, then by 30 s', async () => {
  const app = await startOutbox(createFailingSender('a1'), { maxAttempts: Infinity });
  app.enqueue('a1', 'a2');
  await advanceSeconds(100);
  expect(app.attempts).toEqual([0, 1, 3, 7, 15, 31, 61, 91].map((second) => `a1@${second}`));
});

test('after five unacknowledged attempts, an entry blocks its partition until it is retried', async () => {
  const deliverEntry = vi.fn(createFailingSender('a1'));
  const app = await startOutbox(deliverEntry);
  app.enqueue('a1', 'a2', 'b1');
  await advanceSeconds(100);
  expect(app.getStatuses()).toEqual(['a1 failed', 'a2 pending']);

  deliverEntry.mockImplementation(() => undefined);
  app.dispatch(entryRetried(app.getEntries()[0].id));
  await advanceSeconds(0);

  expect(app.attempts).toEqual(['a1@0', 'b1@0', 'a1@1', 'a1@3', 'a1@7', 'a1@15', 'a1@100', 'a2@100']);
});

test('discarding a failed entry unblocks its partition', async () => {
  const app = await startOutbox(createFailingSender('a1'));
  app.enqueue('a1', 'a2');
  await advanceSeconds(20);
  app.dispatch(entryRemoved(app.getEntries()[0].id));
  expect(app.attempts.at(-1)).toBe('a2@20');
});

test('a rejected entry keeps its failure and does not block its partition', async () => {
  const app = await startOutbox(createFailingSender('a1', 'invalid'));
  app.enqueue('a1', 'a2');
  await advanceSeconds(100);
  expect(app.attempts).toEqual(['a1@0', 'a2@0']);
  expect(app.getEntries()).toMatchObject([{ status: 'rejected', failure: { code: 'invalid' } }]);
});

test('a rate limit delays an entry without counting towards maxAttempts', async () => {
  const app = await startOutbox((_, attempt) => {
    if (attempt <= 6) throw createApiError('too_fast', { retryAfterSec: 10 });
  });
  app.enqueue('a1', 'a2');
  await advanceSeconds(100);
  expect(app.attempts.slice(-3)).toEqual(['a1@50', 'a1@60', 'a2@60']);
});

test('offline, entries wait as pending, and are sent without backoff after reconnecting', async () => {
  const app = await startOutbox((entry, attempt) => attempt <= 4 && createFailingSender('a1')(entry));
  app.enqueue('a1', 'a2');
  await advanceSeconds(8);
  app.dispatch(reachabilityChanged(false));
  await advanceSeconds(992);
  expect(app.getStatuses()).toEqual(['a1 pending', 'a2 pending']);

  app.dispatch(reachabilityChanged(true));
  await advanceSeconds(0);
  expect(app.attempts.slice(-3)).toEqual(['a1@7', 'a1@1000', 'a2@1000']);
});

const steps = fc.array(
  fc.constantFrom('a', 'a', 'b', 'wait', 'wait long', 'offline', 'online', 'restart', 'retry'),
  { maxLength: 30, size: 'max' },
);
const outcomes = fc.array(fc.constantFrom('acked', 'lost', 'lost', 'ack lost', 'ack lost', 'limited'), {
  maxLength: 30,
  size: 'max',
});

test('under any losses, outages and restarts, each partition arrives complete and in order', async () => {
  const property = fc.asyncProperty(steps, outcomes, async (script, [...remainingOutcomes]) => {
    const stored = new Map();
    async function deliverEntry({ id, payload }) {
      const outcome = remainingOutcomes.shift() ?? 'acked';
      if (outcome.startsWith('ack')) stored.set(id, payload);
      await new Promise((resolve) => setTimeout(resolve, 400));
      if (outcome !== 'acked') throw createApiError(outcome === 'limited' ? 'too_fast' : 'unreachable');
    }

    const device = createFakeDevice({ signedIn: true });
    const enqueued = [];
    let app = await startOutbox(deliverEntry, { device });
    function enqueuePayload(partition) {
      enqueued.push(`${partition}${enqueued.length}`);
      app.enqueue(enqueued.at(-1));
    }
    const stepHandlers = {
      a: () => enqueuePayload('a'),
      b: () => enqueuePayload('b'),
      wait: () => advanceSeconds(0.3),
      'wait long': () => advanceSeconds(40),
      offline: () => app.dispatch(reachabilityChanged(false)),
      online: () => app.dispatch(reachabilityChanged(true)),
      retry: () =>
        app.getEntries().forEach(({ id, status }) => status === 'failed' && app.dispatch(entryRetried(id))),
      async restart() {
        app.stop();
        await app.closeStore();
        app = await startOutbox(deliverEntry, { device });
      },
    };

    const drainSteps = ['online', ...Array(8).fill(['retry', 'wait long']).flat()];
    for (const step of [...script, ...drainSteps]) await stepHandlers[step]();
    app.stop();

    const groupByPartition = (all) =>
      ['a', 'b'].map((partition) => all.filter((payload) => payload[0] === partition));
    expect(groupByPartition([...stored.values()])).toEqual(groupByPartition(enqueued));
    expect(app.getEntries()).toEqual([]);
  });
  await fc.assert(property, { seed: 20_270_107, numRuns: 60 });
});
