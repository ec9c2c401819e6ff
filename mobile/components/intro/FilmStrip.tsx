import { memo } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui';
import { useFilmStrip } from '@/hooks/profile/useFilmStrip';
import type { TrimmableClip } from '@/utils/localMedia';

export const FilmStrip = memo(function FilmStrip({ clip }: { clip: TrimmableClip }) {
  const frameUris = useFilmStrip(clip);
  return (
    <View className="flex-1 flex-row">
      {frameUris.map((uri, index) => (
        <Photo key={index} uri={uri} className="flex-1" />
      ))}
    </View>
  );
});
