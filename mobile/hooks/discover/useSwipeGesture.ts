import type { SwipeAction } from '@second-take/contract';
import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeAction } from '@/utils/swipeGesture';

export const EXIT_DURATION_MS = 220;

const EXIT_WIDTH_MULTIPLE = 1.4;
const RETURN_SPRING = { duration: 350, dampingRatio: 0.7 };
const DRAG_MIN_DISTANCE = 10;

function createExitAnimation(action: SwipeAction, cardWidth: number) {
  'worklet';
  const direction = action === 'like' ? 1 : -1;
  return withTiming(direction * cardWidth * EXIT_WIDTH_MULTIPLE, {
    duration: EXIT_DURATION_MS,
    easing: Easing.linear,
  });
}

interface SwipeGestureOptions {
  cardWidth: number;
  isEnabled: boolean;
  canLike: boolean;
  /** Set once the card is swiped, by any control. The card returns when it is unset. */
  exitAction: SwipeAction | undefined;
  /** Returns false when the swipe is rejected. */
  onSwipe: (action: SwipeAction) => boolean;
}

/** The pan gesture of one card, and the offsets that it drives on the UI thread. */
export function useSwipeGesture({ cardWidth, isEnabled, canLike, exitAction, onSwipe }: SwipeGestureOptions) {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isExiting = useSharedValue(false);

  const resetPosition = useCallback(() => {
    'worklet';
    isExiting.set(false);
    offsetX.set(withSpring(0, RETURN_SPRING));
    offsetY.set(withSpring(0, RETURN_SPRING));
  }, [isExiting, offsetX, offsetY]);

  const gesture = useMemo(() => {
    const commitSwipe = (action: SwipeAction) => {
      if (!onSwipe(action)) resetPosition();
    };
    return Gesture.Pan()
      .enabled(isEnabled)
      .minDistance(DRAG_MIN_DISTANCE)
      .onUpdate(({ translationX, translationY }) => {
        offsetX.set(translationX);
        offsetY.set(translationY);
      })
      .onEnd((drag, isReleased) => {
        const action = isReleased ? getSwipeAction(drag, cardWidth) : null;
        if (action === 'pass' || (action === 'like' && canLike)) {
          isExiting.set(true);
          offsetX.set(createExitAnimation(action, cardWidth));
        } else {
          resetPosition();
        }
        if (action) scheduleOnRN(commitSwipe, action);
      });
  }, [cardWidth, isEnabled, canLike, onSwipe, offsetX, offsetY, isExiting, resetPosition]);

  useEffect(() => {
    if (!exitAction) return;
    if (!isExiting.get()) offsetX.set(createExitAnimation(exitAction, cardWidth));
    return resetPosition;
  }, [exitAction, cardWidth, offsetX, isExiting, resetPosition]);

  const isAtRest = () => Math.hypot(offsetX.get(), offsetY.get()) < DRAG_MIN_DISTANCE;

  return { gesture, offsetX, offsetY, isAtRest };
}
