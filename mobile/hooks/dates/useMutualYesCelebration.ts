import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { celebrationShown, selectNextCelebration } from '@/store/dates/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

// On any other screen, the member may be recording, paying or filling in a form.
const INTERRUPTIBLE_ROUTES = new Set(['Discover', 'Views', 'Chats', 'Me', 'Chat', 'PastMatches']);

/** Opens each pending celebration once, when the app is in the foreground on an interruptible screen. */
export function useMutualYesCelebration(): void {
  const dispatch = useAppDispatch();
  const container = use(NavigationContainerRefContext);
  const celebration = useAppSelector(selectNextCelebration);
  const isActive = useAppIsActive();

  useEffect(() => {
    if (!container || !celebration || !isActive) return;
    const openCelebration = () => {
      const route = container.getCurrentRoute();
      if (!route || !INTERRUPTIBLE_ROUTES.has(route.name)) return;
      container.dispatch(StackActions.push('MutualYes', celebration));
      dispatch(celebrationShown(celebration));
    };
    openCelebration();
    return container.addListener('state', openCelebration);
  }, [container, celebration, isActive, dispatch]);
}
