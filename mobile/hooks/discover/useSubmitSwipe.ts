import type { Card, SwipeAction } from '@second-take/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { submitSwipe } from '@/store/deck/swipes';
import { useAppDispatch } from '@/store/hooks';

/** Returns the function that likes or passes `card`. It returns false for a like over the limit. */
export function useSubmitSwipe(card: Card) {
  const dispatch = useAppDispatch();
  return useCallback(
    (action: SwipeAction) => {
      const isAccepted = dispatch(submitSwipe({ card, action }));
      if (isAccepted) void impactAsync(ImpactFeedbackStyle.Light);
      return isAccepted;
    },
    [card, dispatch],
  );
}
