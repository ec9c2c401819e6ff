import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { matchEnded } from '@/store/matches/events';
import type { PersistOptions } from '@/store/persistence';

type TextByMatchId = Record<string, string>;

const initialState: { textByMatchId: TextByMatchId } = { textByMatchId: {} };

const omitMatch = (textByMatchId: TextByMatchId, matchId: string) =>
  Object.fromEntries(Object.entries(textByMatchId).filter(([id]) => id !== matchId));

export const draftsPersistOptions: PersistOptions = { version: 1 };

/** Separate from the chat slice, so that a keystroke does not rewrite the persisted history. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(drafts, { payload: { matchId, text } }: PayloadAction<{ matchId: string; text: string }>) {
      if (text === '') drafts.textByMatchId = omitMatch(drafts.textByMatchId, matchId);
      else drafts.textByMatchId[matchId] = text;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(matchEnded, (drafts, { payload: { matchId } }) => {
      drafts.textByMatchId = omitMatch(drafts.textByMatchId, matchId);
    }),
  selectors: {
    selectDraft: ({ textByMatchId }, matchId: string) => textByMatchId[matchId] ?? '',
    selectDraftsByMatchId: ({ textByMatchId }) => textByMatchId,
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft, selectDraftsByMatchId } = draftsSlice.selectors;
