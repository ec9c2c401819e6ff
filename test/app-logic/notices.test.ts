import { beforeEach, expect, test, vi } from 'vitest';
import { selectNextCelebration } from '@/store/dates/slice';
import { memberBlocked } from '@/store/events';
import { selectBanners } from '@/store/notices/slice';
import { markNoticesSeen, receiveNotice } from '@/store/notices/thunks';
import { buildId, buildMe } from './support/builders';
import { advanceTime, createChatEnvironment, startChatApp } from './support/chatApp';
import { buildNotice } from './support/chatBackend';

vi.useFakeTimers();
beforeEach(() => void vi.clearAllTimers());

const notice = buildNotice();
const receiveInForeground = (received) => receiveNotice(received, { isAppActive: true });
const receiveInBackground = (received) => receiveNotice(received, { isAppActive: false });

test('a notice that is delivered twice queues one banner', async () => {
  const { dispatch, select } = await startChatApp();
  await dispatch(receiveInForeground(notice));
  await dispatch(receiveInForeground(notice));
  expect(select(selectBanners)).toEqual([notice]);
});

test('a seen notice is not shown again after a restart', async () => {
  const app = await startChatApp();
  app.dispatch(markNoticesSeen([notice]));
  const { dispatch, select } = await app.restartApp();

  await dispatch(receiveInForeground(notice));

  expect(select(selectBanners)).toEqual([]);
});

test('in the background, a notice becomes a local notification instead of a banner', async () => {
  const { device, dispatch, select } = await startChatApp();
  await dispatch(receiveInBackground(notice));
  expect(device.notices.presentedNotices).toEqual([notice]);
  expect(select(selectBanners)).toEqual([]);
});

test('in the background without permission, a notice is queued as a banner', async () => {
  const { device, dispatch, select } = await startChatApp();
  device.notices.isPermissionGranted = false;
  await dispatch(receiveInBackground(notice));
  expect(select(selectBanners)).toEqual([notice]);
});

test('a notice that the OS fails to present is queued as a banner', async () => {
  const { device, dispatch, select } = await startChatApp();
  device.notices.presentNotice = () => Promise.reject(new Error('scheduleNotificationAsync failed.'));
  await dispatch(receiveInBackground(notice));
  expect(select(selectBanners)).toEqual([notice]);
});

test.each([
  ['message', 'notifyMessages'],
  ['match', 'notifyMatches'],
  ['view', 'notifyViews'],
  ['views_daily', 'notifyViews'],
])('a %s notice is not shown when %s is off', async (kind, setting) => {
  const me = buildMe({ settings: { ...buildMe().settings, [setting]: false } });
  const { dispatch, select } = await startChatApp(createChatEnvironment({ me }));
  await dispatch(receiveInForeground(buildNotice({ kind })));
  expect(select(selectBanners)).toEqual([]);
});

test('a notice about the open chat is marked as seen without a banner', async () => {
  const { backend, server, openChat, dispatch, select } = await startChatApp();
  openChat(backend.maya);

  await dispatch(receiveInForeground(notice));
  await advanceTime();

  expect(select(selectBanners)).toEqual([]);
  expect(server.getRequests('markNoticesSeen')).toMatchObject([{ body: { ids: [notice.id] } }]);
});

test('opening a chat dismisses its local notification', async () => {
  const { backend, device, openChat, dispatch } = await startChatApp();
  await dispatch(receiveInBackground(notice));
  openChat(backend.maya);
  expect(device.notices.presentedNotices).toEqual([]);
});

test('blocking a member removes their banner', async () => {
  const { backend, dispatch, select } = await startChatApp();
  await dispatch(receiveInForeground(notice));
  dispatch(memberBlocked(backend.maya.profile));
  expect(select(selectBanners)).toEqual([]);
});

test('a backlog keeps moderation notices and the latest three activity notices', async () => {
  const { dispatch, select } = await startChatApp();
  const kinds = ['moderation', 'view', 'view', 'match', 'message', 'view'];
  for (const [index, kind] of kinds.entries())
    await dispatch(receiveInForeground(buildNotice({ id: buildId(index), kind })));
  expect(select(selectBanners).map(({ kind }) => kind)).toEqual(['moderation', 'match', 'message', 'view']);
});

test('a mutual yes queues the celebration instead of a banner', async () => {
  const { dispatch, select } = await startChatApp();
  await dispatch(receiveInForeground(buildNotice({ kind: 'mutual_yes', dateId: buildId(500) })));
  expect(select(selectNextCelebration)).toMatchObject({ dateId: buildId(500) });
  expect(select(selectBanners)).toEqual([]);
});
