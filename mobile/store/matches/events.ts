import { createAction } from '@reduxjs/toolkit';

/** Dispatched after an unmatch, a block, a `match.ended` event or a 404 for the match. */
export const matchEnded = createAction<{ matchId: string }>('matchEnded');
