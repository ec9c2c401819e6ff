import type { Feature } from '../../platform/feature';

export const dates: Feature = {};
