import { createAction } from '@reduxjs/toolkit';
import { selectIsOnline } from '@/store/connection/slice';
import { entryRemoved } from '@/store/outbox/slice';
import type { AppThunk } from '@/store/types';
import { ApiError, UNREACHABLE } from '@/utils/failure';
import { deckApi } from './api';
import { cardRestored } from './slice';
import { swipeOutbox } from './swipes';

export const rewindRequested = createAction('deck/rewindRequested');

/** Undoes the latest swipe if it was a pass. A pass that is queued offline is undone locally. */
export const rewindPass = (): AppThunk => async (dispatch, getState) => {
  const lastQueued = swipeOutbox.selectEntries(getState()).at(-1);
  if (!lastQueued) {
    const card = await dispatch(deckApi.endpoints.rewind.initiate(undefined, { track: false })).unwrap();
    dispatch(cardRestored(card));
  } else if (lastQueued.payload.action === 'pass' && !selectIsOnline(getState())) {
    dispatch(entryRemoved(lastQueued.id));
    dispatch(cardRestored(lastQueued.payload.card));
  } else {
    // The server has not seen the latest swipe, so it would undo an earlier one.
    throw new ApiError(UNREACHABLE);
  }
};
