import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';
import { Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { compressVideo } from '@/services/capture/mediaFiles';
import { resetDeviceMediaCache } from '@/services/mediaCache/device';

jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe('resetting the media cache', () => {
  test('deletes downloaded photos and videos', async () => {
    await resetDeviceMediaCache();
    expect(clearDiskCache).toHaveBeenCalled();
    expect(clearVideoCacheAsync).toHaveBeenCalled();
  });

  test.each([
    'Camera/clip.mov',
    'ImagePicker/photo.heic',
    'ImageManipulator/photo.jpg',
    'VideoThumbnails/frame.jpg',
  ])('deletes %s', async (path) => {
    const file = createFile(Paths.cache, path);
    await resetDeviceMediaCache();
    expect(file.exists).toBe(false);
  });

  test('deletes a compressed clip', async () => {
    const outputDirectory = Platform.select({ ios: 'file:///tmp/', android: Paths.cache });
    Video.compress.mockResolvedValue(createFile(outputDirectory, 'compressed.mp4').uri);
    const compressedFile = new File(await compressVideo('file:///clip.mov', {}));
    expect(compressedFile.exists).toBe(true);
    await resetDeviceMediaCache();
    expect(compressedFile.exists).toBe(false);
  });

  test('keeps the files of other modules', async () => {
    const font = createFile(Paths.cache, 'ExponentAsset-font.ttf');
    await resetDeviceMediaCache();
    expect(font.exists).toBe(true);
  });
});

test('a clip that the compressor returns unchanged is not moved', async () => {
  const { uri } = createFile(Paths.cache, 'ImagePicker/clip.mov');
  Video.compress.mockResolvedValue(uri);
  expect(await compressVideo(uri, {})).toBe(uri);
});
