import { View } from 'react-native';
import { PageTitle, QueryState, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { useMatchLists } from '@/hooks/chat/useMatchLists';
import { ConversationList } from './ConversationList';

function ChatsSkeleton() {
  return (
    <View className="gap-3 px-4 pt-2">
      <Skeleton className="h-3 w-28 rounded-full" />
      <View className="flex-row gap-4 pb-3">
        {[0, 1, 2].map((index) => (
          <View key={index} className="items-center gap-2.5">
            <Skeleton className="h-[72px] w-[72px] rounded-full" />
            <Skeleton className="h-3 w-10 rounded-full" />
          </View>
        ))}
      </View>
      <Skeleton className="h-3 w-20 rounded-full" />
      <SkeletonRows count={3} />
    </View>
  );
}

export function ChatsScreen() {
  const query = useMatchLists();
  return (
    <Screen fixed header={<PageTitle title="Chats" />}>
      <QueryState query={query} skeleton={<ChatsSkeleton />}>
        {(lists) => <ConversationList {...lists} />}
      </QueryState>
    </Screen>
  );
}
