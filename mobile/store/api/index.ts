import type { Action } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { HttpRequest } from '@second-take/contract';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';
import type { ApiClient } from '@/services/api/client';
import { toFailure, type Failure } from '@/utils/failure';

const baseQuery: BaseQueryFn<HttpRequest, unknown, Failure> = async (request, { extra, signal }) => {
  const { client } = extra as { client: ApiClient };
  try {
    return { data: (await client.sendRequest(request, { signal })) ?? null };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

const isRehydration = (action: Action): action is RehydrateAction => action.type === REHYDRATE;

/** The cache of server data. Each area adds its own endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Me',
    'Media',
    'Profile',
    'Matches',
    'PastMatches',
    'Dates',
    'Views',
    'Notices',
    'Blocks',
    'Reports',
  ],
  // Stale-while-revalidate: screens render cached data, also offline, and refetch on mount.
  keepUnusedDataFor: 24 * 60 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // With the default, one pending request delays every invalidation.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action, { reducerPath }) =>
    isRehydration(action) && action.key === reducerPath && action.payload
      ? ({ queries: {}, provided: {}, mutations: {}, ...action.payload } as never)
      : undefined,
  endpoints: () => ({}),
});
