import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { createRef } from 'react';
import { Video } from 'react-native-compressor';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { deviceCapture } from '@/services/capture/device';

/** Keeps the module's real constants and components, and replaces the functions that call native code. */
function mockNativeCalls(moduleName, functionNames) {
  const mocks = Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
  return { ...jest.requireActual(moduleName), ...mocks };
}

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () =>
  mockNativeCalls('expo-image-picker', [
    'launchImageLibraryAsync',
    'launchCameraAsync',
    'requestMediaLibraryPermissionsAsync',
  ]),
);
jest.mock('expo-location', () =>
  mockNativeCalls('expo-location', [
    'requestForegroundPermissionsAsync',
    'getLastKnownPositionAsync',
    'getCurrentPositionAsync',
  ]),
);
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache/' } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const URI = 'file:///cache/clip.mov';

describe('permissions', () => {
  test.each([
    ['camera', Camera.requestCameraPermissionsAsync],
    ['microphone', Camera.requestMicrophonePermissionsAsync],
    ['library', ImagePicker.requestMediaLibraryPermissionsAsync],
    ['location', Location.requestForegroundPermissionsAsync],
  ])('%s resolves to the answer of its own prompt', async (permission, requestPermission) => {
    requestPermission.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
    expect(await deviceCapture.requestPermission(permission)).toBe(false);
    expect(await deviceCapture.requestPermission(permission)).toBe(true);
  });
});

describe('camera', () => {
  function renderCamera() {
    const ref = createRef();
    render(<deviceCapture.Camera ref={ref} facing="front" onReady={jest.fn()} onError={jest.fn()} />);
    return { camera: ref.current, cameraView: screen.UNSAFE_getByType(CameraView) };
  }

  test('opens in video mode, which recordAsync requires', () => {
    expect(renderCamera().cameraView.props).toMatchObject({ mode: 'video', facing: 'front' });
  });

  test('records H.264 with a duration limit', async () => {
    const { camera, cameraView } = renderCamera();
    const recordAsync = jest.spyOn(cameraView.instance, 'recordAsync').mockResolvedValue({ uri: URI });
    expect(await camera.recordVideo(30)).toBe(URI);
    expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 30, codec: 'avc1' });
  });
});

describe('picker', () => {
  test('downloads a video that is only in iCloud', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });
    expect(await deviceCapture.pickVideo()).toBe(URI);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mediaTypes: 'videos', shouldDownloadFromNetwork: true }),
    );
  });

  test('resolves to null when the video picker is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceCapture.pickVideo()).toBeNull();
  });

  test('limits a photo selection to maxCount', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await deviceCapture.pickPhotos('library', 4);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
    );
  });

  test('returns a photo from the camera', async () => {
    const photo = { uri: 'file:///cache/photo.jpg', width: 3024, height: 4032 };
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...photo, exif: null }] });
    expect(await deviceCapture.pickPhotos('camera', 4)).toEqual([photo]);
  });
});

describe('files', () => {
  function stubPlayerEvent(eventName, payload) {
    const player = {
      addListener: (name, listener) => name === eventName && listener(payload),
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  test.each([
    [{ exists: true, size: 2048 }, 2048],
    [{ exists: false, size: 0 }, null],
  ])('the size of %o is %s', async (file, expectedSize) => {
    File.mockReturnValue(file);
    expect(await deviceCapture.getFileSize(URI)).toBe(expectedSize);
  });

  test('the duration comes from the player’s metadata', async () => {
    stubPlayerEvent('sourceLoad', { duration: 21.4 });
    expect(await deviceCapture.getVideoDuration(URI)).toBe(21.4);
  });

  test('the player is released when the file is unreadable', async () => {
    const player = stubPlayerEvent('statusChange', { status: 'error', error: { message: 'Cannot open.' } });
    await expect(deviceCapture.getVideoDuration(URI)).rejects.toThrow('Cannot open.');
    expect(player.release).toHaveBeenCalled();
  });

  test('a frame is requested in whole milliseconds', async () => {
    await deviceCapture.extractFrame(URI, 1.23456);
    expect(getThumbnailAsync).toHaveBeenCalledWith(URI, expect.objectContaining({ time: 1235 }));
  });

  test('a portrait photo is resized by its height', async () => {
    const image = { saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }), release: jest.fn() };
    const context = {
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    const photo = { uri: 'file:///cache/photo.heic', width: 3024, height: 4032 };
    expect(await deviceCapture.resizePhoto(photo, 2560)).toBe('file:///cache/small.jpg');
    expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  });

  test('React Native’s FormData encodes the file part with a file name and a content type', async () => {
    const form = new NativeFormData();
    form.append('file', await deviceCapture.createFilePart(URI));
    expect(form.getParts()).toMatchObject([
      {
        uri: URI,
        headers: {
          'content-disposition': expect.stringContaining('filename='),
          'content-type': 'application/octet-stream',
        },
      },
    ]);
  });
});

describe('compressor', () => {
  beforeEach(() => File.mockImplementation((uri) => ({ uri, name: uri, move: jest.fn() })));

  const compressVideo = (signal) =>
    deviceCapture.compressVideo(URI, { maxSide: 1280, bitrate: 4_000_000, signal, onProgress: jest.fn() });

  test('uses manual mode, because automatic mode ignores the bitrate', async () => {
    Video.compress.mockResolvedValue('file:///cache/small.mp4');
    expect(await compressVideo(new AbortController().signal)).toBe('file:///cache/small.mp4');
    expect(Video.compress.mock.lastCall[1]).toMatchObject({
      compressionMethod: 'manual',
      maxSize: 1280,
      bitrate: 4_000_000,
    });
  });

  test('cancels the native export when the signal aborts', async () => {
    const controller = new AbortController();
    Video.compress.mockImplementation(async (_, { getCancellationId }) => {
      getCancellationId('export-1');
      controller.abort();
    });
    await compressVideo(controller.signal);
    expect(Video.cancelCompression).toHaveBeenCalledWith('export-1');
  });
});

describe('position', () => {
  test('prefers a recent cached fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 38.7, longitude: -9.1 } });
    expect(await deviceCapture.getPosition()).toEqual({ lat: 38.7, lng: -9.1 });
  });

  test('requests a fix when none is cached', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 41.1, longitude: -8.6 } });
    expect(await deviceCapture.getPosition()).toEqual({ lat: 41.1, lng: -8.6 });
  });
});
