import type { ProfileView } from '@second-take/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Photo, Text, Touchable } from '@/components/ui';
import { SCRIM_COLORS } from '@/constants/colors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDay, formatTime } from '@/utils/time';

export function ViewerTile({ view: { profile, viewedAt }, now }: { view: ProfileView; now: Date }) {
  const navigation = useAppNavigation();
  const { userId, displayName, age, photos } = profile;
  const [photo] = photos;
  const viewTime = `${formatDay(viewedAt, now)} at ${formatTime(viewedAt)}`;
  return (
    <Touchable
      aria-label={`${displayName}, ${age}, viewed you: ${viewTime}`}
      className="flex-1"
      onPress={() => navigation.navigate('ProfileDetail', { userId, from: 'views' })}
    >
      <Photo
        uri={photo?.url}
        thumbhash={photo?.thumbhash}
        focus={photo?.focus}
        className="flex-1 justify-end rounded-group"
      >
        <LinearGradient colors={SCRIM_COLORS.tile}>
          <View className="px-3.5 pb-3 pt-8">
            <View className="flex-row gap-1.5">
              <Text variant="strong" tone="white" numberOfLines={1} className="shrink">
                {displayName}
              </Text>
              <Text variant="strong" weight="regular" tone="white">
                {age}
              </Text>
            </View>
            <Text variant="caption" tone="white">
              {viewTime}
            </Text>
          </View>
        </LinearGradient>
      </Photo>
    </Touchable>
  );
}
