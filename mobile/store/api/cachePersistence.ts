import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query/react';
import { createTransform } from 'redux-persist';
import { isTransient, toFailure } from '@/utils/failure';
import type { api } from '.';

type QueryEntry = NonNullable<ReturnType<typeof api.reducer>['queries'][string]>;

const MAX_PERSISTED_QUERIES = 50;

// Moderation responses contain other members' private messages, and store prices must be current.
const NON_PERSISTED_ENDPOINTS = new Set([
  'listReports',
  'getReport',
  'listModerationActions',
  'getStoreOffer',
]);

/** After a permanent failure, such as the 404 that follows a block, `data` must not be shown again. */
function isPersistable({ data, error, endpointName }: QueryEntry): boolean {
  if (data === undefined || NON_PERSISTED_ENDPOINTS.has(endpointName)) return false;
  return error === undefined || isTransient(toFailure(error));
}

const isPaged = (data: unknown): data is InfiniteData<unknown, unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Android cannot read a stored value over 2 MB, which a long list of profiles would exceed. */
const omitLaterPages = (data: unknown) =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** RTK Query does not rehydrate a pending entry, so it is stored as fulfilled with its previous data. */
const toPersistedEntry = (entry: QueryEntry) => ({
  ...entry,
  data: omitLaterPages(entry.data),
  status: entry.status === QueryStatus.pending ? QueryStatus.fulfilled : entry.status,
});

/** The most recent responses, plus `getMe` at any age. */
function selectQueriesToPersist(queries: Record<string, QueryEntry>) {
  const entries = Object.entries(queries)
    .filter(([, entry]) => isPersistable(entry))
    .sort(([, left], [, right]) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
    .filter(([, entry], index) => index < MAX_PERSISTED_QUERIES || entry.endpointName === 'getMe')
    .map(([key, entry]) => [key, toPersistedEntry(entry)] as const);
  return Object.fromEntries(entries);
}

export const cachePersistOptions = {
  version: 1,
  whitelist: ['queries', 'provided'],
  transforms: [createTransform(selectQueriesToPersist, null, { whitelist: ['queries'] })],
  // RTK Query merges the persisted state in `extractRehydrationInfo`.
  stateReconciler: false as const,
};
