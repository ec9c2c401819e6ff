import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Slot } from '@/utils/photoGrid';

// A drag starts after a long press, so that a swipe still scrolls the screen.
export const DRAG_DELAY_MS = 300;
const TIMING = { duration: 200 };

interface DraggableTileProps {
  slot: Slot;
  isEnabled: boolean;
  /** Receives the pointer's position in the grid. */
  onDragMove: (x: number, y: number) => void;
  onDrop: () => void;
  children: ReactNode;
}

/** Animates to `slot`. During a drag it takes the size of `slot` but follows the pointer. */
export function DraggableTile({ slot, isEnabled, onDragMove, onDrop, children }: DraggableTileProps) {
  const { left, top, width, height } = slot;
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  // The grabbed point as a fraction of the tile's size, so that it stays under the pointer during a resize.
  const anchor = useSharedValue({ x: 0, y: 0 });
  const pointer = useSharedValue<{ x: number; y: number } | null>(null);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ x, y }) => {
      dragOrigin.set({ x: left + x, y: top + y });
      anchor.set({ x: x / width, y: y / height });
      scheduleOnRN(onDragMove, left + x, top + y);
    })
    .onUpdate(({ translationX, translationY }) => {
      const x = dragOrigin.get().x + translationX;
      const y = dragOrigin.get().y + translationY;
      pointer.set({ x, y });
      scheduleOnRN(onDragMove, x, y);
    })
    .onEnd(() => {
      pointer.set(null);
      scheduleOnRN(onDrop);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const position = pointer.get();
    return {
      left: position ? position.x - width * anchor.get().x : withTiming(left, TIMING),
      top: position ? position.y - height * anchor.get().y : withTiming(top, TIMING),
      width: position ? width : withTiming(width, TIMING),
      height: position ? height : withTiming(height, TIMING),
      zIndex: position ? 1 : 0,
    };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
