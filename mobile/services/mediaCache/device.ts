import { Image } from 'expo-image';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { deleteCapturedFiles } from '@/services/capture/mediaFiles';

// expo-video persists this limit. Its default is 1 GB.
const MAX_VIDEO_CACHE_BYTES = 128 * 2 ** 20;

/** Rejects while any video player exists. */
export async function resetDeviceMediaCache(): Promise<void> {
  deleteCapturedFiles();
  await Promise.all([Image.clearDiskCache(), clearVideoCacheAsync()]);
  await setVideoCacheSizeAsync(MAX_VIDEO_CACHE_BYTES);
}
