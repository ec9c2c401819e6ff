import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { selectIsOnline } from '@/store/connection/slice';
import { confirmCelebration } from '@/store/dates/celebration';
import { celebrationRemoved, selectNextCelebration } from '@/store/dates/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

// On any other screen, the member may be recording, paying or filling in a form.
const INTERRUPTIBLE_ROUTES = new Set(['Discover', 'Views', 'Chats', 'Me', 'Chat', 'PastMatches']);

/** Opens each pending celebration once, when the app is in the foreground on an interruptible screen. */
export function useMutualYesCelebration(): void {
  const dispatch = useAppDispatch();
  const container = use(NavigationContainerRefContext);
  const celebration = useAppSelector(selectNextCelebration);
  const isActive = useAppIsActive();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!container || !celebration || !isActive || !isOnline) return;
    let isCancelled = false;
    const canInterrupt = () =>
      !isCancelled && INTERRUPTIBLE_ROUTES.has(container.getCurrentRoute()?.name ?? '');
    const openCelebration = async () => {
      if (!canInterrupt()) return;
      const isConfirmed = await dispatch(confirmCelebration(celebration));
      // The route may have changed during the request.
      if (!isConfirmed || !canInterrupt()) return;
      const { dateId, matchId } = celebration;
      container.dispatch(StackActions.push('MutualYes', { dateId, matchId }));
      dispatch(celebrationRemoved(celebration));
    };
    void openCelebration();
    const unsubscribe = container.addListener('state', () => void openCelebration());
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [container, celebration, isActive, isOnline, dispatch]);
}
