import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@second-take/contract';
import { onTestFinished } from 'vitest';
import { networkChanged } from '@/store/connection/slice';
import { selectCards } from '@/store/deck/slice';
import { sendDeckOperation, submitSwipe, swipeOutbox } from '@/store/deck/swipes';
import { runDeckSync } from '@/store/deck/sync';
import { meApi } from '@/store/me/api';
import { runOutbox } from '@/store/outbox/run';
import { buildErrorReply, createFakeServer } from '../../mobile/support/fakeServer';
import { buildCard, buildMe } from './builders';
import { createFakeDevice } from './fakeDevice';
import { startStore } from './startStore';

/** The fake server responds in microtasks, so one macrotask completes every request that is not held. */
export const flushRequests = () => setImmediate();

/** An in-memory model of the Discover endpoints. Candidates have the ids "m0", "m1" and so on. */
export function createDeckServer(candidateCount, me = buildMe()) {
  const state = {
    me,
    candidates: Array.from({ length: candidateCount }, (_, index) => buildCard({ userId: `m${index}` })),
    swipes: new Map(),
  };
  const getEligibleCards = () => state.candidates.filter(({ userId }) => !state.swipes.has(userId));
  const findCard = (id) => state.candidates.find(({ userId }) => userId === id);

  const server = createFakeServer({
    getMe: () => state.me,
    setLocation: () => state.me,
    setPreferences: ({ body }) => Object.assign(state.me, { preferences: body }),
    getProfile: ({ params }) => findCard(params.userId) ?? buildErrorReply('not_found'),
    discover: () => ({ items: getEligibleCards().slice(0, LIMITS.deckPage) }),
    recheckCards: ({ body }) => ({
      items: getEligibleCards().filter(({ userId }) => body.userIds.includes(userId)),
    }),
    swipe({ body: { toUserId, action } }) {
      if (!findCard(toUserId)) return buildErrorReply('not_found');
      if (action === 'like' && state.me.likesLeft !== null && !state.swipes.has(toUserId)) {
        if (state.me.likesLeft === 0) return buildErrorReply('like_limit_reached');
        state.me.likesLeft--;
      }
      state.swipes.set(toUserId, action);
      return { match: null, likesLeft: state.me.likesLeft };
    },
    rewind({ query }) {
      const [userId, action] = [...state.swipes].at(-1) ?? [];
      if (action !== 'pass' || (query.userId && query.userId !== userId))
        return buildErrorReply('nothing_to_rewind', 'Nothing to rewind.');
      state.swipes.delete(userId);
      return findCard(userId);
    },
  });
  const removeCandidate = (id) => (state.candidates = state.candidates.filter(({ userId }) => userId !== id));
  return Object.assign(server, { state, removeCandidate });
}

/** A signed-in store that syncs its deck with `server`. Pass the `device` of a stopped deck to restart it. */
export async function startDeck(server, device = createFakeDevice({ signedIn: true })) {
  const { store, dispatch, select, closeStore } = await startStore({
    ...device,
    apiUrl: 'http://server.invalid',
  });
  await dispatch(meApi.endpoints.getMe.initiate());
  const stopFunctions = [runDeckSync(store), runOutbox(store, swipeOutbox, sendDeckOperation)];
  async function stopDeck() {
    for (const stopTask of stopFunctions) stopTask();
    await closeStore();
  }
  onTestFinished(stopDeck);
  await flushRequests();

  return {
    device,
    dispatch,
    select,
    stopDeck,
    getCardIds: () => select(selectCards).map(({ userId }) => userId),
    swipeTopCard: (action) => dispatch(submitSwipe({ card: select(selectCards)[0], action })),
    async setOnline(isOnline) {
      server.reachable = isOnline;
      dispatch(networkChanged(isOnline));
      await flushRequests();
    },
  };
}
