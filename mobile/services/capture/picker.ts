import * as ImagePicker from 'expo-image-picker';
import type { LocalImage } from '@/utils/localMedia';
import type { PhotoSource } from './types';

export async function pickVideo(): Promise<string | null> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'videos',
    // By default iOS transcodes HEVC before it returns, and rejects a video that is only in iCloud.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return assets?.[0]?.uri ?? null;
}

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<LocalImage[]> {
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({
          mediaTypes: 'images',
          cameraType: ImagePicker.CameraType.front,
        })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
          shouldDownloadFromNetwork: true,
        });
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}
