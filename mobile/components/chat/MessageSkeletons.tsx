import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

export function MessageSkeletons() {
  return (
    <View className="gap-1.5">
      <Skeleton className="h-[60px] w-2/3 rounded-[20px]" />
      <Skeleton className="h-[39px] w-1/2 self-end rounded-[20px]" />
      <Skeleton className="h-[39px] w-3/5 self-end rounded-[20px]" />
      <Skeleton className="h-[39px] w-2/5 rounded-[20px]" />
    </View>
  );
}
