import type { DateEvent } from '@second-take/contract';
import { useMemo } from 'react';
import { ALL_MATCHES, datesApi, useListDatesQuery } from '@/store/dates/api';

/** The dates of `matchId`, latest first. While loading or offline, they come from the list of all matches. */
export function useMatchDates(matchId: string): DateEvent[] {
  const { currentData: matchDates } = useListDatesQuery({ query: { matchId } });
  const { data: allDates } = datesApi.endpoints.listDates.useQueryState(ALL_MATCHES);
  return useMemo(
    () => matchDates?.items ?? allDates?.items.filter((date) => date.matchId === matchId) ?? [],
    [matchDates, allDates, matchId],
  );
}
