import { View, type ViewProps } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

export function ChipGroup({ className, ...view }: ViewProps) {
  return <View className={joinClasses('-my-1 flex-row flex-wrap gap-x-2', className)} {...view} />;
}
