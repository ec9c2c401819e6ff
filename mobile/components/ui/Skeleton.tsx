import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { joinClasses } from '@/utils/joinClasses';
import { Group } from './Group';

/** Animates the skeletons in `children`, and exposes them as one progress bar. */
export function Loading({ children }: { children: ReactNode }) {
  const reducedMotion = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(reducedMotion ? 1 : withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ flexGrow: 1, gap: 20 }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

/** A loading placeholder. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={joinClasses('bg-line', className)} />;
}

export function SkeletonRows({ count }: { count: number }) {
  return (
    <Group>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <Skeleton className="h-12 w-12 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-1/3 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
          </View>
        </View>
      ))}
    </Group>
  );
}
