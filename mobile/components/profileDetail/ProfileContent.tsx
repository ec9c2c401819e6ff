import type { Card } from '@second-take/contract';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { NameAndAge } from '@/components/discover/NameAndAge';
import { Chip, ChipGroup, InlineNotice, Photo, Section, Skeleton, Text } from '@/components/ui';
import { IntroPlayer } from '@/components/video/IntroPlayer';
import { useMe } from '@/hooks/useMe';
import { compareInterests, formatDistanceAndIntent } from '@/utils/cards';
import { isolateBidiText } from '@/utils/text';
import { PROFILE_HEADER_HEIGHT } from './ProfileHeader';

const INTRO_HEIGHT_FRACTION = 0.58;
const MIN_PHOTO_ASPECT_RATIO = 2 / 3;

const useIntroHeight = () => useWindowDimensions().height * INTRO_HEIGHT_FRACTION;

export function ProfileSkeleton() {
  return (
    <>
      <View style={{ height: useIntroHeight() }}>
        <Skeleton className="flex-1 rounded-card" />
      </View>
      <View className="gap-3 px-5">
        <Skeleton className="h-8 w-1/2 rounded-full" />
        <Skeleton className="h-4 w-3/4 rounded-full" />
        <Skeleton className="mt-4 h-4 w-full rounded-full" />
        <Skeleton className="h-4 w-2/3 rounded-full" />
      </View>
    </>
  );
}

function InterestsSection({ card, isPreview }: Pick<ProfileContentProps, 'card' | 'isPreview'>) {
  const { profile } = useMe();
  const interests = compareInterests(card.interests, isPreview ? [] : profile.interests);
  const sharedCount = interests.filter(({ isShared }) => isShared).length;
  if (interests.length === 0) return null;
  return (
    <Section label={sharedCount > 0 ? `Interests · ${sharedCount} in common` : 'Interests'}>
      <ChipGroup>
        {interests.map(({ id, label, emoji, isShared }) => (
          <Chip key={id} label={label} emoji={emoji} selected={isShared} />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface ProfileContentProps {
  card: Card;
  isPreview: boolean;
  onIntroVisibilityChange: (isVisible: boolean) => void;
}

export function ProfileContent({ card, isPreview, onIntroVisibilityChange }: ProfileContentProps) {
  const { video, photos } = card;
  const [firstPhoto] = photos;
  const introStyle = { height: useIntroHeight() };
  return (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onIntroVisibilityChange(nativeEvent.contentOffset.y < introStyle.height - PROFILE_HEADER_HEIGHT)
      }
    >
      {video ? (
        <IntroPlayer intro={video} fallbackPhoto={firstPhoto} className="rounded-card" style={introStyle} />
      ) : (
        <Photo
          uri={firstPhoto?.url}
          thumbhash={firstPhoto?.thumbhash}
          focus={firstPhoto?.focus}
          className="rounded-card"
          style={introStyle}
        />
      )}
      <View className="gap-5 px-5 pb-5 pt-4">
        <View className="gap-0.5">
          <View accessible role="heading">
            <NameAndAge card={card} />
          </View>
          <Text tone="muted">
            {isolateBidiText(card.gender)} · {formatDistanceAndIntent(card)}
          </Text>
        </View>
        {isPreview && <InlineNotice icon="eye" message="This is how other people see your profile." />}
        {video && Boolean(video.prompt ?? video.caption) && (
          <Section label="In the intro">
            {video.prompt ? <Text variant="strong">{video.prompt}</Text> : null}
            {video.caption ? <Text>{video.caption}</Text> : null}
          </Section>
        )}
        {card.bio !== '' && (
          <Section label="About">
            <Text>{card.bio}</Text>
          </Section>
        )}
        <InterestsSection card={card} isPreview={isPreview} />
        <View className="gap-3">
          {photos.map((photo, index) => (
            <Photo
              key={photo.id}
              uri={photo.url}
              thumbhash={photo.thumbhash}
              focus={photo.focus}
              label={`Photo ${index + 1} of ${photos.length}`}
              className="rounded-group"
              style={{ aspectRatio: Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO) }}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
