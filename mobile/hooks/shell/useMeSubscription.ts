import { useRefetchOnForeground } from '@/hooks/useRefetchOnForeground';
import { useGetMeQuery } from '@/store/me/api';

/** Subscribes to `GET /me`, and refetches it when the app enters the foreground. */
export function useMeSubscription(): void {
  const { refetch } = useGetMeQuery();
  useRefetchOnForeground(refetch);
}
