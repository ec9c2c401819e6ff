import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { Button, QueryState } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement;
  skeleton: ReactNode;
  empty: ReactElement;
  /** Rendered above the items, unless the list is empty. */
  header?: ReactElement;
  columnCount?: number;
}

/** A virtualised list of an infinite query, with pull-to-refresh. Use it in a `fixed` `Screen`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  skeleton,
  empty,
  header,
  columnCount,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const [refreshList, isRefreshing] = useAsyncAction(() => query.refetch());
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  // Also serves as the retry control after a page has failed to load.
  const nextPageButton = (
    <Button variant="plain" label="Show more" busy={query.isFetching} onPress={query.fetchNextPage} />
  );

  return (
    <View className="flex-1 px-4 pt-2">
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <FlatList
            data={items}
            numColumns={columnCount}
            keyExtractor={getKey}
            renderItem={({ item, index }) =>
              renderItem(item, { isFirst: index === 0, isLast: index === items.length - 1 })
            }
            ListHeaderComponent={items.length > 0 ? header : null}
            ListEmptyComponent={empty}
            ListFooterComponent={query.hasNextPage ? nextPageButton : null}
            onEndReached={handleEndReached}
            refreshControl={
              <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} tintColor={colors.muted} />
            }
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: 24 }}
          />
        )}
      </QueryState>
    </View>
  );
}
