import { View } from 'react-native';
import { Button, Icon, Photo, Pill, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { getBrowsingRestriction } from '@/utils/browsing';
import { joinClasses } from '@/utils/joinClasses';
import { isolateBidiText } from '@/utils/text';
import { formatDuration } from '@/utils/time';

const STATUS_STYLES = {
  live: { label: 'Live in Discover', dotClass: 'bg-success' },
  paused: { label: 'Paused', dotClass: 'bg-plus' },
  underageHold: { label: 'On hold', dotClass: 'bg-plus' },
  notLive: { label: 'Not in Discover', dotClass: 'bg-error' },
};

function IntroThumbnail() {
  const navigation = useAppNavigation();
  const { video } = useMe().profile;
  const intro = video?.status === 'ready' ? video : undefined;
  return (
    <Touchable aria-label="Your intro" onPress={() => navigation.navigate('EditIntro')} className="w-[27%]">
      <Photo
        uri={intro?.posterUrl}
        thumbhash={intro?.thumbhash}
        className="h-[136px] items-center justify-center rounded-[20px]"
      >
        {intro ? (
          <Pill
            variant="overMedia"
            icon="play"
            label={formatDuration(intro.durationSec ?? 0)}
            className="absolute bottom-1.5 left-1.5"
          />
        ) : (
          <Icon name="videocam-off" size={28} tone="muted" />
        )}
      </Photo>
    </Touchable>
  );
}

export function ProfileSummary() {
  const navigation = useAppNavigation();
  const me = useMe();
  const { label, dotClass } = STATUS_STYLES[getBrowsingRestriction(me) ?? 'live'];
  return (
    <View className="flex-row items-center gap-4 pt-2">
      <IntroThumbnail />
      <View className="flex-1">
        <View accessible role="heading" className="flex-row gap-2">
          <Text variant="title" numberOfLines={1} className="shrink">
            {isolateBidiText(me.profile.displayName ?? '')}
          </Text>
          <Text variant="title" weight="regular" className="shrink-0">
            {me.age}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <View className={joinClasses('h-2.5 w-2.5 rounded-full', dotClass)} />
          <Text variant="small" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2 pt-3.5">
          <Button
            compact
            label="Edit profile"
            className="grow"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Button
            compact
            variant="secondary"
            label="Preview"
            className="grow"
            disabled={!me.isLive}
            onPress={() => navigation.navigate('ProfileDetail', { userId: me.id, from: 'self' })}
          />
        </View>
      </View>
    </View>
  );
}
