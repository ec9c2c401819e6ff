import type { SwipeAction } from '@second-take/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { ThemeScope } from '@/context/theme';
import { joinClasses } from '@/utils/joinClasses';
import { COMMIT_WIDTH_FRACTION } from '@/utils/swipeGesture';

const STAMPS = {
  like: { label: 'LIKE', tone: 'success', borderClass: 'border-success', direction: 1 },
  pass: { label: 'PASS', tone: 'white', borderClass: 'border-white', direction: -1 },
} as const;

interface SwipeStampProps {
  action: SwipeAction;
  offsetX: SharedValue<number>;
  cardWidth: number;
}

/** Fades in with the drag, and is opaque at the commit threshold. */
export const SwipeStamp = memo(function SwipeStamp({ action, offsetX, cardWidth }: SwipeStampProps) {
  const { label, tone, borderClass, direction } = STAMPS[action];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() * direction, [0, cardWidth * COMMIT_WIDTH_FRACTION], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[action], opacityStyle]}>
      <ThemeScope
        scheme="dark"
        className={joinClasses('rounded-[16px] border-4 bg-black/70 px-4 py-1.5', borderClass)}
      >
        <Text variant="step" tone={tone} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </ThemeScope>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  stamp: { position: 'absolute', top: 76, pointerEvents: 'none' },
  like: { left: 26, transform: [{ rotate: '-18deg' }] },
  pass: { right: 26, transform: [{ rotate: '18deg' }] },
  label: { letterSpacing: 3 },
});
