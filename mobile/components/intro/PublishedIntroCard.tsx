import type { Media } from '@second-take/contract';
import { View } from 'react-native';
import { Icon, Photo, Pill, Touchable } from '@/components/ui';
import { ThemeScope } from '@/context/theme';
import { useIntroPreviewLink } from '@/hooks/profile/useIntroPreviewLink';
import { formatDuration } from '@/utils/time';

export function PublishedIntroCard({ video }: { video: Media }) {
  const openPreview = useIntroPreviewLink(video);
  const durationText = formatDuration(Math.round(video.durationSec ?? 0));
  return (
    <Touchable
      aria-label="Watch my intro, or edit its prompt and caption"
      onPress={openPreview}
      className="grow"
    >
      <ThemeScope scheme="dark" className="grow">
        <Photo
          uri={video.posterUrl}
          thumbhash={video.thumbhash}
          className="grow items-start justify-between rounded-card p-3"
        >
          <View className="absolute inset-0 items-center justify-center">
            <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60 pl-1">
              <Icon name="play" size={26} />
            </View>
          </View>
          <Pill
            variant="overMedia"
            icon="checkmark-circle"
            iconTone="success"
            label={`Ready · ${durationText}`}
          />
          {video.prompt ? <Pill variant="overMedia" icon="chatbox-ellipses" label={video.prompt} /> : null}
        </Photo>
      </ThemeScope>
    </Touchable>
  );
}
