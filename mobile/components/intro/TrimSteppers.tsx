import { View } from 'react-native';
import { Icon, IconButton, Text } from '@/components/ui';
import { formatDuration } from '@/utils/time';
import { getRangeLength, moveTrimPart, type TrimPart, type TrimRange } from '@/utils/trimRange';

const STEP_SEC = 1;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums' as const] };

interface TrimSteppersProps {
  range: TrimRange;
  durationSec: number;
  onChange: (range: TrimRange, part: TrimPart) => void;
}

function Stepper({ part, range, durationSec, onChange }: TrimSteppersProps & { part: 'start' | 'end' }) {
  const field = `${part}Sec` as const;
  const name = part === 'start' ? 'Start' : 'End';
  const earlierRange = moveTrimPart(range, part, -STEP_SEC, durationSec);
  const laterRange = moveTrimPart(range, part, STEP_SEC, durationSec);
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={`${name} earlier`}
        disabled={earlierRange[field] === range[field]}
        onPress={() => onChange(earlierRange, part)}
      />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={TABULAR_FIGURES}>
        {formatDuration(range[field])}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={`${name} later`}
        disabled={laterRange[field] === range[field]}
        onPress={() => onChange(laterRange, part)}
      />
    </View>
  );
}

/** The kept length, and buttons that do what the handles do. */
export function TrimSteppers(props: TrimSteppersProps) {
  return (
    <View className="-mx-4 flex-row items-center justify-between">
      <Stepper part="start" {...props} />
      <View role="status" className="flex-row items-center gap-1">
        <Icon name="checkmark-circle" size={16} tone="success" />
        <Text weight="bold" maxFontSizeMultiplier={1.2} style={TABULAR_FIGURES}>
          {getRangeLength(props.range).toFixed(1)} s
        </Text>
      </View>
      <Stepper part="end" {...props} />
    </View>
  );
}
