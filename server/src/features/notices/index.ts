import type { Feature } from '../../platform/feature';

export const notices: Feature = {};
