import type { Match } from '@second-take/contract';
import { useEffect, useRef } from 'react';
import { View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, EmptyState, Header, QueryState, Screen, Skeleton } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useChatMatch } from '@/hooks/chat/useChatMatch';
import { useOpenConversation } from '@/hooks/chat/useOpenConversation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { draftChanged } from '@/store/chat/drafts';
import type { TimelineItem } from '@/store/chat/timeline';
import { useAppDispatch } from '@/store/hooks';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSkeletons } from './MessageSkeletons';

function ChatEnded() {
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="chatbubbles"
        iconTone="muted"
        title="This chat has ended"
        message="You’re no longer matched. You can still report or block them from Past matches."
      >
        <Button label="Back to chats" onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })} />
        <Button variant="plain" label="Past matches" onPress={() => navigation.navigate('PastMatches')} />
      </EmptyState>
    </Screen>
  );
}

function ChatSkeleton() {
  return (
    <View className="flex-1 justify-end gap-4 p-4">
      <MessageSkeletons />
      <Skeleton className="h-[44px] rounded-full" />
    </View>
  );
}

function ChatContent({ match }: { match: Match }) {
  const conversation = useOpenConversation(match);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1">
        {conversation && <MessageList listRef={listRef} match={match} conversation={conversation} />}
      </View>
      <Composer
        match={match}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    </KeyboardAvoidingView>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { matchId, opener } = route.params;
  const dispatch = useAppDispatch();
  const { query, hasEnded } = useChatMatch(matchId);

  useEffect(() => {
    if (opener) dispatch(draftChanged({ matchId, text: opener }));
  }, [matchId, opener, dispatch]);

  if (hasEnded) return <ChatEnded />;
  return (
    <Screen fixed header={query.currentData ? <ChatHeader match={query.currentData} /> : <Header />}>
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {(match) => <ChatContent match={match} />}
      </QueryState>
    </Screen>
  );
}
