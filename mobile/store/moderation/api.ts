import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';

// The mutations also invalidate on an error, so that `already_decided` refetches the other moderator's result.
export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.infiniteQuery({
      ...definePagedRoute(endpoints.listReports),
      providesTags: ['Reports'],
    }),
    getReport: build.query({ ...defineRoute(endpoints.getReport), providesTags: ['Reports'] }),
    listModerationActions: build.infiniteQuery({
      ...definePagedRoute(endpoints.listModerationActions),
      providesTags: ['Reports'],
    }),
    decideReport: build.mutation({ ...defineRoute(endpoints.decideReport), invalidatesTags: ['Reports'] }),
    undoModerationAction: build.mutation({
      ...defineRoute(endpoints.undoModerationAction),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useListReportsInfiniteQuery,
  useGetReportQuery,
  useListModerationActionsInfiniteQuery,
  useDecideReportMutation,
  useUndoModerationActionMutation,
} = moderationApi;
