import { selectDraftsByMatchId } from '@/store/chat/drafts';
import { messageOutbox } from '@/store/chat/outbox';
import { selectConversations } from '@/store/chat/slice';
import type { AppThunk } from '@/store/types';
import { matchesApi } from './api';
import { selectAreAllMatchesListed, selectListedMatch } from './selectors';

/**
 * Requests each match that has chat data on this device but is not listed. Its `match.ended` event may
 * have been missed, in which case the 404 dispatches `matchEnded`.
 */
export const recheckUnlistedMatches = (): AppThunk<void> => (dispatch, getState) => {
  const state = getState();
  if (!selectAreAllMatchesListed(state)) return;

  const storedMatchIds = new Set([
    ...selectConversations(state).map(({ matchId }) => matchId),
    ...messageOutbox.selectEntries(state).map(({ payload }) => payload.matchId),
    ...Object.keys(selectDraftsByMatchId(state)),
  ]);
  for (const id of storedMatchIds) {
    if (selectListedMatch(state, id)) continue;
    void dispatch(
      matchesApi.endpoints.getMatch.initiate({ params: { id } }, { subscribe: false, forceRefetch: true }),
    );
  }
};
