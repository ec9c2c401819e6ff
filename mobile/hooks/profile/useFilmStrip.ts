import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import type { TrimmableClip } from '@/utils/localMedia';

const FRAME_COUNT = 8;

/** URIs of evenly spaced frames. The poster substitutes for a frame that is pending or cannot be extracted. */
export function useFilmStrip({ uri, durationSec, poster }: TrimmableClip): (string | undefined)[] {
  const { capture } = useServices();
  const [frameUris, setFrameUris] = useState<Record<number, string>>({});

  useEffect(() => {
    const controller = new AbortController();
    // Sequential, because a phone has only a few hardware decoders and the preview needs one.
    async function extractFrames() {
      for (let index = 0; index < FRAME_COUNT && !controller.signal.aborted; index++) {
        const timeSec = ((index + 0.5) / FRAME_COUNT) * durationSec;
        const frame = await capture.extractFrame(uri, timeSec).catch(() => null);
        if (frame) setFrameUris((current) => ({ ...current, [index]: frame.uri }));
      }
    }
    void extractFrames();
    return () => controller.abort();
  }, [capture, uri, durationSec]);

  return Array.from({ length: FRAME_COUNT }, (_, index) => frameUris[index] ?? poster?.uri);
}
