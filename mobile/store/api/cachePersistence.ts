import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { createTransform } from 'redux-persist';
import type { api } from '.';

type Queries = ReturnType<typeof api.reducer>['queries'];

const MAX_PERSISTED_QUERIES = 50;

// Moderation responses contain other members' private messages, and store prices must be current.
const NON_PERSISTED_ENDPOINTS = new Set([
  'listReports',
  'getReport',
  'listModerationActions',
  'getStoreOffer',
]);

/** The most recent responses, plus `getMe` at any age. Pending queries keep their previous data. */
function selectQueriesToPersist(queries: Queries): Queries {
  const entries = Object.entries(queries)
    .filter(([, entry]) => entry?.data !== undefined && !NON_PERSISTED_ENDPOINTS.has(entry.endpointName))
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
    .filter(([, entry], index) => index < MAX_PERSISTED_QUERIES || entry?.endpointName === 'getMe')
    .map(([key, entry]) => [
      key,
      entry?.status === QueryStatus.pending ? { ...entry, status: QueryStatus.fulfilled } : entry,
    ]);
  return Object.fromEntries(entries) as Queries;
}

export const cachePersistOptions = {
  version: 1,
  whitelist: ['queries', 'provided'],
  transforms: [createTransform(selectQueriesToPersist, null, { whitelist: ['queries'] })],
  // RTK Query merges the persisted state in `extractRehydrationInfo`.
  stateReconciler: false as const,
};
