import { SOCKET_CLOSE } from '@second-take/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { fetchOlderMessages } from '@/store/chat/history';
import { selectUnreadTotal } from '@/store/matches/selectors';
import { entryRetried } from '@/store/outbox/slice';
import { selectIsSignedIn } from '@/store/session/slice';
import { buildErrorReply } from '../mobile/support/fakeServer';
import { advanceTime, startChatApp } from './support/chatApp';

vi.useFakeTimers();
beforeEach(() => void vi.clearAllTimers());

const RATE_LIMIT_ERROR = { code: 'too_fast', message: 'Too fast.', retryAfterSec: 2 };

const getBodies = (messages) => messages.map(({ body }) => body);

describe('socket', () => {
  test('reconnects at once, then after 1, 2, 4, 8, 16 and at most 30 s', async () => {
    const { emitter } = await startChatApp();

    emitter.acceptsConnections = false;
    emitter.dropConnection();
    await advanceTime(92_000);

    const timestamps = emitter.handshakes.map(({ timestamp }) => timestamp);
    const delaysSec = timestamps
      .slice(1)
      .map((timestamp, index) => Math.round((timestamp - timestamps[index]) / 1000));
    expect(delaysSec).toEqual([0, 1, 2, 4, 8, 16, 30, 30]);
  });

  test('keeps an idle connection that answers pings', async () => {
    const { emitter } = await startChatApp();
    await advanceTime(120_000);
    expect(emitter.handshakes).toHaveLength(1);
  });

  test('replaces a connection that stops answering pings', async () => {
    const { emitter } = await startChatApp();
    emitter.stallConnection();
    await advanceTime(26_000);
    expect(emitter.handshakes).toHaveLength(2);
  });

  test('checkConnection skips the backoff', async () => {
    const { emitter, realtime } = await startChatApp();
    emitter.acceptsConnections = false;
    emitter.dropConnection();
    await advanceTime(40_000);

    emitter.acceptsConnections = true;
    realtime.checkConnection();
    await advanceTime();

    expect(emitter.isOpen()).toBe(true);
  });

  test('reconnects with a refreshed token after the token expires', async () => {
    const { emitter, server } = await startChatApp();
    server.handlers.refresh = { accessToken: 'refreshed', refreshToken: 'rotated' };

    emitter.dropConnection(SOCKET_CLOSE.tokenExpired);
    await advanceTime();

    expect(emitter.handshakes.at(-1).accessToken).toBe('refreshed');
  });

  test('signs out when the server closes a revoked session', async () => {
    const { emitter, server, select } = await startChatApp();
    server.handlers.getMe = buildErrorReply('signed_out');
    server.handlers.refresh = buildErrorReply('signed_out');

    emitter.dropConnection(SOCKET_CLOSE.accessEnded);
    await advanceTime();

    expect(select(selectIsSignedIn)).toBe(false);
  });
});

describe('message outbox', () => {
  test('a drop between the save and the ack leaves one copy, in order', async () => {
    const { backend, emitter, openChat, sendMessage, getCachedBodies } = await startChatApp();
    openChat(backend.maya);
    backend.acksToDrop = 1;
    sendMessage(backend.maya, 'First');
    sendMessage(backend.maya, 'Second');
    await advanceTime();

    emitter.dropConnection();
    await advanceTime();

    expect(getBodies(backend.maya.messages)).toEqual(['First', 'Second']);
    expect(getCachedBodies(backend.maya)).toEqual(['First', 'Second']);
  });

  test('a message fails after five unacknowledged attempts, and blocks the next one', async () => {
    const { backend, emitter, sendMessage, getQueuedMessages } = await startChatApp();
    backend.acksToDrop = Infinity;

    sendMessage(backend.maya, 'First');
    sendMessage(backend.maya, 'Second');
    await advanceTime(120_000);

    expect(getBodies(emitter.getReceivedEvents('message.send'))).toEqual(Array(5).fill('First'));
    expect(getQueuedMessages().map(({ status }) => status)).toEqual(['failed', 'pending']);
  });

  test('a permanently rejected message does not block the next one', async () => {
    const { backend, sendMessage } = await startChatApp();
    backend.sendErrors.push({ code: 'invalid', message: 'Invalid.' });

    sendMessage(backend.maya, 'Rejected');
    sendMessage(backend.maya, 'Accepted');
    await advanceTime();

    expect(getBodies(backend.maya.messages)).toEqual(['Accepted']);
  });

  test('messages for a match that ended during an outage leave the outbox', async () => {
    const { backend, sendMessage, getQueuedMessages } = await startChatApp();
    backend.sendErrors.push({ code: 'not_found', message: 'Not found.' });

    sendMessage(backend.maya, 'First');
    sendMessage(backend.maya, 'Second');
    await advanceTime();

    expect(getQueuedMessages()).toEqual([]);
  });

  test('rate limiting delays a message without failing it', async () => {
    const { backend, sendMessage } = await startChatApp();
    backend.sendErrors.push(...Array(8).fill(RATE_LIMIT_ERROR));

    sendMessage(backend.maya, 'Delayed');
    await advanceTime(17_000);

    expect(getBodies(backend.maya.messages)).toEqual(['Delayed']);
  });

  test('a failed message leaves the outbox when the history shows that it was stored', async () => {
    const { backend, openChat, sendMessage, getQueuedMessages } = await startChatApp();
    backend.acksToDrop = Infinity;
    sendMessage(backend.maya, 'Stored');
    await advanceTime(60_000);

    openChat(backend.maya);
    await advanceTime();

    expect(getQueuedMessages()).toEqual([]);
  });
});

