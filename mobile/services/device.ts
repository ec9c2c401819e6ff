import { deviceCapture } from './capture/device';
import { deviceCore } from './core/device';
import { resetDeviceMediaCache } from './mediaCache/device';
import { deviceNotices } from './notices/device';
import { deviceRealtime } from './realtime/device';
import { deviceReminders } from './reminders/device';
import { deviceSharing } from './sharing/device';
import type { Services } from './types';

export const deviceServices: Omit<Services, 'apiUrl' | 'billing'> = {
  ...deviceCore,
  capture: deviceCapture,
  notices: deviceNotices,
  realtime: deviceRealtime,
  reminders: deviceReminders,
  resetMediaCache: resetDeviceMediaCache,
  sharing: deviceSharing,
};
