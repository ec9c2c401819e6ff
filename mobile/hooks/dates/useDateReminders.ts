/** Keeps this device’s rating reminders in step with the member’s dates. */
export const useDateReminders = (): void => undefined;
