import { PagedList } from '@/components/lists/PagedList';
import { SectionLabel } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useListViewsInfiniteQuery } from '@/store/views/api';
import { formatCount } from '@/utils/text';
import { NoViews } from './NoViews';
import { TileCell, TileGridContainer, TileGridSkeleton } from './TileGrid';
import { ViewerTile } from './ViewerTile';

/** Views for a subscriber. */
export function ViewerList() {
  const query = useListViewsInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  const now = useNow();
  const viewCount = query.currentData?.pages[0]?.count ?? 0;
  return (
    <TileGridContainer>
      <PagedList
        query={query}
        columnCount={2}
        getKey={({ profile }) => profile.userId}
        skeleton={<TileGridSkeleton />}
        empty={<NoViews />}
        header={
          <SectionLabel className="p-[5px]">
            {`${formatCount(viewCount, 'person', 'people')} in the last 30 days`}
          </SectionLabel>
        }
        renderItem={(view) => (
          <TileCell>
            <ViewerTile view={view} now={now} />
          </TileCell>
        )}
      />
    </TileGridContainer>
  );
}
