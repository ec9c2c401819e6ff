import type { Realtime } from '@/services/realtime/types';

export const browserRealtime: Realtime = {};
