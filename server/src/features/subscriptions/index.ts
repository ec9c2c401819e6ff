import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { recheckSubscriptions } from './renewals';
import { verifyReceipt } from './verify';

export { type Entitlement, isSubscriber, subscriptionOf } from './entitlement';

export const subscriptions: Feature = {
  routes({ ctx, route }) {
    route(endpoints.verifySubscription, ({ caller, body }) => verifyReceipt(ctx, caller.id, body.receipt));
  },
  chores: [recheckSubscriptions],
};
