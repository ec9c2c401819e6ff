import type { Billing } from './billing/types';
import type { Capture } from './capture/types';
import type { CoreServices } from './core/types';
import type { Notices } from './notices/types';
import type { Realtime } from './realtime/types';
import type { Reminders } from './reminders/types';
import type { Sharing } from './sharing/types';

/** The app's injected dependencies. An entry file passes them to `createApp`. */
export interface Services extends CoreServices {
  apiUrl: string;
  capture: Capture;
  notices: Notices;
  realtime: Realtime;
  reminders: Reminders;
  sharing: Sharing;
  /** Deletes cached photos and videos, both downloaded and captured on this device. */
  resetMediaCache: () => Promise<void>;
  /** Null while subscriptions are not on sale. */
  billing: Billing | null;
}
