import { endpoints } from '@second-take/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceNotices } from '@/services/notices/device';
import { deviceRealtime } from '@/services/realtime/device';
import { buildId } from '../app-logic/support/builders';
import { buildNotice } from '../app-logic/support/chatBackend';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notice = buildNotice();
const target = { kind: notice.kind, matchId: notice.matchId, dateId: null };
const buildNotification = (identifier, data) => ({ request: { identifier, content: { data } } });

function openDeviceSocket() {
  const socket = { send: jest.fn(), close: jest.fn() };
  global.WebSocket = jest.fn(() => socket);
  deviceRealtime.connect({ apiUrl: 'https://server.invalid/', getAccessToken: () => 'secret' });
  socket.onopen();
  return socket;
}

afterEach(() => {
  deviceRealtime.disconnect();
  jest.clearAllMocks();
});

describe('socket', () => {
  test('the handshake carries the token in the bearer header only', () => {
    openDeviceSocket();
    expect(WebSocket).toHaveBeenCalledWith('wss://server.invalid/ws', undefined, {
      headers: { Authorization: 'Bearer secret' },
    });
  });

  test('malformed and unknown frames are skipped', () => {
    const socket = openDeviceSocket();
    const onEvent = jest.fn();
    const unsubscribe = deviceRealtime.subscribe({ onEvent });

    for (const data of ['{', '{"type":"unknown"}', '{"type":"view.new"}']) socket.onmessage({ data });
    unsubscribe();

    expect(onEvent.mock.calls).toEqual([[{ type: 'view.new' }]]);
  });
});

describe('local push gateway', () => {
  test('register stores the token with the platform', async () => {
    const client = { callEndpoint: jest.fn() };
    await deviceNotices.createPushGateway(client, deviceRealtime).register('token');
    expect(client.callEndpoint).toHaveBeenCalledWith(endpoints.registerDevice, {
      body: { token: 'token', platform: Platform.OS },
    });
  });

  test('stored and live notices are delivered in chronological order', async () => {
    const [older, newer, live] = [1, 2, 3].map((index) => buildNotice({ id: buildId(index) }));
    const client = { callEndpoint: async () => ({ items: [newer, older] }) };
    const callback = jest.fn();
    const unsubscribe = deviceNotices.createPushGateway(client, deviceRealtime).onNotification(callback);

    const socket = openDeviceSocket();
    await jest.advanceTimersByTimeAsync(0);
    socket.onmessage({ data: JSON.stringify({ type: 'notice.new', notice: live }) });
    unsubscribe();

    expect(callback.mock.calls.flat()).toEqual([older, newer, live]);
  });
});

describe('local notifications', () => {
  test('requesting permission creates a channel on Android only', async () => {
    await deviceNotices.requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test('a notice is presented with its target', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await deviceNotices.presentNotice(notice)).toBe(true);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: notice.id,
      content: { title: 'Maya', body: 'Sent you a message.', sound: true, data: target },
      trigger: { channelId: 'activity' },
    });
  });

  test('nothing is presented without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await deviceNotices.presentNotice(notice)).toBe(false);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('dismissing by match leaves other notifications', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      buildNotification('other', { ...target, matchId: buildId(101) }),
      buildNotification('matching', target),
    ]);
    await deviceNotices.dismissNotifications(notice.matchId);
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['matching']]);
  });

  test('the tap that launched the app is consumed', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification('launch', target),
    });
    const onTap = jest.fn();
    deviceNotices.subscribeToTaps(onTap);
    expect(onTap).toHaveBeenCalledWith(target);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
