import type { SwipeAction, Card } from '@second-take/contract';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSubmitSwipe } from '@/hooks/discover/useSubmitSwipe';
import { EXIT_DURATION_MS, useSwipeGesture } from '@/hooks/discover/useSwipeGesture';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PlaybackProgress } from '@/hooks/video/useIntroPlayer';
import { deckInvalidated } from '@/store/deck/slice';
import { selectCanLike } from '@/store/deck/swipes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getForwardBufferSec } from '@/utils/preloading';
import { CardActions } from './CardActions';
import { CardFace, type CardFaceProps } from './CardFace';
import { SwipeStamp } from './SwipeStamp';

const MAX_TILT_DEGREES = 12;
const NEXT_CARD_SCALE = 0.96;

interface SwipeCardProps extends Required<Pick<CardFaceProps, 'myInterestIds' | 'videoMode'>> {
  card: Card;
  cardWidth: number;
  exitAction?: SwipeAction;
  shouldPreloadPoster?: boolean;
  /** Called only by the top card, with the seconds that its intro has buffered ahead. */
  onForwardBuffer: (userId: string, forwardBufferSec: number) => void;
}

export const SwipeCard = memo(function SwipeCard({
  card,
  cardWidth,
  myInterestIds,
  videoMode,
  exitAction,
  shouldPreloadPoster,
  onForwardBuffer,
}: SwipeCardProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canLike = useAppSelector(selectCanLike);
  const onSwipe = useSubmitSwipe(card);
  const isTop = videoMode === 'play';
  const { gesture, offsetX, offsetY, isAtRest } = useSwipeGesture({
    cardWidth,
    isEnabled: isTop,
    canLike,
    exitAction,
    onSwipe,
  });

  const targetScale = isTop || exitAction ? 1 : NEXT_CARD_SCALE;
  const scale = useDerivedValue(() => withTiming(targetScale, { duration: EXIT_DURATION_MS }));
  const transformStyle = useAnimatedStyle(() => {
    const tilt = interpolate(
      offsetX.get(),
      [-cardWidth / 2, cardWidth / 2],
      [-MAX_TILT_DEGREES, MAX_TILT_DEGREES],
      'clamp',
    );
    return {
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { rotate: `${tilt}deg` },
        { scale: scale.get() },
      ],
    };
  });

  // A drag that starts on a control moves it with the finger, so its release must not count as a press.
  const canPress = () => isTop && isAtRest();

  // A failed intro leaves the whole connection free. It may have failed before this card became the top one.
  const [hasVideoFailed, setHasVideoFailed] = useState(false);
  useEffect(() => {
    if (isTop && hasVideoFailed) onForwardBuffer(card.userId, Infinity);
  }, [isTop, hasVideoFailed, card.userId, onForwardBuffer]);

  function handleProgress(progress: PlaybackProgress) {
    setHasVideoFailed(false);
    if (isTop) onForwardBuffer(card.userId, getForwardBufferSec(progress, card.video?.durationSec ?? 0));
  }

  function handleVideoError() {
    setHasVideoFailed(true);
    // The link may have expired, or the member may no longer be visible. A recheck resolves both.
    dispatch(deckInvalidated());
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, !isTop && styles.inert, transformStyle]}
      >
        <CardFace
          card={card}
          myInterestIds={myInterestIds}
          videoMode={videoMode}
          shouldPreloadPoster={shouldPreloadPoster}
          actions={<CardActions isFocusable={isTop} canPress={canPress} onSwipe={onSwipe} />}
          canPress={canPress}
          onOpenProfile={() => navigation.navigate('ProfileDetail', { userId: card.userId, from: 'deck' })}
          onProgress={handleProgress}
          onVideoError={handleVideoError}
        />
        <SwipeStamp action="like" offsetX={offsetX} cardWidth={cardWidth} />
        <SwipeStamp action="pass" offsetX={offsetX} cardWidth={cardWidth} />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
