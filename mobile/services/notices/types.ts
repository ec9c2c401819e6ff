import type { Notice } from '@second-take/contract';
import type { ApiClient } from '@/services/api/client';
import type { Realtime } from '@/services/realtime/types';

export interface PushGateway {
  /** Stores this device's `token` on the server. */
  register: (token: string) => Promise<void>;
  /** A notice can be delivered more than once. Returns the unsubscribe function. */
  onNotification: (callback: (notice: Notice) => void) => () => void;
}

/** The fields that determine which screen a notice opens. */
export type NoticeTarget = Pick<Notice, 'kind' | 'matchId' | 'dateId'>;

/** The notification centre of the OS. */
export interface LocalNotifications {
  requestPermission: () => Promise<void>;
  /** Resolves to false if permission has not been granted. */
  presentNotice: (notice: Notice) => Promise<boolean>;
  /** Dismisses the notifications about `matchId`, or all of them if it is omitted. */
  dismissNotifications: (matchId?: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: (target: NoticeTarget) => void) => () => void;
}

export interface Notices extends LocalNotifications {
  createPushGateway: (client: ApiClient, realtime: Realtime) => PushGateway;
}
