import { endpoints } from '@second-take/contract';
import type { StorePlan } from '@/services/billing/types';
import type { Services } from '@/services/types';
import { api } from '@/store/api';
import { defineRoute } from '@/store/api/route';
import type { Failure } from '@/utils/failure';

export const STORE_UNAVAILABLE: Failure = {
  code: 'unavailable',
  message: 'We couldn’t reach the store. Check your connection and try again.',
};

export interface StoreOffer {
  /** Empty while subscriptions are not on sale. */
  plans: StorePlan[];
  hasStoreSubscription: boolean;
}

export const plusApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStoreOffer: build.query<StoreOffer, undefined>({
      async queryFn(_, { extra }) {
        const { billing } = (extra as { services: Services }).services;
        if (!billing) return { data: { plans: [], hasStoreSubscription: false } };
        try {
          const [plans, status] = await Promise.all([billing.getPlans(), billing.status()]);
          return { data: { plans, hasStoreSubscription: status === 'active' } };
        } catch {
          return { error: STORE_UNAVAILABLE };
        }
      },
      // A cached price could differ from the one that the store charges.
      keepUnusedDataFor: 0,
    }),
    verifySubscription: build.mutation({
      ...defineRoute(endpoints.verifySubscription),
      invalidatesTags: (subscription) => (subscription ? ['Me'] : []),
    }),
  }),
});

export const { useGetStoreOfferQuery } = plusApi;
