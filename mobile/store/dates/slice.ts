import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isServerEvent } from '@/store/events';
import type { PersistOptions } from '@/store/persistence';

interface MutualYes {
  dateId: string;
  matchId: string;
}

export interface Celebration extends MutualYes {
  receivedAtMs: number;
}

interface DatesState {
  pendingCelebrations: Celebration[];
  /** Deduplicates a mutual yes, which arrives as a response, a socket event and a notice. */
  receivedDateIds: string[];
}

const initialState: DatesState = { pendingCelebrations: [], receivedDateIds: [] };

export const datesPersistOptions: PersistOptions = { version: 1 };

export const datesSlice = createSlice({
  name: 'dates',
  initialState,
  reducers: {
    mutualYesReceived: {
      prepare: ({ dateId, matchId }: MutualYes) => ({
        payload: { dateId, matchId, receivedAtMs: Date.now() },
      }),
      reducer(state, { payload: celebration }: PayloadAction<Celebration>) {
        if (state.receivedDateIds.includes(celebration.dateId)) return;
        state.receivedDateIds.push(celebration.dateId);
        state.pendingCelebrations.push(celebration);
      },
    },
    celebrationRemoved(state, { payload }: PayloadAction<MutualYes>) {
      state.pendingCelebrations = state.pendingCelebrations.filter(({ dateId }) => dateId !== payload.dateId);
    },
  },
  extraReducers: (builder) =>
    // The cause may be a block, after which nothing is celebrated.
    builder.addMatcher(isServerEvent('match.ended'), (state, { payload }) => {
      state.pendingCelebrations = state.pendingCelebrations.filter(
        ({ matchId }) => matchId !== payload.matchId,
      );
    }),
  selectors: { selectNextCelebration: ({ pendingCelebrations }) => pendingCelebrations[0] },
});

export const { mutualYesReceived, celebrationRemoved } = datesSlice.actions;
export const { selectNextCelebration } = datesSlice.selectors;
