import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Hidden from screen readers: the parent control or text provides the label. */
export function Icon({ name, size = 20, tone = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
