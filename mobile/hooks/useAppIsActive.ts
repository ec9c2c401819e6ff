import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False only in the background. The iOS `inactive` state, as under a permission prompt, counts as active. */
export const useAppIsActive = (): boolean =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
