import type { Match } from '@second-take/contract';
import { useAppSelector } from '@/store/hooks';
import { CONVERSATIONS_FILTER, NEW_MATCHES_FILTER, useListMatchesInfiniteQuery } from '@/store/matches/api';
import { selectMatchesWithMessages, selectNewMatches } from '@/store/matches/selectors';

export type MatchList = ReturnType<typeof useMatchList>;

function useMatchList(filter: typeof CONVERSATIONS_FILTER | typeof NEW_MATCHES_FILTER, matches: Match[]) {
  const query = useListMatchesInfiniteQuery(filter);
  const { data, error, isFetching, hasNextPage, refetch } = query;

  function loadNextPage() {
    if (hasNextPage) void query.fetchNextPage();
  }

  return { matches, isLoaded: data !== undefined, error, isFetching, hasNextPage, loadNextPage, refetch };
}

/** Both lists of the Chats tab, as one query for `QueryState`. */
export function useMatchLists() {
  const newMatches = useMatchList(NEW_MATCHES_FILTER, useAppSelector(selectNewMatches));
  const conversations = useMatchList(CONVERSATIONS_FILTER, useAppSelector(selectMatchesWithMessages));
  return {
    currentData: newMatches.isLoaded && conversations.isLoaded ? { newMatches, conversations } : undefined,
    error: conversations.error ?? newMatches.error,
    isFetching: newMatches.isFetching || conversations.isFetching,
    refetch: () => Promise.all([newMatches.refetch(), conversations.refetch()]),
  };
}
