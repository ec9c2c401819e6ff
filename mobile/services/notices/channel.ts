import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

export const NOTIFICATION_CHANNEL_ID = 'activity';

/** Idempotent. Android 13 does not show the permission prompt until a channel exists. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Messages, matches and dates',
    importance: AndroidImportance.HIGH,
  });
}
