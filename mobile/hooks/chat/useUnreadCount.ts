import { useAppSelector } from '@/store/hooks';
import { CONVERSATIONS_FILTER, matchesApi, NEW_MATCHES_FILTER } from '@/store/matches/api';
import { selectUnreadTotal } from '@/store/matches/selectors';

const { useInfiniteQuerySubscription } = matchesApi.endpoints.listMatches;

/** The number on the Chats tab. Subscribes to both match lists, so they are cached before the tab is opened. */
export function useUnreadCount(): number {
  useInfiniteQuerySubscription(CONVERSATIONS_FILTER);
  useInfiniteQuerySubscription(NEW_MATCHES_FILTER);
  return useAppSelector(selectUnreadTotal);
}
