import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { Icon, Photo, Text } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { PhotoSummary } from '@/utils/cards';

const STRIPE_OFFSETS = [6, 26, 46, 66, 86];
const ARM_DEGREES = { resting: -9, raised: -20, closed: 0 };

function StripedBar({ slant }: { slant: number }) {
  const { colors } = useTheme();
  return (
    <View className="aspect-[11/1] w-full overflow-hidden rounded-lg bg-white">
      <Svg width="100%" height="100%" viewBox="0 0 100 10" preserveAspectRatio="none">
        {STRIPE_OFFSETS.map((x) => (
          <Polygon
            key={x}
            fill={colors.like}
            points={`${x + slant},0 ${x + slant + 10},0 ${x - slant + 10},10 ${x - slant},10`}
          />
        ))}
      </Svg>
    </View>
  );
}

function ClapperArm() {
  const reducedMotion = useReducedMotion();
  const degrees = useSharedValue(ARM_DEGREES.resting);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    if (reducedMotion) return;
    degrees.set(
      withSequence(
        withTiming(ARM_DEGREES.raised, { duration: 450 }),
        withTiming(ARM_DEGREES.closed, { duration: 110, easing: Easing.in(Easing.quad) }),
        withDelay(350, withSpring(ARM_DEGREES.resting)),
      ),
    );
  }, [degrees, reducedMotion]);

  return (
    <Animated.View style={[{ transformOrigin: 'left bottom' }, rotation]}>
      <StripedBar slant={-2.5} />
    </Animated.View>
  );
}

function Portrait({ photo }: { photo?: PhotoSummary }) {
  return (
    <Photo
      uri={photo?.url}
      thumbhash={photo?.thumbhash}
      focus={photo?.focus}
      className="aspect-[4/5] flex-1 items-center justify-center rounded-[14px]"
    >
      {!photo && <Icon name="person" size={40} tone="muted" />}
    </Photo>
  );
}

interface ClapperboardProps {
  myPhoto?: PhotoSummary;
  theirPhoto?: PhotoSummary;
}

/** A film slate for "take 2" with both members' photos. It claps once, unless motion is reduced. */
export function Clapperboard({ myPhoto, theirPhoto }: ClapperboardProps) {
  const isCompact = useIsCompactHeight();
  const width = isCompact ? 176 : 310;
  return (
    <View
      aria-hidden
      className="gap-0.5 self-center pb-2"
      style={{ width, paddingTop: width / 7, transform: [{ rotate: '-3deg' }] }}
    >
      <ClapperArm />
      <StripedBar slant={2.5} />
      <View className="rounded-b-group rounded-t-lg bg-white p-2">
        <View className="flex-row gap-2">
          <Portrait photo={myPhoto} />
          <Portrait photo={theirPhoto} />
        </View>
        <View className="flex-row items-center justify-center px-2 pt-2">
          {!isCompact && (
            <Text variant="label" tone="on-primary" allowFontScaling={false} className="flex-1">
              Scene: you two
            </Text>
          )}
          <View className="flex-row items-center gap-1.5">
            <Icon name="heart" size={18} tone="like" />
            <Text variant="heading" weight="display" tone="on-primary" allowFontScaling={false}>
              Take 2
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}
