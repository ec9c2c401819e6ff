import type { Card } from '@second-take/contract';
import { Image } from 'expo-image';
import { useEffect } from 'react';

/** Caches each card's small first photo, one at a time, so that the deck still shows faces offline. */
export function usePhotoPrefetch(cards: Card[], isEnabled: boolean): void {
  useEffect(() => {
    let isCancelled = !isEnabled;
    async function prefetchPhotos() {
      for (const url of cards.flatMap(({ photos }) => photos[0]?.smallUrl ?? [])) {
        if (isCancelled) return;
        await Image.prefetch(url, 'disk');
      }
    }
    void prefetchPhotos();
    return () => {
      isCancelled = true;
    };
  }, [cards, isEnabled]);
}
