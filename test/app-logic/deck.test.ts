import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deckApi } from '@/store/deck/api';
import { rewindRequested } from '@/store/deck/rewind';
import {
  deckInvalidated,
  matchCreated,
  selectCards,
  selectDeckFailure,
  selectIsLikeLimitOpen,
  selectPendingMatchId,
} from '@/store/deck/slice';
import { selectLikesLeft, submitSwipe } from '@/store/deck/swipes';
import { memberBlocked, serverEventReceived } from '@/store/events';
import { matchEnded } from '@/store/matches/events';
import { meMutationsApi } from '@/store/me/api';
import { selectToast } from '@/store/toast/slice';
import { buildErrorReply } from '../mobile/support/fakeServer';
import { buildMatch, buildMe } from './support/builders';
import { buildMessage } from './support/chatBackend';
import { createDeckServer, flushRequests, startDeck } from './support/startDeck';

async function setUpDeck(candidateCount, meOverrides = {}) {
  const server = createDeckServer(candidateCount, buildMe(meOverrides));
  return { server, deck: await startDeck(server) };
}

describe('loading', () => {
  test('the deck refills before it runs out', async () => {
    const { deck } = await setUpDeck(40);
    for (let index = 0; index < 12; index++) {
      deck.swipeTopCard('pass');
      await flushRequests();
    }
    expect(deck.getCardIds()).toContain('m20');
  });

  test('a failed request is reported and not retried in a loop', async () => {
    const server = createDeckServer(3);
    server.handlers.discover = buildErrorReply('internal');
    const deck = await startDeck(server);
    expect(deck.select(selectDeckFailure)).toMatchObject({ code: 'internal' });
    expect(server.getRequests('discover')).toHaveLength(1);
  });

  test.each([
    ['setPreferences', { ...buildMe().preferences, maxKm: 5 }],
    ['setLocation', { lat: 1, lng: 1 }],
  ])('%s replaces the deck with the new ranking', async (endpointName, body) => {
    const { server, deck } = await setUpDeck(3);
    server.state.candidates.reverse();
    await deck.dispatch(meMutationsApi.endpoints[endpointName].initiate({ body }));
    await flushRequests();
    expect(deck.getCardIds()).toEqual(['m2', 'm1', 'm0']);
  });
});

test('a double press on Like sends one swipe', async () => {
  const { server, deck } = await setUpDeck(2);
  const swipe = { card: deck.select(selectCards)[0], action: 'like' };

  deck.dispatch(submitSwipe(swipe));
  deck.dispatch(submitSwipe(swipe));
  await flushRequests();

  expect(server.getRequests('swipe')).toHaveLength(1);
});

test('a like is sent after a queued pass on the same member', async () => {
  const { server, deck } = await setUpDeck(2);
  const [card] = deck.select(selectCards);

  deck.dispatch(submitSwipe({ card, action: 'pass' }));
  deck.dispatch(submitSwipe({ card, action: 'like' }));
  await flushRequests();

  expect(server.getRequests('swipe').map(({ body }) => body.action)).toEqual(['pass', 'like']);
});

test.each([
  ['opens for a new match', null, buildMatch().id],
  ['does not open for a match that has messages', buildMessage(1), undefined],
])('after a like, the Match Modal %s', async (_, lastMessage, expectedMatchId) => {
  const { server, deck } = await setUpDeck(1);
  server.handlers.swipe = { match: buildMatch({ lastMessage }), likesLeft: 24 };

  deck.swipeTopCard('like');
  await flushRequests();

  expect(deck.select(selectPendingMatchId)).toBe(expectedMatchId);
});

test('the Match Modal does not open for a match that has ended', async () => {
  const { deck } = await setUpDeck(1);
  deck.dispatch(matchCreated('ended'));
  deck.dispatch(matchCreated('active'));

  deck.dispatch(matchEnded({ matchId: 'ended' }));

  expect(deck.select(selectPendingMatchId)).toBe('active');
});

