import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest, type PersistConfig } from 'redux-persist';
import type { KeyValueStore } from '@/services/core/types';

/** To change the shape of a persisted slice, increment `version` and add a migration. */
export interface PersistOptions {
  version: number;
  migrations?: MigrationManifest;
  /** Fields that are not persisted. */
  blacklist?: string[];
}

/** One storage key per slice: Android cannot read values over 2 MB, and a large cache must not make the outbox unreadable. */
export const createSlicePersister =
  (storage: KeyValueStore) =>
  <State>(
    key: string,
    reducer: Reducer<State>,
    { migrations = {}, ...config }: PersistOptions & Partial<PersistConfig<NoInfer<State>>>,
  ) =>
    persistReducer(
      // With a timeout, redux-persist overwrites stored state that a slow device has not finished reading.
      { ...config, key, storage, migrate: createMigrate(migrations), timeout: 0 },
      reducer,
    );
