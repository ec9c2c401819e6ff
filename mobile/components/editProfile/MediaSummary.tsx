import { LIMITS, type Media } from '@second-take/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { IntroStatusBar } from '@/components/intro/IntroStatusBar';
import { Icon, Photo, Text, Touchable } from '@/components/ui';
import { SCRIM_COLORS } from '@/constants/colors';
import { ThemeScope } from '@/context/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { formatCount } from '@/utils/text';

interface MediaTileProps {
  title: string;
  detail: string;
  media: Media | null | undefined;
  onPress: () => void;
}

function MediaTile({ title, detail, media, onPress }: MediaTileProps) {
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} className="flex-1">
      <Photo
        uri={media?.posterUrl ?? media?.url}
        thumbhash={media?.thumbhash}
        focus={media?.focus}
        className="aspect-[3/4] w-full justify-end rounded-group"
      >
        <LinearGradient colors={SCRIM_COLORS.linear} locations={[0.45, 1]} style={StyleSheet.absoluteFill} />
        <View className="flex-row items-end gap-1 p-3">
          <View className="flex-1">
            <Text variant="strong" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {detail}
            </Text>
          </View>
          <View className="h-8 w-8 items-center justify-center rounded-full bg-primary">
            <Icon name="pencil" size={15} tone="on-primary" />
          </View>
        </View>
      </Photo>
    </Touchable>
  );
}

function describeIntro(video: Media | null): string {
  if (!video) return 'Add one';
  if (video.status === 'hidden') return 'Hidden by a moderator';
  return formatCount(Math.round(video.durationSec ?? 0), 'second');
}

export function MediaSummary() {
  const navigation = useAppNavigation();
  const { video, photos } = useMe().profile;
  const openIntroEditor = () => navigation.navigate('EditIntro');
  return (
    <View className="gap-2.5">
      <ThemeScope scheme="dark" className="flex-row gap-2.5">
        <MediaTile title="Intro" detail={describeIntro(video)} media={video} onPress={openIntroEditor} />
        <MediaTile
          title="Photos"
          detail={`${photos.length} of ${LIMITS.photos}`}
          media={photos[0]}
          onPress={() => navigation.navigate('EditPhotos')}
        />
      </ThemeScope>
      <IntroStatusBar onOpenDetails={openIntroEditor} />
    </View>
  );
}
