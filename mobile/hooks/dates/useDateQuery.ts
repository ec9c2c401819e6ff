import { useListDatesQuery } from '@/store/dates/api';
import type { Failure } from '@/utils/failure';
import { useMatchDates } from './useMatchDates';

const DATE_NOT_FOUND: Failure = { code: 'not_found', message: 'This date isn’t available any more.' };

/** One date, as a query for `QueryState`. The API has no route for a single date. */
export function useDateQuery({ dateId, matchId }: { dateId: string; matchId: string }) {
  const { error, isSuccess, isFetching, refetch } = useListDatesQuery({ query: { matchId } });
  const date = useMatchDates(matchId).find(({ id }) => id === dateId);
  const isMissing = date === undefined && isSuccess && !isFetching;
  return { currentData: date, error: isMissing ? DATE_NOT_FOUND : error, isFetching, refetch };
}
