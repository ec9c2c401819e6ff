import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { joinClasses } from '@/utils/joinClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  raised: { containerClass: 'bg-raised py-1.5', tone: 'foreground', weight: 'bold' },
  primary: { containerClass: 'bg-primary py-[5px]', tone: 'on-primary', weight: 'medium' },
  overMedia: { containerClass: 'bg-black/60 py-[5px]', tone: 'white', weight: 'medium' },
  overScrim: { containerClass: 'bg-white/20 py-[5px]', tone: 'white', weight: 'medium' },
  plus: { containerClass: 'bg-plus py-0.5', tone: 'on-primary', weight: 'bold' },
  alert: { containerClass: 'bg-badge py-0.5', tone: 'white', weight: 'bold' },
} as const;

interface PillProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconTone?: ColorName;
  className?: string;
}

/** A read-only label, such as "18 left" or "Face found". */
export function Pill({ label, variant = 'raised', icon, iconTone, className }: PillProps) {
  const { containerClass, tone, weight } = VARIANTS[variant];
  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1.5 rounded-full px-2.5',
        containerClass,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={iconTone ?? tone} />}
      <Text
        variant="caption"
        weight={weight}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
