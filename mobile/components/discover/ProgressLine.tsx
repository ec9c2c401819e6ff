import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** `progress` is from 0 to 1. As a shared value, it updates the line without a render. */
export function ProgressLine({ progress }: { progress: SharedValue<number> }) {
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View className="pointer-events-none absolute inset-x-[18px] top-3.5 overflow-hidden rounded-full bg-white/30">
      <Animated.View style={[{ transformOrigin: 'left' }, fillStyle]}>
        <View className="h-[3px] bg-white" />
      </Animated.View>
    </View>
  );
}
