import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';

// One route has two cache entries, so that a free member's empty page is never rendered as a subscriber's list.
export const viewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getViewCount: build.query({ ...defineRoute(endpoints.listViews), providesTags: ['Views'] }),
    listViews: build.infiniteQuery({ ...definePagedRoute(endpoints.listViews), providesTags: ['Views'] }),
  }),
});

export const { useGetViewCountQuery, useListViewsInfiniteQuery } = viewsApi;
