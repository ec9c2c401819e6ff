import type { Capture } from '@/services/capture/types';

export const browserCapture: Capture = {};
