import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { joinClasses } from '@/utils/joinClasses';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: { fill: 'raised', tone: 'foreground' },
  primary: { fill: 'primary', tone: 'on-primary' },
  plain: { circleClass: '', tone: 'muted' },
  overMedia: { circleClass: 'bg-black/50', tone: 'white' },
  outlined: { circleClass: 'border border-white/40 bg-black/50', tone: 'white' },
  like: { circleClass: 'bg-like', tone: 'white' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  tone?: ColorName;
  disabled?: boolean;
  tabIndex?: 0 | -1;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = 44,
  tone,
  ...touchable
}: IconButtonProps) {
  const variantStyle = VARIANTS[variant];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} {...touchable}>
      {'fill' in variantStyle ? (
        <IconTile icon={icon} size={size} fill={variantStyle.fill} tone={tone ?? variantStyle.tone} />
      ) : (
        <View
          className={joinClasses('items-center justify-center rounded-full', variantStyle.circleClass)}
          style={{ width: size, height: size }}
        >
          <Icon name={icon} size={size / 2} tone={tone ?? variantStyle.tone} />
        </View>
      )}
    </Touchable>
  );
}
