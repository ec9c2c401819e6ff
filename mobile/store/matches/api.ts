import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';

export const MATCH_LIST_TAG = { type: 'Matches', id: 'LIST' } as const;
export const NEW_MATCHES_FILTER = { only: 'new' } as const;
export const CONVERSATIONS_FILTER = { only: 'chatting' } as const;

export const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMatches: build.infiniteQuery({
      ...definePagedRoute(endpoints.listMatches),
      providesTags: [MATCH_LIST_TAG],
    }),
    getMatch: build.query({
      ...defineRoute(endpoints.getMatch),
      providesTags: (_match, _error, { params }) => [{ type: 'Matches', id: params.id }],
    }),
    unmatch: build.mutation({ ...defineRoute(endpoints.unmatch), invalidatesTags: ['PastMatches', 'Dates'] }),
  }),
});

export const { useListMatchesInfiniteQuery, useGetMatchQuery, useUnmatchMutation } = matchesApi;
