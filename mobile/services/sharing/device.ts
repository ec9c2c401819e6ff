import type { Sharing } from './types';

export const deviceSharing: Sharing = {};
