import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface IconMessageProps {
  icon: IconName;
  iconTone?: ColorName;
  title: string;
  message: string;
}

/** A centred icon, title and message. */
export function IconMessage({ icon, iconTone, title, message }: IconMessageProps) {
  return (
    <View className="gap-2 px-2">
      <View className="items-center pb-2.5">
        <IconTile icon={icon} tone={iconTone} size={68} fill="raised" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {message}
      </Text>
    </View>
  );
}
