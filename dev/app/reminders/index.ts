import type { Reminders } from '@/services/reminders/types';

export const browserReminders: Reminders = {};