describe('cached cards', () => {
  test('a member who is no longer a candidate is removed on reconnect', async () => {
    const { server, deck } = await setUpDeck(3);
    await deck.setOnline(false);
    server.removeCandidate('m1');
    await deck.setOnline(true);
    expect(deck.getCardIds()).toEqual(['m0', 'm2']);
  });

  test('a member blocked on another device is removed on deck.stale', async () => {
    const { server, deck } = await setUpDeck(2);
    server.removeCandidate('m0');
    deck.dispatch(serverEventReceived({ type: 'deck.stale' }));
    await flushRequests();
    expect(deck.getCardIds()).toEqual(['m1']);
  });

  test('a member whom I block is removed synchronously', async () => {
    const { deck } = await setUpDeck(2);
    deck.dispatch(memberBlocked({ userId: 'm0' }));
    expect(deck.getCardIds()).toEqual(['m1']);
  });

  test('a member whose profile returns 404 is removed', async () => {
    const { server, deck } = await setUpDeck(2);
    server.removeCandidate('m0');
    await deck.dispatch(deckApi.endpoints.getProfile.initiate({ params: { userId: 'm0' } }));
    expect(deck.getCardIds()).toEqual(['m1']);
  });

  test('a restart renews the media links', async () => {
    const { server, deck } = await setUpDeck(1);
    await deck.stopDeck();
    server.state.candidates[0].video.url = 'http://server.invalid/renewed.mp4';
    const restartedDeck = await startDeck(server, deck.device);
    expect(restartedDeck.select(selectCards)[0].video.url).toBe('http://server.invalid/renewed.mp4');
  });
});

describe('offline', () => {
  async function swipeOfflineAndRestart() {
    const { server, deck } = await setUpDeck(5);
    await deck.setOnline(false);
    for (const action of ['like', 'pass', 'like']) deck.swipeTopCard(action);
    await deck.stopDeck();
    return { server, deck: await startDeck(server, deck.device) };
  }

  test('the remaining cards survive a restart', async () => {
    const { deck } = await swipeOfflineAndRestart();
    expect(deck.getCardIds()).toEqual(['m3', 'm4']);
  });

  test('queued swipes are sent once and in order after a restart', async () => {
    const { server, deck } = await swipeOfflineAndRestart();
    await deck.setOnline(true);
    expect(server.getRequests('swipe').map(({ body }) => `${body.action} ${body.toUserId}`)).toEqual([
      'like m0',
      'pass m1',
      'like m2',
    ]);
  });

  test('a swipe on a member who has left does not block later swipes', async () => {
    const { server, deck } = await swipeOfflineAndRestart();
    server.removeCandidate('m0');
    await deck.setOnline(true);
    expect([...server.state.swipes.keys()]).toEqual(['m1', 'm2']);
  });
});

describe('like limit', () => {
  test('queued likes count against the limit', async () => {
    const { deck } = await setUpDeck(3, { likesLeft: 1 });
    await deck.setOnline(false);
    expect([deck.swipeTopCard('like'), deck.swipeTopCard('like')]).toEqual([true, false]);
  });

  test('an acknowledged like is counted once', async () => {
    const { deck } = await setUpDeck(3);
    deck.swipeTopCard('like');
    await flushRequests();
    expect(deck.select(selectLikesLeft)).toBe(24);
  });

  test('passing is allowed with no likes left', async () => {
    const { deck } = await setUpDeck(3, { likesLeft: 0 });
    expect(deck.swipeTopCard('pass')).toBe(true);
  });

  test('a queued like that arrives over the limit returns its card', async () => {
    const { server, deck } = await setUpDeck(3);
    await deck.setOnline(false);
    for (const action of ['like', 'pass']) deck.swipeTopCard(action);
    server.state.me.likesLeft = 0;
    await deck.setOnline(true);
    expect(deck.getCardIds()).toEqual(['m0', 'm2']);
    expect(deck.select(selectIsLikeLimitOpen)).toBe(true);
  });
});

