import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  maxDetailLines?: number;
  icon?: IconName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** The current setting, shown at the end. */
  value?: string;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  detail,
  maxDetailLines,
  icon,
  leading,
  value,
  trailing,
  danger,
  disabled,
  onPress,
}: RowProps) {
  const tone = danger ? 'error' : 'foreground';
  const chevron = onPress && <Icon name="chevron-forward" size={16} tone="muted" />;
  const content = (
    <View className="min-h-[58px] flex-row items-center gap-3 px-4 py-2.5">
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text weight="bold" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={maxDetailLines}>
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" tone="muted" numberOfLines={1} className="max-w-[36%]">
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
