import type { Realtime } from './types';

export const deviceRealtime: Realtime = {};
