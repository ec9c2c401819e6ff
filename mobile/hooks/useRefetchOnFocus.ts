import { useIsFocused } from '@react-navigation/native';
import { useRefetchOnForeground } from './useRefetchOnForeground';

/** Calls `refetch` when the screen gains focus, and when the app returns to the foreground on this screen. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useRefetchOnForeground(refetch, useIsFocused());
}
