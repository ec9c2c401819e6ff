import type { Sharing } from '@/services/sharing/types';

export const browserSharing: Sharing = {};
