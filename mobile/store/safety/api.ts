import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';
import { memberBlocked } from '@/store/events';

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.infiniteQuery({ ...definePagedRoute(endpoints.listBlocks), providesTags: ['Blocks'] }),
    blockMember: build.mutation({
      ...defineRoute(endpoints.block),
      // Invalidation evicts unused entries, so a failed request must not invalidate the offline cache.
      invalidatesTags: (_, error) =>
        error ? [] : ['Blocks', 'Dates', 'Matches', 'PastMatches', 'Profile', 'Views'],
      async onQueryStarted({ body }, { dispatch, queryFulfilled }) {
        const [{ status }] = await Promise.allSettled([queryFulfilled]);
        if (status === 'fulfilled') dispatch(memberBlocked(body));
      },
    }),
    unblockMember: build.mutation({
      ...defineRoute(endpoints.unblock),
      invalidatesTags: (_, error) => (error ? [] : ['Blocks', 'Dates', 'Views']),
    }),
    reportMember: build.mutation(defineRoute(endpoints.report)),
  }),
});

export const {
  useListBlocksInfiniteQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
  useReportMemberMutation,
} = safetyApi;
