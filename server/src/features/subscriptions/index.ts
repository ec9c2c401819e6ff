import type { Feature } from '../../platform/feature';

export { subscriptionOf } from './entitlement';

export const subscriptions: Feature = {};
