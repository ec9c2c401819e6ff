import type { RatingReminder } from '@/utils/dates';

/** Rating reminders scheduled on this device, which fire also while the app is closed. */
export interface Reminders {
  /** Schedules `reminders` and cancels every other rating reminder. */
  replaceReminders: (reminders: RatingReminder[]) => Promise<void>;
}
