import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';

/** The `listDates` argument for the latest dates of all matches. */
export const ALL_MATCHES = { query: {} };

export const datesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDates: build.query({ ...defineRoute(endpoints.listDates), providesTags: ['Dates'] }),
    listPastMatches: build.infiniteQuery({
      ...definePagedRoute(endpoints.listPastMatches),
      providesTags: ['PastMatches'],
    }),
    logDate: build.mutation({ ...defineRoute(endpoints.logDate), invalidatesTags: ['Dates'] }),
    moveDate: build.mutation({ ...defineRoute(endpoints.moveDate), invalidatesTags: ['Dates'] }),
    cancelDate: build.mutation({ ...defineRoute(endpoints.cancelDate), invalidatesTags: ['Dates'] }),
    rateDate: build.mutation({ ...defineRoute(endpoints.rateDate), invalidatesTags: ['Dates'] }),
  }),
});

export const {
  useListDatesQuery,
  useListPastMatchesInfiniteQuery,
  useLogDateMutation,
  useMoveDateMutation,
  useCancelDateMutation,
  useRateDateMutation,
} = datesApi;
