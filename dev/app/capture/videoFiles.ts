import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';
import type { CompressionOptions } from '@/services/capture/types';

const openInput = (blob: Blob) => new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });

/** `HTMLVideoElement.duration` is `Infinity` for a MediaRecorder file, so this parses the container. */
export const getVideoDuration = (blob: Blob): Promise<number> => openInput(blob).computeDuration();

export async function compressVideo(blob: Blob, options: CompressionOptions): Promise<string> {
  const { maxSide, bitrate, signal, onProgress } = options;
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: openInput(blob),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    video: async (track) => {
      const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()]);
      const size =
        width > height ? { width: Math.min(width, maxSide) } : { height: Math.min(height, maxSide) };
      return { ...size, quality: new Quality({ bitrate }) };
    },
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
    throw new Error('This browser cannot transcode the video track.');
  }
  conversion.onProgress = onProgress;
  signal.addEventListener('abort', () => void conversion.cancel());
  await conversion.execute();
  return URL.createObjectURL(new Blob([target.buffer ?? ''], { type: 'video/mp4' }));
}
