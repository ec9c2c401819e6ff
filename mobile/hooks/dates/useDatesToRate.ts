import type { DateEvent } from '@second-take/contract';
import { useNow } from '@/hooks/useNow';
import { ALL_MATCHES, useListDatesQuery } from '@/store/dates/api';
import { getDateStatus } from '@/utils/dates';

export function useDatesToRate(): DateEvent[] {
  const { data } = useListDatesQuery(ALL_MATCHES);
  const now = useNow();
  return data?.items.filter((date) => getDateStatus(date, now) === 'unrated') ?? [];
}
