import { nanoid } from '@reduxjs/toolkit';
import { LIMITS } from '@second-take/contract';
import type { AppStore } from '@/store';
import { selectIsOnline } from '@/store/connection/slice';
import { selectMe } from '@/store/me/api';
import type { AppThunk, RootState } from '@/store/types';
import { getBrowsingRestriction } from '@/utils/browsing';
import { toFailure } from '@/utils/failure';
import { deckApi } from './api';
import { pageReceived, recheckReceived, requestFailed, requestStarted, selectCards } from './slice';
import { swipeOutbox } from './swipes';

const REFILL_THRESHOLD = 8;
const MAX_RECHECK_COUNT = 100;

function selectCanRequest(state: RootState): boolean {
  const me = selectMe(state);
  const isIdle = state.deck.request === null && state.deck.failure === null;
  return isIdle && selectIsOnline(state) && me !== undefined && getBrowsingRestriction(me) === null;
}

const selectNeedsRecheck = ({ deck }: RootState) => deck.isStale && deck.cards.length > 0;

function selectNeedsPage(state: RootState): boolean {
  const { cards, hasMore } = state.deck;
  // A page repeats the cached cards and the queued swipes, so it must have room for at least one more.
  const knownCount = cards.length + swipeOutbox.selectEntries(state).length;
  return hasMore && cards.length <= REFILL_THRESHOLD && knownCount < LIMITS.deckPage;
}

const fetchPage =
  (requestId: string): AppThunk =>
  async (dispatch) => {
    const { items } = await dispatch(
      deckApi.endpoints.discover.initiate(undefined, { track: false }),
    ).unwrap();
    dispatch(pageReceived({ requestId, items }));
  };

/** Removes the cached cards that are no longer candidates, and renews the media links of the others. */
const recheckCards =
  (requestId: string): AppThunk =>
  async (dispatch, getState) => {
    const userIds = selectCards(getState())
      .slice(0, MAX_RECHECK_COUNT)
      .map(({ userId }) => userId);
    const { items } = await dispatch(
      deckApi.endpoints.recheckCards.initiate({ body: { userIds } }, { track: false }),
    ).unwrap();
    dispatch(recheckReceived({ requestId, checkedIds: userIds, items }));
  };

const runRequest =
  (sendRequest: (requestId: string) => AppThunk): AppThunk =>
  async (dispatch, getState) => {
    const requestId = nanoid();
    const excludedIds = swipeOutbox.selectEntries(getState()).map(({ payload }) => payload.card.userId);
    dispatch(requestStarted({ id: requestId, excludedIds }));
    try {
      await dispatch(sendRequest(requestId));
    } catch (error) {
      dispatch(requestFailed({ requestId, failure: toFailure(error) }));
    }
  };

/** Keeps the deck rechecked and filled, one request at a time. Returns the function that stops it. */
export function runDeckSync(store: AppStore): () => void {
  function syncDeck() {
    const state = store.getState();
    if (!selectCanRequest(state)) return;
    if (selectNeedsRecheck(state)) void store.dispatch(runRequest(recheckCards));
    else if (selectNeedsPage(state)) void store.dispatch(runRequest(fetchPage));
  }
  syncDeck();
  return store.subscribe(syncDeck);
}
