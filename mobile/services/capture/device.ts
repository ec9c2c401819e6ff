import type { Position } from '@second-take/contract';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { DeviceCamera } from './DeviceCamera';
import * as mediaFiles from './mediaFiles';
import { pickPhotos, pickVideo } from './picker';
import type { Capture, Permission } from './types';

const MAX_POSITION_AGE_MS = 10 * 60_000;

const PERMISSION_REQUESTS: Record<Permission, () => Promise<{ granted: boolean }>> = {
  camera: Camera.requestCameraPermissionsAsync,
  microphone: Camera.requestMicrophonePermissionsAsync,
  library: ImagePicker.requestMediaLibraryPermissionsAsync,
  location: Location.requestForegroundPermissionsAsync,
};

/** The server snaps the position to a 1 km grid, so a cached or low-accuracy fix is sufficient. */
async function getPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceCapture: Capture = {
  requestPermission: async (permission) => (await PERMISSION_REQUESTS[permission]()).granted,
  openSettings: () => Linking.openSettings(),
  getPosition,
  Camera: DeviceCamera,
  pickVideo,
  pickPhotos,
  ...mediaFiles,
};