describe('under any pattern of drops, lost acks and restarts', () => {
  const FAULTS = ['drop', 'stall', 'loseAcks', 'rateLimit', 'toggleNetwork', 'restart'];
  const stepArbitrary = fc.record({
    action: fc.oneof(fc.constantFrom('send', 'receive'), fc.constantFrom(...FAULTS)),
    chatName: fc.constantFrom('maya', 'noor'),
    // 10 and 30 ms end while a frame or its ack is in transit.
    delayMs: fc.constantFrom(0, 10, 30, 500, 7000, 60_000),
  });

  function setNetwork({ server, emitter }, isConnected) {
    server.reachable = isConnected;
    emitter.acceptsConnections = isConnected;
    if (!isConnected) emitter.dropConnection();
  }

  /** Runs `steps` with Maya's chat open, then restores the network and taps "retry" on failed messages. */
  async function runScenario(steps) {
    let app = await startChatApp();
    const { backend, emitter, server } = app;
    const sentBodies = { maya: [], noor: [] };
    const actions = {
      send(chatName, body) {
        sentBodies[chatName].push(body);
        app.sendMessage(backend[chatName], body);
      },
      receive: (chatName, body) => backend.sendIncomingMessage(backend[chatName], body),
      drop: () => emitter.dropConnection(),
      stall: () => emitter.stallConnection(),
      loseAcks: () => (backend.acksToDrop += 3),
      rateLimit: () => backend.sendErrors.push(RATE_LIMIT_ERROR),
      toggleNetwork: () => setNetwork(app, !server.reachable),
      async restart() {
        app = await app.restartApp();
        app.openChat(backend.maya);
      },
    };

    app.openChat(backend.maya);
    for (const [index, { action, chatName, delayMs }] of steps.entries()) {
      await actions[action](chatName, `Step ${index}`);
      await advanceTime(delayMs);
    }

    setNetwork(app, true);
    backend.acksToDrop = 0;
    await advanceTime(90_000);
    for (const { id } of app.getQueuedMessages()) app.dispatch(entryRetried(id));
    await advanceTime(90_000);
    await app.dispatch(fetchOlderMessages(backend.maya.conversationId));
    return { ...app, sentBodies };
  }

  function assertAfterAnyScenario(assertOutcome) {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const outcome = await runScenario(steps);
        try {
          assertOutcome(outcome);
        } finally {
          await outcome.stopApp();
          vi.clearAllTimers();
        }
      },
    );
    return fc.assert(property, { seed: 5, numRuns: 30 });
  }

  test('each message arrives once, in order', () =>
    assertAfterAnyScenario(({ backend, sentBodies }) => {
      const getStoredBodies = (chat) => getBodies(chat.messages.filter(({ tempId }) => tempId));
      expect({ maya: getStoredBodies(backend.maya), noor: getStoredBodies(backend.noor) }).toEqual(
        sentBodies,
      );
    }));

  test('the open chat ends with the same history as the server', () =>
    assertAfterAnyScenario(({ backend, getCachedBodies }) => {
      expect(getCachedBodies(backend.maya)).toEqual(getBodies(backend.maya.messages));
    }));

  test('the unread total ends the same as on the server', () =>
    assertAfterAnyScenario(({ backend, select }) => {
      expect(select(selectUnreadTotal)).toBe(backend.handlers.listMatches({ query: {} }).unreadTotal);
    }));
});
