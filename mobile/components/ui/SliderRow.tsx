import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SliderRowProps {
  label: string;
  value: number;
  /** Formatted value, such as "25 km". */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** An integer slider with decrement and increment buttons. */
export function SliderRow({ label, value, valueText, min, max, onChange }: SliderRowProps) {
  const { colors } = useTheme();
  const name = label.toLowerCase();
  return (
    <View className="pb-1.5 pt-3.5">
      <View className="flex-row justify-between gap-3 px-4">
        <Text weight="bold" className="shrink">
          {label}
        </Text>
        <Text tone="muted">{valueText}</Text>
      </View>
      <View className="flex-row items-center px-1">
        <IconButton
          variant="plain"
          icon="remove"
          label={`Lower ${name}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityLabel={label}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          variant="plain"
          icon="add"
          label={`Raise ${name}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
