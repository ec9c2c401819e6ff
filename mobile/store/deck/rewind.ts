import { createAction } from '@reduxjs/toolkit';
import { selectIsOnline } from '@/store/connection/slice';
import { entryRemoved } from '@/store/outbox/slice';
import type { AppThunk } from '@/store/types';
import { ApiError, UNREACHABLE } from '@/utils/failure';
import { deckApi } from './api';
import { cardRestored } from './slice';
import { swipeOutbox } from './swipes';

export const rewindRequested = createAction('deck/rewindRequested');

/** Undoes the latest swipe if it was a pass. */
export const rewindPass = (): AppThunk => async (dispatch, getState) => {
  const entries = swipeOutbox.selectEntries(getState());
  const lastSwipe = entries.findLast(({ payload }) => payload.action !== 'rewind');
  if (entries.length === 0) {
    const card = await dispatch(deckApi.endpoints.rewind.initiate({ query: {} }, { track: false })).unwrap();
    dispatch(cardRestored(card));
  } else if (lastSwipe?.payload.action === 'pass' && !selectIsOnline(getState())) {
    const { card } = lastSwipe.payload;
    dispatch(entryRemoved(lastSwipe.id));
    // The server has the pass already if only its response was lost.
    dispatch(swipeOutbox.enqueue({ card, action: 'rewind' }));
    dispatch(cardRestored(card));
  } else {
    // The server has not seen the latest swipe, so it would undo an earlier one.
    throw new ApiError(UNREACHABLE);
  }
};
