import type { Notices } from './types';

export const deviceNotices: Notices = {};
