import type { Capture } from './types';

export const deviceCapture: Capture = {};
