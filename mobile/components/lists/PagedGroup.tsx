import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, SkeletonRows } from '@/components/ui';
import { joinClasses } from '@/utils/joinClasses';
import { PagedList, type PagedListProps } from './PagedList';

interface PagedGroupProps<Item> extends Pick<PagedListProps<Item>, 'query' | 'getKey' | 'empty' | 'header'> {
  renderRow: (item: Item) => ReactElement;
}

/** A `PagedList` whose rows look like one `Group`. */
export function PagedGroup<Item>({ renderRow, ...listProps }: PagedGroupProps<Item>) {
  return (
    <PagedList
      {...listProps}
      skeleton={<SkeletonRows count={4} />}
      renderItem={(item, { isFirst, isLast }) => (
        <View className={joinClasses('bg-group', isFirst && 'rounded-t-group', isLast && 'rounded-b-group')}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}
