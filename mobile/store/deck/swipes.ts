import type { Card, Match } from '@second-take/contract';
import { matchesApi } from '@/store/matches/api';
import { patchMe, selectMe } from '@/store/me/api';
import { defineOutbox } from '@/store/outbox/define';
import { canResendAfter } from '@/store/outbox/rules';
import type { Sender } from '@/store/outbox/run';
import { entryRemoved } from '@/store/outbox/slice';
import { toastShown } from '@/store/toast/slice';
import type { AppThunk, RootState } from '@/store/types';
import { toFailure, type Failure } from '@/utils/failure';
import { deckApi } from './api';
import { cardRestored, cardSwiped, likeLimitReached, matchCreated, type Swipe } from './slice';

type DeckOperation = Swipe | { card: Card; action: 'rewind' };

/** One partition, so that swipes reach the server in order. */
export const swipeOutbox = defineOutbox<DeckOperation>({
  kind: 'swipe',
  getPartitionKey: () => 'swipes',
  maxAttempts: Infinity,
});

export const selectQueuedSwipeCount = (state: RootState): number =>
  swipeOutbox.selectEntries(state).filter(({ payload }) => payload.action !== 'rewind').length;

/** The server's count minus the queued likes. Null when unlimited. */
export function selectLikesLeft(state: RootState): number | null {
  const likesLeft = selectMe(state)?.likesLeft ?? null;
  if (likesLeft === null) return null;
  const queuedLikes = swipeOutbox.selectEntries(state).filter(({ payload }) => payload.action === 'like');
  return Math.max(0, likesLeft - queuedLikes.length);
}

export const selectCanLike = (state: RootState): boolean => selectLikesLeft(state) !== 0;

const selectIsSwipeQueued = (state: RootState, { card, action }: Swipe) =>
  swipeOutbox
    .selectEntries(state)
    .some(({ payload }) => payload.card.userId === card.userId && payload.action === action);

/** Queues `swipe` and removes its card. Returns false, and queues nothing, for a like over the limit. */
export const submitSwipe =
  (swipe: Swipe): AppThunk<boolean> =>
  (dispatch, getState) => {
    // A second press can arrive before the card has re-rendered.
    if (selectIsSwipeQueued(getState(), swipe)) return true;
    if (swipe.action === 'like' && !selectCanLike(getState())) {
      dispatch(likeLimitReached());
      return false;
    }
    dispatch(swipeOutbox.enqueue(swipe));
    dispatch(cardSwiped(swipe));
    return true;
  };

const storeMatch =
  (match: Match): AppThunk<void> =>
  (dispatch) => {
    const entry = { endpointName: 'getMatch', arg: { params: { id: match.id } }, value: match } as const;
    dispatch(matchesApi.util.upsertQueryEntries([entry]));
    dispatch(matchCreated(match.id));
  };

const handleRejectedSwipe =
  ({ card }: Swipe, failure: Failure): AppThunk<void> =>
  (dispatch) => {
    if (failure.code === 'not_found') return;
    dispatch(cardRestored(card));
    if (failure.code === 'like_limit_reached') {
      dispatch(patchMe({ likesLeft: 0 }));
      dispatch(likeLimitReached());
    } else {
      dispatch(toastShown(failure.message, 'error'));
    }
  };

const sendSwipe =
  (entryId: string, swipe: Swipe): AppThunk =>
  async (dispatch) => {
    const body = { toUserId: swipe.card.userId, action: swipe.action };
    try {
      const { match, likesLeft } = await dispatch(
        deckApi.endpoints.swipe.initiate({ body }, { track: false }),
      ).unwrap();
      // Both updates happen in one tick, so that `selectLikesLeft` never renders this like twice.
      dispatch(patchMe({ likesLeft }));
      dispatch(entryRemoved(entryId));
      // A repeated like from Views returns the existing match, which may already have a conversation.
      if (match && !match.lastMessage) dispatch(storeMatch(match));
    } catch (error) {
      const failure = toFailure(error);
      if (canResendAfter(failure)) throw error;
      dispatch(entryRemoved(entryId));
      dispatch(handleRejectedSwipe(swipe, failure));
    }
  };

const sendRewind =
  ({ userId }: Card): AppThunk =>
  async (dispatch) => {
    try {
      await dispatch(deckApi.endpoints.rewind.initiate({ query: { userId } }, { track: false })).unwrap();
    } catch (error) {
      // The usual response is `nothing_to_rewind`: the pass never reached the server.
      if (canResendAfter(toFailure(error))) throw error;
    }
  };

export const sendDeckOperation: Sender<DeckOperation> = ({ id, payload }) =>
  payload.action === 'rewind' ? sendRewind(payload.card) : sendSwipe(id, payload);
