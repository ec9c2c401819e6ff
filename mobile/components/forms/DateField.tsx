import { View } from 'react-native';
import { Field, Icon, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { useTheme } from '@/context/theme';
import type { DateInputProps } from '@/services/core/types';
import { formatWallClock } from '@/utils/wallClock';

const PROMPTS = { date: 'Choose a date', datetime: 'Choose a day and time' };

interface DateFieldProps extends Omit<DateInputProps, 'scheme' | 'children'> {
  hint?: string;
  error?: string;
}

export function DateField({ hint, error, ...input }: DateFieldProps) {
  const { DateInput } = useServices();
  const { scheme } = useTheme();
  const { label, mode, value } = input;
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput {...input} scheme={scheme}>
        <View className="min-h-[54px] flex-row items-center gap-3 px-4 py-2">
          <Text variant="strong" weight="regular" tone={value ? 'foreground' : 'muted'} className="flex-1">
            {value ? formatWallClock(value, mode) : PROMPTS[mode]}
          </Text>
          <Icon name="calendar-outline" tone="muted" />
        </View>
      </DateInput>
    </Field>
  );
}
