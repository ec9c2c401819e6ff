import { Notice } from '@second-take/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getReminderIdentifier } from '@/services/reminders/device';
import { createNotificationChannel, NOTIFICATION_CHANNEL_ID } from './channel';
import { createLocalPushGateway } from './localPushGateway';
import type { Notices } from './types';

const targetSchema = Notice.pick({ kind: true, matchId: true, dateId: true });

const parseTarget = ({ request }: Notifications.Notification) =>
  targetSchema.safeParse(request.content.data).data;

// No notification handler is set, so the OS presents nothing in the foreground, where the app shows a banner.
export const deviceNotices: Notices = {
  createPushGateway: (client, realtime) => createLocalPushGateway(client, realtime, Platform.OS),

  async requestPermission() {
    await createNotificationChannel();
    await Notifications.requestPermissionsAsync();
  },

  async presentNotice({ id, title, body, kind, matchId, dateId }) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return false;
    await createNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      // The server's reminder replaces the one that this device scheduled for the same date.
      identifier: kind === 'rating_reminder' && dateId ? getReminderIdentifier(dateId) : id,
      content: { title, body, sound: true, data: { kind, matchId, dateId } },
      trigger: { channelId: NOTIFICATION_CHANNEL_ID },
    });
    return true;
  },

  async dismissNotifications(matchId) {
    if (matchId === undefined) return Notifications.dismissAllNotificationsAsync();
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (parseTarget(notification)?.matchId === matchId) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const target = parseTarget(response.notification);
      if (target) onTap(target);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
