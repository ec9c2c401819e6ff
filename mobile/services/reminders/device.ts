import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createNotificationChannel, NOTIFICATION_CHANNEL_ID } from '@/services/notices/channel';
import type { RatingReminder } from '@/utils/dates';
import type { Reminders } from './types';

const IDENTIFIER_PREFIX = 'rating-reminder:';

export const getReminderIdentifier = (dateId: string): string => IDENTIFIER_PREFIX + dateId;

async function cancelReminders() {
  const identifiers = (await getAllScheduledNotificationsAsync())
    .map(({ identifier }) => identifier)
    .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX));
  await Promise.all(identifiers.map((identifier) => cancelScheduledNotificationAsync(identifier)));
}

const scheduleReminder = ({ dateId, matchId, dueAt }: RatingReminder) =>
  scheduleNotificationAsync({
    identifier: getReminderIdentifier(dateId),
    // The text appears on the lock screen, so it contains no name.
    content: {
      title: 'How was your date?',
      body: 'Would you date them again? Your answer is private.',
      data: { kind: 'rating_reminder', dateId, matchId },
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: dueAt, channelId: NOTIFICATION_CHANNEL_ID },
  });

async function rescheduleReminders(reminders: RatingReminder[]) {
  await cancelReminders();
  const { granted } = await getPermissionsAsync();
  if (!granted) return;
  await createNotificationChannel();
  await Promise.all(reminders.map(scheduleReminder));
}

let previousUpdate: Promise<void> = Promise.resolve();

export const deviceReminders: Reminders = {
  // Updates are serialised, so that one in progress cannot schedule a reminder after a sign-out.
  replaceReminders(reminders) {
    previousUpdate = Promise.allSettled([previousUpdate]).then(() => rescheduleReminders(reminders));
    return previousUpdate;
  },
};
