import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof ICONS;
  /** Rendered next to the label. */
  tag?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function OptionRow({
  label,
  detail,
  selected,
  onPress,
  role = 'radio',
  tag,
  trailing,
  disabled,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-[62px] flex-row items-center gap-3 rounded-[20px] border bg-group px-4 py-3',
        selected ? 'border-foreground' : 'border-line',
      )}
    >
      <Icon name={ICONS[role][selected ? 'on' : 'off']} size={22} tone={selected ? 'foreground' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="bold" className="shrink">
            {label}
          </Text>
          {tag}
        </View>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
