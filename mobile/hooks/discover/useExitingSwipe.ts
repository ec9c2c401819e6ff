import { useEffect, useState } from 'react';
import { selectLastSwipe, type Swipe } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { EXIT_DURATION_MS } from './useSwipeGesture';

/** The latest swipe, for as long as its card is leaving the screen. */
export function useExitingSwipe(): Swipe | null {
  const lastSwipe = useAppSelector(selectLastSwipe);
  const [completedSwipe, setCompletedSwipe] = useState(lastSwipe);
  useEffect(() => {
    const timer = setTimeout(() => setCompletedSwipe(lastSwipe), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastSwipe]);
  return lastSwipe === completedSwipe ? null : lastSwipe;
}
