import type { Match } from '@second-take/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Divider, Text, Touchable } from '@/components/ui';
import { useConversationPreview } from '@/hooks/chat/useConversationPreview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinClasses } from '@/utils/joinClasses';
import { formatRelativeTime } from '@/utils/time';

interface ConversationRowProps {
  match: Match;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
}

export const ConversationRow = memo(function ConversationRow({
  match,
  now,
  isFirst,
  isLast,
}: ConversationRowProps) {
  const navigation = useAppNavigation();
  const preview = useConversationPreview(match);
  const { profile, lastMessage, unreadCount, createdAt } = match;
  const time = formatRelativeTime(lastMessage?.sentAt ?? createdAt, now);
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';

  return (
    <View
      className={joinClasses('bg-group', isFirst && 'rounded-t-group', isLast && 'rounded-b-group')}
      style={{ borderCurve: 'continuous' }}
    >
      {!isFirst && <Divider />}
      <Touchable
        aria-label={`${profile.displayName}${unreadLabel}, ${preview.text}, ${time}`}
        className="flex-row items-center gap-3 px-4 py-3"
        onPress={() => navigation.navigate('Chat', { matchId: match.id })}
      >
        <Avatar photo={profile.photos[0]} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {profile.displayName}
            </Text>
            <Text variant="caption" tone="muted">
              {time}
            </Text>
          </View>
          <View className="min-h-5 flex-row items-center gap-2">
            <Text
              variant="small"
              weight={unreadCount > 0 ? 'medium' : 'regular'}
              tone={preview.tone}
              numberOfLines={1}
              className="flex-1"
            >
              {preview.text}
            </Text>
            <Badge count={unreadCount} />
          </View>
        </View>
      </Touchable>
    </View>
  );
});
