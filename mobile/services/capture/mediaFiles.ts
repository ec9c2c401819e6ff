import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type * as Compressor from 'react-native-compressor';
import type { LocalImage } from '@/utils/localMedia';
import type { CompressionOptions } from './types';

export function getFileSize(uri: string): Promise<number | null> {
  const file = new File(uri);
  return Promise.resolve(file.exists ? file.size : null);
}

/** Uses a player, because expo-camera does not report the duration of a recording. */
export async function getVideoDuration(uri: string): Promise<number> {
  const player = createVideoPlayer(uri);
  try {
    return await new Promise((resolve, reject) => {
      player.addListener('sourceLoad', ({ duration }) => resolve(duration));
      player.addListener('statusChange', ({ error }) => {
        if (error) reject(new Error(error.message));
      });
    });
  } finally {
    player.release();
  }
}

export const extractFrame = (uri: string, timeSec: number): Promise<LocalImage> =>
  getThumbnailAsync(uri, { time: Math.round(timeSec * 1000), quality: 0.6 });

export async function compressVideo(uri: string, options: CompressionOptions): Promise<string> {
  const { maxSide, bitrate, signal, onProgress } = options;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded on first use, because Expo Go lacks the native module
  const { Video } = require('react-native-compressor') as typeof Compressor;
  return Video.compress(
    uri,
    {
      compressionMethod: 'manual',
      maxSize: maxSide,
      bitrate,
      progressDivider: 1,
      getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  );
}

export async function resizePhoto({ uri, width, height }: LocalImage, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize(width > height ? { width: maxSide } : { height: maxSide }).renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

/**
 * React Native's `FormData` streams a `{ uri, name, type }` object from disk, although the DOM types accept
 * only a `Blob`. Android requires `type`. The server ignores it and detects the format from the content.
 */
export const createFilePart = (uri: string): Promise<Blob> =>
  Promise.resolve({ uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob);
