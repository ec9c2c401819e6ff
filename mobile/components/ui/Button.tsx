import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme';
import { joinClasses } from '@/utils/joinClasses';
import { Icon, type IconName } from './Icon';
import { Squircle } from './Squircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', tone: 'on-primary' },
  secondary: { fill: 'raised', tone: 'foreground' },
  danger: { fill: 'badge', tone: 'white' },
  plain: { fill: null, tone: 'foreground' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconTone?: ColorName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  /** Overrides `label` for screen readers, such as "Unblock Maya" for "Unblock". */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconTone,
  compact,
  busy = false,
  disabled,
  className,
  ...touchable
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, tone } = VARIANTS[variant];
  // No child has `grow`: in a centred parent, Yoga would stretch the button to the parent's height.
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'justify-center py-2',
        compact ? 'min-h-11 px-3.5' : 'min-h-[58px] px-5',
        className,
      )}
      {...touchable}
    >
      {fill && <Squircle radius={compact ? 15 : 20} fill={fill} className="absolute inset-0" />}
      <View className={joinClasses('flex-row items-center justify-center gap-2', busy && 'opacity-0')}>
        {icon && <Icon name={icon} size={compact ? 16 : 20} tone={iconTone ?? tone} />}
        <Text variant={compact ? 'small' : 'strong'} weight="bold" tone={tone} centered className="shrink">
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} className="absolute inset-0" />}
    </Touchable>
  );
}
