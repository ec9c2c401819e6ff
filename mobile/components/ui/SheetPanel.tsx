import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

const INITIAL_OFFSET = 160;
const DISMISS_THRESHOLD = { distance: 80, velocity: 800 };
const ENTER_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps {
  onClose: () => void;
  children: ReactNode;
}

/** Backdrop and panel of a bottom sheet. A screen with `SHEET_OPTIONS` uses it without `Sheet`. */
export function SheetPanel({ onClose, children }: SheetPanelProps) {
  const { bottom } = useSafeAreaInsets();
  const offsetY = useSharedValue(INITIAL_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offsetY.set(withTiming(0, ENTER_TIMING));
  }, [offsetY]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_THRESHOLD.distance || velocityY > DISMISS_THRESHOLD.velocity)
        scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <GestureHandlerRootView style={styles.window}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        className="absolute inset-0 bg-black/60 web:outline-none"
      />
      <Animated.View style={[styles.panel, position]} onAccessibilityEscape={onClose}>
        <View className="shrink rounded-t-card border border-b-0 border-line bg-page">
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="h-8 items-center pt-2.5">
              <View className="h-1 w-10 rounded-full bg-outline" />
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false}>
            <View className="gap-4 px-4" style={{ paddingBottom: bottom + 16 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, maxHeight: '90%' },
});
