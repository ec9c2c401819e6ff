import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = 'app.secondtake';
const BLACK = '#000000';

// expo-camera and expo-image-picker write the same Info.plist keys, so both get the same values.
const capturePermissions = {
  cameraPermission: 'Second Take uses your camera to record your intro and take your profile photos.',
  microphonePermission: 'Second Take uses your microphone so that people can hear your intro.',
};

const withApplicationAttributes = (config: ExpoConfig): ExpoConfig =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    // The UI is English only. Without this, Android mirrors its layout under a right-to-left system language.
    application.$['android:supportsRtl'] = 'false';
    // TAndroidLame, a dependency of react-native-compressor, sets both to `true`, which fails the manifest merge.
    application.$['tools:replace'] = 'android:allowBackup,android:supportsRtl';
    return manifestConfig;
  });

const createBaseConfig = (imageDirectory: string): ExpoConfig => ({
  name: 'Second Take',
  slug: 'second-take',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: `${imageDirectory}/icon.png`,
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Excludes cached messages from cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${imageDirectory}/adaptive-icon.png`,
      monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
      backgroundColor: BLACK,
    },
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${imageDirectory}/splash.png`, imageWidth: 180, backgroundColor: BLACK },
    ],
    ['expo-camera', { ...capturePermissions, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        ...capturePermissions,
        photosPermission: 'Second Take opens your library so that you can choose your photos and intro.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Second Take uses your rough location to find people nearby. Nobody sees where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png` }],
    'expo-video',
    '@react-native-community/datetimepicker',
  ],
});

export const createAppConfig = (imageDirectory: string): ExpoConfig =>
  withApplicationAttributes(createBaseConfig(imageDirectory));

export default function createReleaseConfig(): ExpoConfig {
  const hasApiUrl = /^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (process.env.NODE_ENV === 'production' && !hasApiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be an http(s) URL, such as https://api.example.com.');
  }
  return createAppConfig('./assets/images');
}
