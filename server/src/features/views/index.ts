import type { Feature } from '../../platform/feature';

export const views: Feature = {};
