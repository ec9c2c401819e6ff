import type { Media } from '@second-take/contract';
import { View } from 'react-native';
import { Photo, Pill, Section, Text } from '@/components/ui';
import { IntroPlayer } from '@/components/video/IntroPlayer';
import { toIntro } from '@/utils/cards';
import { labelMedia, type LabelledMedia } from '@/utils/moderation';

function MediaLabel({ item: { label, status } }: { item: LabelledMedia }) {
  return (
    <View className="absolute inset-x-2.5 top-2.5 flex-row flex-wrap items-center gap-1.5">
      <Pill variant="overMedia" label={label} />
      {status === 'hidden' && <Pill variant="alert" icon="eye-off" label="Hidden" />}
    </View>
  );
}

function VideoEvidence({ video }: { video: LabelledMedia }) {
  const intro = toIntro(video);
  if (!intro) return null;
  return (
    <View className="w-full gap-1.5 p-1">
      <View>
        <IntroPlayer
          intro={intro}
          className="rounded-group"
          style={{ aspectRatio: intro.width / intro.height }}
        />
        <MediaLabel item={video} />
      </View>
      {Boolean(intro.prompt) && (
        <Text variant="small" tone="muted">
          Prompt: {intro.prompt}
        </Text>
      )}
      {Boolean(intro.caption) && (
        <Text variant="small" tone="muted" className="pb-1.5">
          Caption: {intro.caption}
        </Text>
      )}
    </View>
  );
}

function PhotoEvidence({ photo }: { photo: LabelledMedia }) {
  const { url, thumbhash, label, width, height } = photo;
  return (
    <View className="w-1/2 p-1">
      <Photo
        uri={url}
        thumbhash={thumbhash}
        label={label}
        className="rounded-field"
        style={{ aspectRatio: width && height ? width / height : 1 }}
      >
        <MediaLabel item={photo} />
      </Photo>
    </View>
  );
}

/** Each item keeps its own aspect ratio, because a crop could hide what was reported. */
export function MediaEvidence({ media }: { media: Media[] }) {
  return (
    <Section label="Media">
      {media.length === 0 ? (
        <Text tone="muted">This report has no photos or videos.</Text>
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {labelMedia(media).map((item) =>
            item.kind === 'video' ? (
              <VideoEvidence key={item.id} video={item} />
            ) : (
              <PhotoEvidence key={item.id} photo={item} />
            ),
          )}
        </View>
      )}
    </Section>
  );
}
