import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppIsActive } from './useAppIsActive';

/** Calls `refetch` when the screen gains focus, and when the app returns to the foreground on this screen. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const isActive = useAppIsActive();
  useEffect(() => {
    if (isFocused && isActive) refetch();
  }, [isFocused, isActive, refetch]);
}
