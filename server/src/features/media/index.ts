import type { Feature } from '../../platform/feature';

export { toMedia } from './present';
export { loadOwnMedia, loadPublishedMedia } from './queries';

export const media: Feature = {};
