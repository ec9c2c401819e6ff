import { View } from 'react-native';
import { DateField } from '@/components/forms/DateField';
import { Chip, ChipGroup } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { getEveningWallClock } from '@/utils/dates';

const PRESETS = [
  { label: 'Last night', dayOffset: -1 },
  { label: 'Tonight', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
];

interface DateTimeFieldProps {
  /** In the format of `toWallClock`, or an empty string. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function DateTimeField({ value, error, onChange }: DateTimeFieldProps) {
  const now = useNow();
  return (
    <View className="gap-3">
      <DateField
        label="Day and time"
        mode="datetime"
        value={value}
        initialPickerValue={getEveningWallClock(now, 1)}
        error={error}
        onChange={onChange}
      />
      <ChipGroup role="radiogroup" aria-label="Suggested evenings">
        {PRESETS.map(({ label, dayOffset }) => {
          const presetValue = getEveningWallClock(now, dayOffset);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={presetValue === value}
              onPress={() => onChange(presetValue)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}
