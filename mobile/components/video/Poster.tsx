import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

interface PosterProps extends Pick<ImageProps, 'contentFit' | 'blurRadius'> {
  uri: string | undefined;
  /** Shown until `uri` has loaded. Only the bottom layer sets it, because it hides the layers beneath. */
  thumbhash?: string;
}

/** Fills its parent with an intro's poster. */
export function Poster({ uri, thumbhash, contentFit = 'cover', blurRadius }: PosterProps) {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      placeholder={thumbhash ? { thumbhash } : undefined}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      blurRadius={blurRadius}
      style={StyleSheet.absoluteFill}
    />
  );
}
