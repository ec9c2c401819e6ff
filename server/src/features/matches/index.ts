import type { Feature } from '../../platform/feature';

export const matches: Feature = {};
