import type { Match } from '@second-take/contract';
import { useMemo, useState, type RefObject } from 'react';
import { FlatList, View } from 'react-native';
import { DateCard } from '@/components/dates/DateCard';
import { IconButton, Text } from '@/components/ui';
import { useOlderMessages } from '@/hooks/chat/useOlderMessages';
import { useMatchDates } from '@/hooks/dates/useMatchDates';
import { useNow } from '@/hooks/useNow';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { selectQueuedMessages } from '@/store/chat/outbox';
import type { Conversation } from '@/store/chat/slice';
import { buildTimeline, type TimelineItem } from '@/store/chat/timeline';
import { useAppSelector } from '@/store/hooks';
import { formatDay, formatTime } from '@/utils/time';
import { ConversationStart } from './ConversationStart';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { TypingIndicator } from './TypingIndicator';

const SCROLL_BUTTON_MIN_OFFSET = 300;

// A new message scrolls into view only within this distance of the bottom. Elsewhere the rows stay in place.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function TimeSeparator({ timestamp }: { timestamp: string }) {
  const now = useNow();
  return (
    <Text variant="caption" tone="muted" centered className="pb-2 pt-4">
      {formatDay(timestamp, now)} · {formatTime(timestamp)}
    </Text>
  );
}

function TimelineRow({ item, matchName }: { item: TimelineItem; matchName: string }) {
  switch (item.type) {
    case 'separator':
      return <TimeSeparator timestamp={item.timestamp} />;
    case 'date':
      return (
        <View className="pb-2 pt-3.5">
          <DateCard date={item.date} />
        </View>
      );
    case 'message':
      return <MessageRow {...item} matchName={matchName} />;
  }
}

interface MessageListProps {
  match: Match;
  conversation: Conversation;
  listRef: RefObject<FlatList<TimelineItem> | null>;
}

/** The list is inverted, so older pages are appended and never move the visible rows. */
export function MessageList({ match, conversation, listRef }: MessageListProps) {
  const queuedMessages = useAppSelector((state) => selectQueuedMessages(state, match.id));
  const dates = useMatchDates(match.id);
  const { hasOlder, hasFailed, loadOlder } = useOlderMessages(conversation);
  const isMotionReduced = useReducedMotion();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const items = useMemo(
    () => buildTimeline(conversation, queuedMessages, dates).reverse(),
    [conversation, queuedMessages, dates],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={({ item }) => <TimelineRow item={item} matchName={match.profile.displayName} />}
        initialNumToRender={16}
        windowSize={9}
        // On Android, clipping prevents text selection.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerClassName="grow px-4 py-2"
        onEndReached={loadOlder}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLL_BUTTON_MIN_OFFSET)
        }
        ListHeaderComponent={<TypingIndicator match={match} />}
        ListFooterComponentStyle={items.length === 0 && { flexGrow: 1, justifyContent: 'center' }}
        ListFooterComponent={
          hasOlder ? (
            <OlderMessagesStatus hasFailed={hasFailed} onRetry={loadOlder} />
          ) : (
            <ConversationStart match={match} isEmpty={items.length === 0} />
          )
        }
      />
      {isScrolledUp && (
        <IconButton
          variant="outlined"
          icon="chevron-down"
          label="Go to the latest message"
          className="absolute bottom-2 self-center"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
        />
      )}
    </>
  );
}
