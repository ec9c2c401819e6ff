import { useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { useGetMeQuery } from '@/store/me/api';

/** Subscribes to `GET /me`, and refetches it when the app enters the foreground. */
export function useMeSubscription(): void {
  const { refetch } = useGetMeQuery();
  const active = useAppIsActive();
  useEffect(() => {
    if (active) void refetch();
  }, [active, refetch]);
}
