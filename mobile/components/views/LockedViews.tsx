import { ScrollView, View } from 'react-native';
import { Button, QueryState, Text } from '@/components/ui';
import { LOCKED_TILE_GRADIENTS } from '@/constants/colors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useGetViewCountQuery } from '@/store/views/api';
import { formatCount } from '@/utils/text';
import { LockedTile } from './LockedTile';
import { NoViews } from './NoViews';
import { TileCell, TileGridContainer, TileGridSkeleton } from './TileGrid';

function LockedGrid({ viewCount }: { viewCount: number }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollView showsVerticalScrollIndicator={false} tabIndex={0}>
        <View className="flex-row flex-wrap">
          {LOCKED_TILE_GRADIENTS.slice(0, viewCount).map((gradient, index) => (
            <TileCell key={index}>
              <LockedTile gradient={gradient} />
            </TileCell>
          ))}
        </View>
      </ScrollView>
      <View className="mx-[5px] mb-3.5 mt-2.5 gap-1.5 rounded-group bg-group p-5">
        <Text role="heading" aria-level={2} variant="heading" centered>
          {formatCount(viewCount, 'person', 'people')} viewed you
        </Text>
        <Text tone="muted" centered>
          See who, and when, with Plus.
        </Text>
        <Button label="Subscribe" className="mt-2" onPress={() => navigation.navigate('Subscription')} />
      </View>
    </>
  );
}

/** Views for a free member, who receives only the count. */
export function LockedViews() {
  const query = useGetViewCountQuery({ query: {} });
  useRefetchOnFocus(query.refetch);
  return (
    <TileGridContainer>
      <View className="flex-1 px-4 pt-2">
        <QueryState query={query} skeleton={<TileGridSkeleton />}>
          {({ count }) => (count === 0 ? <NoViews /> : <LockedGrid viewCount={count} />)}
        </QueryState>
      </View>
    </TileGridContainer>
  );
}
