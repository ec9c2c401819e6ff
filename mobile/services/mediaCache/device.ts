import { Image } from 'expo-image';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';

// expo-video persists this limit. Its default is 1 GB.
const MAX_VIDEO_CACHE_BYTES = 128 * 2 ** 20;

/** Rejects while any video player exists. */
export async function resetDeviceMediaCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), clearVideoCacheAsync()]);
  await setVideoCacheSizeAsync(MAX_VIDEO_CACHE_BYTES);
}
