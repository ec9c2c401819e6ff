import { useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { ALL_MATCHES, useListDatesQuery } from '@/store/dates/api';

/** Refetches the member's dates when the app enters the foreground. Each response reschedules the reminders. */
export function useDateReminders(): void {
  const { refetch } = useListDatesQuery(ALL_MATCHES);
  const isActive = useAppIsActive();
  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, refetch]);
}
