import type { Reminders } from '@/services/reminders/types';

/** A closed browser tab cannot show a notification, so the schedule is only recorded for inspection. */
export const browserReminders: Reminders = {
  replaceReminders(reminders) {
    localStorage.setItem('second-take.reminders', JSON.stringify(reminders));
    return Promise.resolve();
  },
};
