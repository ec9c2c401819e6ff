import type { Photo as ProfilePhoto } from '@second-take/contract';
import { View } from 'react-native';
import { Photo } from '@/components/ui';
import { Poster } from './Poster';
import { VideoSurface, type VideoSurfaceProps } from './VideoSurface';

const BACKDROP_BLUR_RADIUS = 30;

interface IntroVideoProps extends Omit<VideoSurfaceProps, 'contentFit'> {
  /** When false, only the poster is rendered and no player exists. */
  shouldLoad: boolean;
  hasFailed: boolean;
  /** Replaces the video when `hasFailed`. The small rendition is used, because the deck caches it. */
  fallbackPhoto?: ProfilePhoto;
}

/** Fills its parent with `intro`. A landscape video is shown whole, over its blurred poster. */
export function IntroVideo({
  intro,
  shouldLoad,
  hasFailed,
  fallbackPhoto,
  ...surfaceProps
}: IntroVideoProps) {
  const isLandscape = intro.width > intro.height;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Poster
        uri={intro.posterUrl}
        thumbhash={intro.thumbhash}
        blurRadius={isLandscape ? BACKDROP_BLUR_RADIUS : 0}
      />
      {isLandscape && <Poster uri={intro.posterUrl} contentFit="contain" />}
      {shouldLoad && !hasFailed && (
        <VideoSurface
          key={intro.url}
          intro={intro}
          contentFit={isLandscape ? 'contain' : 'cover'}
          {...surfaceProps}
        />
      )}
      {hasFailed && fallbackPhoto && (
        <Photo
          uri={fallbackPhoto.smallUrl}
          thumbhash={fallbackPhoto.thumbhash}
          focus={fallbackPhoto.focus}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
