import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { NOTIFICATION_CHANNEL_ID } from '@/services/notices/channel';
import { deviceNotices } from '@/services/notices/device';
import { deviceReminders } from '@/services/reminders/device';
import { deviceSharing } from '@/services/sharing/device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: async (request) => void mockRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void mockRequests.delete(identifier),
}));

const mockRequests = new Map();
const REMINDER = { dateId: 'date-1', matchId: 'match-1', dueAt: new Date('2099-01-01T07:00:00Z') };

describe('deviceReminders', () => {
  beforeEach(() => {
    mockRequests.clear();
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test('schedules a notification at dueAt, with the data that opens the rating', async () => {
    await deviceReminders.replaceReminders([REMINDER]);
    expect([...mockRequests.values()]).toMatchObject([
      {
        content: { data: { kind: 'rating_reminder', dateId: 'date-1', matchId: 'match-1' } },
        trigger: { type: 'date', date: REMINDER.dueAt, channelId: NOTIFICATION_CHANNEL_ID },
      },
    ]);
  });

  test('the server’s reminder for the same date does not add a second notification', async () => {
    await deviceReminders.replaceReminders([REMINDER]);
    await deviceNotices.presentNotice({ id: 'notice-1', kind: 'rating_reminder', dateId: REMINDER.dateId });
    expect(mockRequests.size).toBe(1);
  });

  test('cancels only rating reminders', async () => {
    mockRequests.set('other', { identifier: 'other' });
    await deviceReminders.replaceReminders([REMINDER]);
    await deviceReminders.replaceReminders([]);
    expect([...mockRequests.keys()]).toEqual(['other']);
  });

  test('applies overlapping updates in order', async () => {
    await Promise.all([deviceReminders.replaceReminders([REMINDER]), deviceReminders.replaceReminders([])]);
    expect(mockRequests.size).toBe(0);
  });

  test('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await deviceReminders.replaceReminders([REMINDER]);
    expect(mockRequests.size).toBe(0);
  });
});

describe('deviceSharing', () => {
  test('passes text to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await deviceSharing.shareText('I’m meeting Inês.');
    expect(share).toHaveBeenCalledWith({ message: 'I’m meeting Inês.' });
  });

  test('deleteSharedFiles deletes a shared file', async () => {
    await deviceSharing.shareFile({ fileName: 'export.json', mimeType: 'application/json', content: '{}' });
    const [uri] = shareAsync.mock.lastCall;
    expect(new File(uri).exists).toBe(true);

    deviceSharing.deleteSharedFiles();

    expect(new File(uri).exists).toBe(false);
  });

  test('shares the latest content when a file name is reused', async () => {
    const file = { fileName: 'export.json', mimeType: 'application/json' };
    await deviceSharing.shareFile({ ...file, content: '{"name":"Maximiliana"}' });
    await deviceSharing.shareFile({ ...file, content: '{"name":"Inês"}' });

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/export\.json$/), {
      mimeType: 'application/json',
    });
    const [uri] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe('{"name":"Inês"}');
  });
});
