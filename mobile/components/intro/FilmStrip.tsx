import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { useFilmStrip } from '@/hooks/profile/useFilmStrip';
import type { TrimmableClip } from '@/utils/localMedia';

const CROSSFADE_MS = 150;

export const FilmStrip = memo(function FilmStrip({ clip }: { clip: TrimmableClip }) {
  const frameUris = useFilmStrip(clip);
  return (
    <View className="flex-1 flex-row bg-raised">
      {frameUris.map((uri, index) => (
        <Image key={index} source={uri} accessibilityLabel="" transition={CROSSFADE_MS} style={{ flex: 1 }} />
      ))}
    </View>
  );
});
