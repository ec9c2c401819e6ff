import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@/app/createApp';
import { deviceServices } from '@/services/device';
import { sampleBilling } from './billing';
import { browserCapture } from './capture';
import { browserCore } from './core';
import { ignoreInterruptedPlayback } from './ignoreInterruptedPlayback';
import { browserNotices } from './notices';
import { browserRealtime } from './realtime';
import { browserReminders } from './reminders';
import { browserSharing } from './sharing';
import { withPhoneColumn } from './withPhoneColumn';

declare global {
  /** Set by browser tests, so that one bundle can use a different server in each test. */
  var SECOND_TAKE_API_URL: string | undefined;
}

const apiUrl = globalThis.SECOND_TAKE_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. `npm run dev` sets it.');

const services = { ...deviceServices, apiUrl, billing: sampleBilling };

const browserStandIns = {
  ...browserCore,
  capture: browserCapture,
  notices: browserNotices,
  realtime: browserRealtime,
  reminders: browserReminders,
  // The browser manages its own HTTP cache.
  resetMediaCache: () => Promise.resolve(),
  sharing: browserSharing,
};

if (Platform.OS === 'web') {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlayback, { capture: true });
  registerRootComponent(withPhoneColumn(createApp({ ...services, ...browserStandIns })));
} else {
  registerRootComponent(createApp(services));
}
