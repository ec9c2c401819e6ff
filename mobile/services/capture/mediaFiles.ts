import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import type * as Compressor from 'react-native-compressor';
import type { LocalImage } from '@/utils/localMedia';
import type { CompressionOptions } from './types';

// Where expo-camera, expo-image-picker, expo-image-manipulator and expo-video-thumbnails write, in `Paths.cache`.
const OUTPUT_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'VideoThumbnails'];

/** Deletes every recorded, picked, resized and compressed file, and every extracted frame. */
export function deleteCapturedFiles(): void {
  for (const entry of Paths.cache.list()) {
    // Compressed clips, including the partial output of a cancelled compression on Android, have no subdirectory.
    const isCaptured =
      entry instanceof Directory ? OUTPUT_DIRECTORY_NAMES.includes(entry.name) : entry.extension === '.mp4';
    if (isCaptured) entry.delete();
  }
}

/** On iOS, the compressor writes to the temporary directory, which `deleteCapturedFiles` does not cover. */
async function moveOutputToCache(outputUri: string, sourceUri: string): Promise<string> {
  const output = new File(outputUri);
  // After a failed export, the compressor resolves to its source, which a retry still needs.
  if (output.name !== new File(sourceUri).name) await output.move(Paths.cache);
  return output.uri;
}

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
  const outputUri = await Video.compress(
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
  return Platform.OS === 'ios' ? moveOutputToCache(outputUri, uri) : outputUri;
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
