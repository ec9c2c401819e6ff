import { endpoints, toRequest, type DateEvent, type ReplyOf } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';

/** The `listDates` argument for the dates of all matches. */
export const ALL_MATCHES = { query: {} };

export const datesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Loads every page, because reminders, "Dates to rate" and Past matches each filter the whole list.
    listDates: build.query<{ items: DateEvent[] }, { query: { matchId?: string } }>({
      async queryFn({ query }, _api, _options, sendRequest) {
        const items: DateEvent[] = [];
        let cursor: string | undefined;
        do {
          const { data, error } = await sendRequest(
            toRequest(endpoints.listDates, { query: { ...query, cursor } }),
          );
          if (error) return { error };
          const page = data as ReplyOf<typeof endpoints.listDates>;
          items.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor !== undefined);
        return { data: { items } };
      },
      providesTags: ['Dates'],
    }),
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
