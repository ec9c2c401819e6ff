import { LIMITS } from '@second-take/contract';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '@/components/ui';
import { useTheme } from '@/context/theme';
import type { RecorderState } from '@/hooks/profile/useRecorder';

const { min: MIN_SEC, max: MAX_SEC } = LIMITS.introSeconds;
const SIZE = 92;
const CENTER = SIZE / 2;
const RADIUS = 41;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 6, fill: 'none' };
const MIN_LENGTH_ANGLE = (360 * MIN_SEC) / MAX_SEC;

const LABELS: Record<RecorderState['status'], string> = {
  idle: 'Start recording',
  countdown: 'Cancel the countdown',
  recording: 'Stop recording',
  saving: 'Saving your take',
};

const rotateAroundCenter = (degrees: number) => `rotate(${degrees} ${CENTER} ${CENTER})`;

interface RecordButtonProps {
  state: RecorderState;
  disabled: boolean;
  onPress: () => void;
}

/** The ring fills at the maximum length. A dot marks the minimum length. */
export function RecordButton({ state, disabled, onPress }: RecordButtonProps) {
  const { colors } = useTheme();
  const elapsedSec = state.status === 'recording' ? Math.min(state.elapsedSec, MAX_SEC) : 0;
  return (
    <Touchable
      aria-label={LABELS[state.status]}
      disabled={disabled || state.status === 'saving'}
      onPress={onPress}
      className="self-center"
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.white} strokeOpacity={0.35} />
        <Circle
          {...RING}
          stroke={elapsedSec < MIN_SEC ? colors.like : colors.success}
          strokeDasharray={[(CIRCUMFERENCE * elapsedSec) / MAX_SEC, CIRCUMFERENCE]}
          transform={rotateAroundCenter(-90)}
        />
        <Circle
          cx={CENTER}
          cy={CENTER - RADIUS}
          r={3}
          fill={colors.white}
          transform={rotateAroundCenter(MIN_LENGTH_ANGLE)}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <View
          className={
            state.status === 'idle' ? 'h-16 w-16 rounded-full bg-like' : 'h-8 w-8 rounded-[9px] bg-like'
          }
        />
      </View>
    </Touchable>
  );
}
