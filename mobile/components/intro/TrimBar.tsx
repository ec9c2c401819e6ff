import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { TrimmableClip } from '@/utils/localMedia';
import { moveTrimPart, type TrimPart, type TrimRange } from '@/utils/trimRange';
import { FilmStrip } from './FilmStrip';

const HANDLE_WIDTH = 14;
const TOUCH_TARGET_WIDTH = 44;
const TOUCH_MARGIN = (TOUCH_TARGET_WIDTH - HANDLE_WIDTH) / 2;

interface TrimBarProps {
  clip: TrimmableClip;
  range: TrimRange;
  /** Null hides the playhead. */
  playheadSec: number | null;
  onChange: (range: TrimRange, part: TrimPart) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

const grip = <View className="h-5 w-0.5 rounded-full bg-on-primary" />;

/** The film strip, with a handle at each end of `range`. Dragging between the handles moves both. */
export function TrimBar({ clip, range, playheadSec, onChange, onDraggingChange }: TrimBarProps) {
  const [{ width: stripWidth }, onLayout] = useLayoutSize();
  const [rangeAtDragStart, setRangeAtDragStart] = useState<TrimRange | null>(null);
  const pointsPerSec = stripWidth / clip.durationSec;
  const startX = range.startSec * pointsPerSec;
  const endX = range.endSec * pointsPerSec;

  function renderDragArea(part: TrimPart, position: ViewStyle, content?: ReactNode) {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .onStart(() => {
        setRangeAtDragStart(range);
        onDraggingChange(true);
      })
      .onUpdate(({ translationX }) => {
        const deltaSec = translationX / pointsPerSec;
        onChange(moveTrimPart(rangeAtDragStart ?? range, part, deltaSec, clip.durationSec), part);
      })
      .onEnd(() => {
        setRangeAtDragStart(null);
        onDraggingChange(false);
      });
    return (
      <GestureDetector gesture={pan}>
        <View
          testID={`trim-${part}`}
          collapsable={false}
          className="absolute inset-y-0 items-center justify-center"
          style={position}
        >
          {content}
        </View>
      </GestureDetector>
    );
  }

  // The outer view includes the handles' touch targets, because Android ignores touches outside a parent.
  const stripOffset = HANDLE_WIDTH + TOUCH_MARGIN;
  return (
    <View aria-hidden className="h-[60px]" style={{ marginHorizontal: -TOUCH_MARGIN }}>
      <View onLayout={onLayout} className="flex-1" style={{ marginHorizontal: stripOffset }}>
        <View className="flex-1 overflow-hidden rounded-[4px]">
          <FilmStrip clip={clip} />
          <View className="absolute inset-y-0 left-0 bg-page/70" style={{ width: startX }} />
          <View className="absolute inset-y-0 right-0 bg-page/70" style={{ left: endX }} />
        </View>
        <View className="absolute inset-y-0 flex-row" style={{ left: startX - HANDLE_WIDTH }}>
          <View className="rounded-l-[12px] bg-primary" style={{ width: HANDLE_WIDTH }} />
          <View className="border-y-[3px] border-primary" style={{ width: endX - startX }} />
          <View className="rounded-r-[12px] bg-primary" style={{ width: HANDLE_WIDTH }} />
        </View>
        {playheadSec !== null && (
          <View
            className="absolute inset-y-0 w-[3px] rounded-full bg-like"
            style={{ left: Math.min(playheadSec * pointsPerSec, endX) - 1.5 }}
          />
        )}
      </View>
      {renderDragArea('range', { left: stripOffset + startX, width: endX - startX })}
      {renderDragArea('start', { left: startX, width: TOUCH_TARGET_WIDTH }, grip)}
      {renderDragArea('end', { left: HANDLE_WIDTH + endX, width: TOUCH_TARGET_WIDTH }, grip)}
    </View>
  );
}
