import { deviceNotices } from '@/services/notices/device';
import type { Notices } from '@/services/notices/types';

/** Behaves like a phone without notification permission, so every notice is shown as a banner. */
export const browserNotices: Notices = {
  ...deviceNotices,
  requestPermission: () => Promise.resolve(),
  presentNotice: () => Promise.resolve(false),
  dismissNotifications: () => Promise.resolve(),
  subscribeToTaps: () => () => undefined,
};
