import type { Card, SwipeAction } from '@second-take/contract';
import { useRef } from 'react';
import { View } from 'react-native';
import { LikeLimitSheet } from '@/components/discover/LikeLimitSheet';
import { Button } from '@/components/ui';
import { useSubmitSwipe } from '@/hooks/discover/useSubmitSwipe';

export function SwipeButtons({ card, onSwiped }: { card: Card; onSwiped: (action: SwipeAction) => void }) {
  const submitSwipe = useSubmitSwipe(card);
  const hasSwiped = useRef(false);

  // A second tap can arrive before the screen has closed.
  function swipeOnce(action: SwipeAction) {
    if (hasSwiped.current) return;
    hasSwiped.current = submitSwipe(action);
    if (hasSwiped.current) onSwiped(action);
  }

  return (
    <View className="flex-row gap-2.5 px-5 py-3">
      <Button
        variant="secondary"
        icon="close"
        label="Pass"
        onPress={() => swipeOnce('pass')}
        className="flex-1"
      />
      <Button
        icon="heart"
        iconTone="like"
        label="Like"
        onPress={() => swipeOnce('like')}
        className="flex-1"
      />
      <LikeLimitSheet />
    </View>
  );
}
