import type { Notices } from '@/services/notices/types';

export const browserNotices: Notices = {};
