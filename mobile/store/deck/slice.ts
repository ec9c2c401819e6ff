import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LIMITS, type Card, type SwipeAction } from '@second-take/contract';
import { isServerEvent, memberBlocked, reconnected } from '@/store/events';
import { matchEnded } from '@/store/matches/events';
import type { PersistOptions } from '@/store/persistence';
import type { Failure } from '@/utils/failure';
import { deckApi } from './api';

export interface Swipe {
  card: Card;
  action: SwipeAction;
}

interface DeckRequest {
  id: string;
  /** Members whose swipe or removal the response may not reflect yet. */
  excludedIds: string[];
}

interface DeckState {
  /** The top card is first. */
  cards: Card[];
  /** False after a page that was not full. */
  hasMore: boolean;
  /** Whether `cards` must be rechecked with the server. */
  isStale: boolean;
  /** The page or recheck request in flight. A response to any other request is ignored. */
  request: DeckRequest | null;
  failure: Failure | null;
  /** The latest swipe of a top card. */
  lastSwipe: Swipe | null;
  isLikeLimitOpen: boolean;
  /** Matches for which the Match Modal has not opened yet. */
  pendingMatchIds: string[];
}

const initialState: DeckState = {
  cards: [],
  hasMore: true,
  isStale: true,
  request: null,
  failure: null,
  lastSwipe: null,
  isLikeLimitOpen: false,
  pendingMatchIds: [],
};

export const deckPersistOptions: PersistOptions = {
  version: 1,
  blacklist: Object.keys(initialState).filter((field) => field !== 'cards'),
};

const findCard = (cards: Card[], userId: string) => cards.find((card) => card.userId === userId);

function removeCard(deck: DeckState, userId: string) {
  deck.cards = deck.cards.filter((card) => card.userId !== userId);
  deck.request?.excludedIds.push(userId);
}

function removePendingMatch(deck: DeckState, matchId: string) {
  deck.pendingMatchIds = deck.pendingMatchIds.filter((id) => id !== matchId);
}

function invalidateDeck(deck: DeckState) {
  deck.isStale = true;
  deck.hasMore = true;
  deck.failure = null;
}

type ResponseAction<Fields> = PayloadAction<{ requestId: string } & Fields>;

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    deckInvalidated: invalidateDeck,
    searchCriteriaChanged(deck) {
      deck.cards = [];
      deck.request = null;
      invalidateDeck(deck);
    },
    requestStarted(deck, { payload: request }: PayloadAction<DeckRequest>) {
      deck.request = request;
      deck.isStale = false;
    },
    pageReceived(deck, { payload: { requestId, items } }: ResponseAction<{ items: Card[] }>) {
      if (deck.request?.id !== requestId) return;
      const { excludedIds } = deck.request;
      const newCards = items.filter(
        ({ userId }) => !excludedIds.includes(userId) && !findCard(deck.cards, userId),
      );
      deck.cards.push(...newCards);
      deck.hasMore = items.length === LIMITS.deckPage;
      deck.request = null;
    },
    recheckReceived(
      deck,
      { payload: { requestId, checkedIds, items } }: ResponseAction<{ checkedIds: string[]; items: Card[] }>,
    ) {
      if (deck.request?.id !== requestId) return;
      const { excludedIds } = deck.request;
      const isCovered = (userId: string) => checkedIds.includes(userId) && !excludedIds.includes(userId);
      deck.cards = deck.cards.flatMap((card) =>
        isCovered(card.userId) ? (findCard(items, card.userId) ?? []) : card,
      );
      deck.request = null;
    },
    requestFailed(deck, { payload: { requestId, failure } }: ResponseAction<{ failure: Failure }>) {
      if (deck.request?.id !== requestId) return;
      deck.failure = failure;
      deck.isStale = true;
      deck.request = null;
    },
    cardSwiped(deck, { payload: swipe }: PayloadAction<Swipe>) {
      if (deck.cards[0]?.userId === swipe.card.userId) deck.lastSwipe = swipe;
      removeCard(deck, swipe.card.userId);
      // Each swipe retries a failed request.
      deck.failure = null;
    },
    cardRestored(deck, { payload: card }: PayloadAction<Card>) {
      removeCard(deck, card.userId);
      deck.cards.unshift(card);
      deck.lastSwipe = null;
      // A member swiped from Views may not be a candidate.
      deck.isStale = true;
    },
    likeLimitReached(deck) {
      deck.isLikeLimitOpen = true;
    },
    likeLimitDismissed(deck) {
      deck.isLikeLimitOpen = false;
    },
    matchCreated(deck, { payload: matchId }: PayloadAction<string>) {
      deck.pendingMatchIds.push(matchId);
    },
    matchModalOpened(deck, { payload: matchId }: PayloadAction<string>) {
      removePendingMatch(deck, matchId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(reconnected, invalidateDeck)
      .addCase(memberBlocked, (deck, { payload }) => removeCard(deck, payload.userId))
      .addCase(matchEnded, (deck, { payload }) => removePendingMatch(deck, payload.matchId))
      .addMatcher(isServerEvent('deck.stale'), invalidateDeck)
      .addMatcher(deckApi.endpoints.getProfile.matchRejected, (deck, { payload, meta }) => {
        if (payload?.code === 'not_found') removeCard(deck, meta.arg.originalArgs.params.userId);
      }),
  selectors: {
    selectCards: ({ cards }) => cards,
    selectCard: ({ cards }, userId: string) => findCard(cards, userId),
    selectHasMoreCards: ({ hasMore }) => hasMore,
    selectDeckFailure: ({ failure }) => failure,
    selectLastSwipe: ({ lastSwipe }) => lastSwipe,
    selectIsLikeLimitOpen: ({ isLikeLimitOpen }) => isLikeLimitOpen,
    selectPendingMatchId: ({ pendingMatchIds }) => pendingMatchIds[0],
  },
});

export const {
  deckInvalidated,
  searchCriteriaChanged,
  requestStarted,
  pageReceived,
  recheckReceived,
  requestFailed,
  cardSwiped,
  cardRestored,
  likeLimitReached,
  likeLimitDismissed,
  matchCreated,
  matchModalOpened,
} = deckSlice.actions;

export const {
  selectCards,
  selectCard,
  selectHasMoreCards,
  selectDeckFailure,
  selectLastSwipe,
  selectIsLikeLimitOpen,
  selectPendingMatchId,
} = deckSlice.selectors;
