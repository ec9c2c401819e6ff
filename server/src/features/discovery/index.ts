import type { Feature } from '../../platform/feature';

export { likesLeft } from './like-quota';

export const discovery: Feature = {};