describe('rewind', () => {
  test('waits for queued swipes, so that it undoes the latest pass', async () => {
    const { deck } = await setUpDeck(3);
    for (const action of ['pass', 'pass']) deck.swipeTopCard(action);
    deck.dispatch(rewindRequested());
    await flushRequests();
    expect(deck.getCardIds()).toEqual(['m1', 'm2']);
  });

  test('offline, cancels the queued pass', async () => {
    const { server, deck } = await setUpDeck(2);
    await deck.setOnline(false);
    deck.swipeTopCard('pass');
    deck.dispatch(rewindRequested());
    await deck.setOnline(true);
    expect(deck.getCardIds()).toEqual(['m0', 'm1']);
    expect(server.getRequests('swipe')).toEqual([]);
  });

  test('offline, undoes a pass that the server saved without answering', async () => {
    const { server, deck } = await setUpDeck(2);
    await deck.setOnline(false);
    deck.swipeTopCard('pass');
    server.state.swipes.set('m0', 'pass');
    deck.dispatch(rewindRequested());
    await deck.setOnline(true);
    expect(server.state.swipes.size).toBe(0);
    expect(deck.getCardIds()).toEqual(['m0', 'm1']);
  });

  test('offline, keeps the pass before the queued one', async () => {
    const { server, deck } = await setUpDeck(2);
    deck.swipeTopCard('pass');
    await flushRequests();
    await deck.setOnline(false);
    deck.swipeTopCard('pass');
    deck.dispatch(rewindRequested());
    await deck.setOnline(true);
    expect([...server.state.swipes.keys()]).toEqual(['m0']);
  });

  test('offline, cancels two queued passes in turn', async () => {
    const { server, deck } = await setUpDeck(3);
    await deck.setOnline(false);
    for (const action of ['pass', 'pass']) deck.swipeTopCard(action);
    for (let count = 0; count < 2; count++) {
      deck.dispatch(rewindRequested());
      await flushRequests();
    }
    await deck.setOnline(true);
    expect(server.state.swipes.size).toBe(0);
    expect(deck.getCardIds()).toEqual(['m0', 'm1', 'm2']);
  });

  test('after a like, shows the server’s explanation', async () => {
    const { deck } = await setUpDeck(2);
    deck.swipeTopCard('like');
    deck.dispatch(rewindRequested());
    await flushRequests();
    expect(deck.select(selectToast).message).toBe('Nothing to rewind.');
  });
});

describe('any interleaving of swipes, responses, blocks and outages', () => {
  const CANDIDATE_COUNT = 45;
  const stepArbitrary = fc.record({
    name: fc.constantFrom(
      'swipe',
      'swipe',
      'swipe',
      'resume',
      'resume',
      'resume',
      'resume',
      'block',
      'invalidate',
      'toggleNetwork',
    ),
    index: fc.nat(20),
  });

  /** Suspends each request before the server handles it, and again before its response is delivered. */
  function suspendRequests(server) {
    const resumeFunctions = [];
    const waitForResume = () => new Promise((resolve) => resumeFunctions.push(resolve));
    for (const name of ['discover', 'recheckCards', 'swipe']) {
      const handleRequest = server.handlers[name];
      server.handlers[name] = async (request) => {
        await waitForResume();
        const reply = handleRequest(request);
        await waitForResume();
        return reply;
      };
    }
    return resumeFunctions;
  }

  /** Runs `steps`, then swipes to the end of the deck. Returns the id of every swiped or blocked card. */
  async function runSteps(server, steps) {
    const resumeFunctions = suspendRequests(server);
    const deck = await startDeck(server);
    const handledIds = [];
    const commands = {
      resume: (index) => resumeFunctions.splice(index % resumeFunctions.length, 1)[0]?.(),
      invalidate: () => deck.dispatch(deckInvalidated()),
      toggleNetwork: (index) => deck.setOnline(index % 3 > 0),
      swipe(index) {
        if (deck.getCardIds().length === 0) return;
        handledIds.push(deck.getCardIds()[0]);
        deck.swipeTopCard(index % 2 ? 'like' : 'pass');
      },
      block(index) {
        const userId = deck.getCardIds()[index];
        if (!userId) return;
        handledIds.push(userId);
        server.removeCandidate(userId);
        deck.dispatch(memberBlocked({ userId }));
      },
    };
    for (const { name, index } of steps) {
      await commands[name](index);
      await flushRequests();
    }
    await deck.setOnline(true);
    while (resumeFunctions.length > 0 || deck.getCardIds().length > 0) {
      commands.swipe(0);
      commands.resume(0);
      await flushRequests();
    }
    await deck.stopDeck();
    return handledIds;
  }

  test('shows every candidate exactly once', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 60, maxLength: 200, size: 'max' }),
        async (steps) => {
          const server = createDeckServer(CANDIDATE_COUNT, buildMe({ likesLeft: null }));
          const expectedIds = server.state.candidates.map(({ userId }) => userId);
          const handledIds = await runSteps(server, steps);
          expect(handledIds.toSorted()).toEqual(expectedIds.toSorted());
        },
      ),
      { seed: 4, numRuns: 20, endOnFailure: true },
    );
  });
});
