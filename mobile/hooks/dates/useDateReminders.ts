import { useRefetchOnForeground } from '@/hooks/useRefetchOnForeground';
import { ALL_MATCHES, useListDatesQuery } from '@/store/dates/api';

/** Refetches the member's dates when the app enters the foreground. Each response reschedules the reminders. */
export function useDateReminders(): void {
  const { refetch } = useListDatesQuery(ALL_MATCHES);
  useRefetchOnForeground(refetch);
}
