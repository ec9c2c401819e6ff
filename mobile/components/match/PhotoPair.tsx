import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, Photo } from '@/components/ui';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { PhotoSummary } from '@/utils/cards';

const PHOTO_ASPECT_RATIO = 0.7;
const ENTER_SPRING = { duration: 700, dampingRatio: 0.6 };

interface TiltedPhotoProps {
  photo?: PhotoSummary;
  width: number;
  /** -1 tilts the photo to the left, 1 to the right. */
  direction: -1 | 1;
  progress: SharedValue<number>;
}

function TiltedPhoto({ photo, width, direction, progress }: TiltedPhotoProps) {
  const transformStyle = useAnimatedStyle(() => {
    const spread = direction * progress.get();
    return {
      transform: [
        { translateX: spread * width * 0.43 },
        { translateY: spread * width * 0.07 },
        { rotate: `${spread * 7}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, transformStyle]}>
      <Photo
        uri={photo?.url}
        thumbhash={photo?.thumbhash}
        focus={photo?.focus}
        className="rounded-group"
        style={{ width, height: width / PHOTO_ASPECT_RATIO }}
      />
    </Animated.View>
  );
}

/** Two photos that fan out around a heart. */
export function PhotoPair({ myPhoto, theirPhoto }: { myPhoto?: PhotoSummary; theirPhoto?: PhotoSummary }) {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(Math.min(width, MAX_CONTENT_WIDTH) * 0.44, height * 0.2);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(isMotionReduced ? 1 : withSpring(1, ENTER_SPRING));
  }, [progress, isMotionReduced]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ height: photoWidth * 1.75 }}>
      <TiltedPhoto photo={myPhoto} width={photoWidth} direction={-1} progress={progress} />
      <TiltedPhoto photo={theirPhoto} width={photoWidth} direction={1} progress={progress} />
      <Animated.View style={[{ position: 'absolute', bottom: 0 }, heartStyle]}>
        <View className="h-14 w-14 items-center justify-center rounded-full bg-like">
          <Icon name="heart" size={28} tone="white" />
        </View>
      </Animated.View>
    </View>
  );
}
