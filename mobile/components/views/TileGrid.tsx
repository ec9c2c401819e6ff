import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

const SKELETON_TILE_COUNT = 4;

/** Offsets the padding of the cells in `children`, so that their tiles align with the screen's gutters. */
export function TileGridContainer({ children }: { children: ReactNode }) {
  return <View className="-mx-[5px] -mt-[5px] flex-1 overflow-hidden">{children}</View>;
}

/** One cell of the two-column grid. */
export function TileCell({ children }: { children: ReactNode }) {
  return <View className="aspect-[8/9] w-1/2 p-[5px]">{children}</View>;
}

export function TileGridSkeleton() {
  return (
    <View className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <TileCell key={index}>
          <Skeleton className="flex-1 rounded-group" />
        </TileCell>
      ))}
    </View>
  );
}
