import type { Reminders } from './types';

export const deviceReminders: Reminders = {};
