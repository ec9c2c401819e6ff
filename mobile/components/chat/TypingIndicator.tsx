import type { Match } from '@second-take/contract';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { selectIsTyping } from '@/store/chat/slice';
import { useAppSelector } from '@/store/hooks';

const DOT_DELAYS_MS = [0, 160, 320];

function TypingDot({ delayMs }: { delayMs: number }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      isMotionReduced ? 1 : withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)),
    );
  }, [opacity, delayMs, isMotionReduced]);

  return (
    <Animated.View style={animatedStyle}>
      <View className="h-[6px] w-[6px] rounded-full bg-muted" />
    </Animated.View>
  );
}

export function TypingIndicator({ match }: { match: Match }) {
  const isTyping = useAppSelector((state) => selectIsTyping(state, match.conversationId));
  if (!isTyping) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={`${match.profile.displayName} is typing`}
      className="mt-1.5 h-[39px] flex-row items-center gap-[5px] self-start rounded-[20px] bg-field px-4"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
