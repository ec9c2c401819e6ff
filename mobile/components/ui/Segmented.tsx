import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-[18px] bg-field p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-11 flex-1 justify-center rounded-[14px] p-1',
              selected && 'bg-primary',
            )}
          >
            <Text
              variant="small"
              weight="bold"
              tone={selected ? 'on-primary' : 'muted'}
              centered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
