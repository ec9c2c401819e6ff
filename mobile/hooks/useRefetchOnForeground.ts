import { useEffect } from 'react';
import { useAppIsActive } from './useAppIsActive';

/** Calls `refetch` when `isEnabled` becomes true, and on each return to the foreground while it is. */
export function useRefetchOnForeground(refetch: () => unknown, isEnabled = true): void {
  const isAppActive = useAppIsActive();
  useEffect(() => {
    if (isEnabled && isAppActive) refetch();
  }, [isEnabled, isAppActive, refetch]);
}
