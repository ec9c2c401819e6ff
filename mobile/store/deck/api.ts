import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { defineRoute } from '@/store/api/route';

const PROFILE_CACHE_SEC = 60;

export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Mutations, because the deck slice stores these responses and the query cache must not keep a second copy.
    discover: build.mutation(defineRoute(endpoints.discover)),
    recheckCards: build.mutation(defineRoute(endpoints.recheckCards)),

    swipe: build.mutation({
      ...defineRoute(endpoints.swipe),
      invalidatesTags: (reply) => (reply?.match ? ['Matches'] : []),
    }),
    rewind: build.mutation(defineRoute(endpoints.rewind)),
    recordView: build.mutation(defineRoute(endpoints.recordView)),
    getProfile: build.query({
      ...defineRoute(endpoints.getProfile),
      providesTags: ['Profile'],
      keepUnusedDataFor: PROFILE_CACHE_SEC,
    }),
  }),
});

export const { useGetProfileQuery, useRecordViewMutation } = deckApi;
