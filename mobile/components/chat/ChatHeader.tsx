import type { Match } from '@second-take/contract';
import { View } from 'react-native';
import { Avatar, Divider, Header, IconButton, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ChatHeader({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const { userId, displayName, photos, video } = match.profile;
  const actionLabel = video ? 'Watch intro' : 'View profile';
  return (
    <>
      <Header>
        <Touchable
          aria-label={`${displayName}, ${actionLabel}`}
          className="flex-1 flex-row items-center gap-2.5"
          onPress={() => navigation.navigate('ProfileDetail', { userId, from: 'chat' })}
        >
          <Avatar photo={photos[0]} size={44} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {actionLabel}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label="Chat options"
          onPress={() => navigation.navigate('ChatMenu', { matchId: match.id, userId, displayName })}
        />
      </Header>
      <Divider />
    </>
  );
}
