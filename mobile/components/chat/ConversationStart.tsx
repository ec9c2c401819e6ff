import type { Match } from '@second-take/contract';
import { View } from 'react-native';
import { Photo, Pill, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isolateBidiText } from '@/utils/text';
import { formatDuration } from '@/utils/time';

/** Shown above the first message, and as the empty state. */
export function ConversationStart({ match, isEmpty }: { match: Match; isEmpty: boolean }) {
  const navigation = useAppNavigation();
  const { userId, displayName, photos, video } = match.profile;
  const openerHint = video?.prompt
    ? `Ask about their intro: “${video.prompt}”`
    : 'A question about their profile is a good start.';
  return (
    <View className="items-center gap-1.5 px-4 pb-2 pt-6">
      <Touchable
        aria-label={`Open ${displayName}’s profile`}
        className="pb-2.5"
        onPress={() => navigation.navigate('ProfileDetail', { userId, from: 'chat' })}
      >
        <Photo
          uri={video?.posterUrl ?? photos[0]?.smallUrl}
          thumbhash={(video ?? photos[0])?.thumbhash}
          className="h-[176px] w-[132px] items-start justify-end rounded-group p-2"
        >
          {video && <Pill variant="overMedia" icon="play" label={formatDuration(video.durationSec)} />}
        </Photo>
      </Touchable>
      <Text variant="heading" centered className="max-w-full">
        You matched with {isolateBidiText(displayName)}
      </Text>
      {isEmpty && (
        <Text variant="small" tone="muted" centered>
          {openerHint}
        </Text>
      )}
    </View>
  );
}
