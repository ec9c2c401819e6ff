import { createSelector } from '@reduxjs/toolkit';
import type { Match } from '@second-take/contract';
import type { RootState } from '@/store/types';
import { CONVERSATIONS_FILTER, matchesApi, NEW_MATCHES_FILTER } from './api';

const selectNewMatchesQuery = matchesApi.endpoints.listMatches.select(NEW_MATCHES_FILTER);
const selectConversationsQuery = matchesApi.endpoints.listMatches.select(CONVERSATIONS_FILTER);

const flattenPages = (data: { pages: { items: Match[] }[] } | undefined) =>
  data?.pages.flatMap(({ items }) => items) ?? [];

export const selectNewMatches = createSelector(
  (state: RootState) => selectNewMatchesQuery(state).data,
  flattenPages,
);

export const selectMatchesWithMessages = createSelector(
  (state: RootState) => selectConversationsQuery(state).data,
  flattenPages,
);

/** Every match on the pages that are loaded. */
export const selectListedMatches = createSelector(
  selectMatchesWithMessages,
  selectNewMatches,
  (matchesWithMessages, newMatches) => [...matchesWithMessages, ...newMatches],
);

export const selectListedMatch = (state: RootState, matchId: string): Match | undefined =>
  selectListedMatches(state).find(({ id }) => id === matchId);

export const selectUnreadTotal = (state: RootState): number =>
  selectConversationsQuery(state).data?.pages[0]?.unreadTotal ?? 0;

export const selectIsFetchingMatches = (state: RootState): boolean =>
  selectConversationsQuery(state).isLoading || selectNewMatchesQuery(state).isLoading;

/** Whether both lists are loaded up to their last page. */
export const selectAreAllMatchesListed = (state: RootState): boolean =>
  [selectConversationsQuery(state), selectNewMatchesQuery(state)].every(
    ({ isSuccess, hasNextPage }) => isSuccess && !hasNextPage,
  );
