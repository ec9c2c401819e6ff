import { endpoints, type ProfileView } from '@second-take/contract';
import { api } from '@/store/api';
import { definePagedRoute, defineRoute } from '@/store/api/route';
import type { RootState } from '@/store/types';

// One route has two cache entries, so that a free member's empty page is never rendered as a subscriber's list.
export const viewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getViewCount: build.query({ ...defineRoute(endpoints.listViews), providesTags: ['Views'] }),
    listViews: build.infiniteQuery({ ...definePagedRoute(endpoints.listViews), providesTags: ['Views'] }),
  }),
});

export const { useGetViewCountQuery, useListViewsInfiniteQuery } = viewsApi;

const selectViewsQuery = viewsApi.endpoints.listViews.select(undefined);

/** The view by `userId`, if it is on a loaded page. */
export const selectListedView = (state: RootState, userId: string): ProfileView | undefined =>
  selectViewsQuery(state)
    .data?.pages.flatMap(({ items }) => items)
    .find(({ profile }) => profile.userId === userId);
