import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. The parent control includes the count in its accessibility label. */
export function Badge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View className={joinClasses('min-h-5 min-w-5 justify-center rounded-full bg-badge px-1.5', className)}>
      <Text variant="tiny" tone="white" centered>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
