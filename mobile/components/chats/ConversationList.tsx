import { FlatList, View } from 'react-native';
import { DatesToRate } from '@/components/dates/DatesToRate';
import { Button, EmptyState, SectionLabel } from '@/components/ui';
import type { MatchList } from '@/hooks/chat/useMatchLists';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { ConversationRow } from './ConversationRow';
import { NewMatchesRow } from './NewMatchesRow';

// Below a longer list, "Dates to rate" would be off screen.
const MAX_ROWS_ABOVE_DATES = 4;

function NoConversations({ hasNewMatches }: { hasNewMatches: boolean }) {
  const navigation = useAppNavigation();
  if (hasNewMatches) {
    return (
      <EmptyState icon="chatbubbles" title="Say hello" message="Tap a new match to start the conversation." />
    );
  }
  return (
    <EmptyState
      icon="heart"
      iconTone="like"
      title="No matches yet"
      message="When you and someone like each other, you can chat here."
    >
      <Button label="Start swiping" onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })} />
    </EmptyState>
  );
}

export function ConversationList({
  newMatches,
  conversations,
}: {
  newMatches: MatchList;
  conversations: MatchList;
}) {
  const now = useNow();
  const rowCount = conversations.matches.length;
  const hasNewMatches = newMatches.matches.length > 0;
  const areDatesFirst = rowCount === 0 || rowCount > MAX_ROWS_ABOVE_DATES;

  return (
    <FlatList
      data={conversations.matches}
      contentContainerClassName="grow px-4 pt-2"
      renderItem={({ item, index }) => (
        <ConversationRow match={item} now={now} isFirst={index === 0} isLast={index === rowCount - 1} />
      )}
      onEndReached={conversations.loadNextPage}
      ListEmptyComponent={<NoConversations hasNewMatches={hasNewMatches} />}
      ListHeaderComponent={
        <View className="gap-5">
          {hasNewMatches && <NewMatchesRow list={newMatches} />}
          {areDatesFirst && <DatesToRate />}
          {rowCount > 0 && <SectionLabel className="pb-2.5">Messages</SectionLabel>}
        </View>
      }
      ListFooterComponent={
        <View className="gap-5 py-5">
          {conversations.hasNextPage && (
            <Button
              compact
              variant="secondary"
              label="Show older chats"
              busy={conversations.isFetching}
              onPress={conversations.loadNextPage}
            />
          )}
          {!areDatesFirst && <DatesToRate />}
        </View>
      }
    />
  );
}
