import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { PlayableIntro } from '@/utils/cards';

interface PosterProps extends Pick<ImageProps, 'contentFit' | 'blurRadius'> {
  intro: PlayableIntro;
}

/** Fills its parent with the poster of `intro`, or with its thumbhash while there is none. */
export function Poster({ intro, contentFit = 'cover', blurRadius }: PosterProps) {
  return (
    <Image
      source={intro.posterUrl}
      accessibilityLabel=""
      placeholder={intro.thumbhash ? { thumbhash: intro.thumbhash } : undefined}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      blurRadius={blurRadius}
      style={StyleSheet.absoluteFill}
    />
  );
}
