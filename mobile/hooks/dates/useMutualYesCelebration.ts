import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { celebrationShown, selectNextCelebration } from '@/store/dates/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

// On any other screen, the member may be recording, paying or filling in a form.
const INTERRUPTIBLE_ROUTES = new Set(['Discover', 'Views', 'Chats', 'Me', 'Chat', 'PastMatches']);

/** Opens each pending celebration once, as soon as the current screen can be interrupted. */
export function useMutualYesCelebration(): void {
  const dispatch = useAppDispatch();
  const container = use(NavigationContainerRefContext);
  const celebration = useAppSelector(selectNextCelebration);

  useEffect(() => {
    if (!container || !celebration) return;
    const openCelebration = () => {
      const route = container.getCurrentRoute();
      if (!route || !INTERRUPTIBLE_ROUTES.has(route.name)) return;
      container.dispatch(StackActions.push('MutualYes', celebration));
      dispatch(celebrationShown(celebration));
    };
    openCelebration();
    return container.addListener('state', openCelebration);
  }, [container, celebration, dispatch]);
}
