import { createSelector, nanoid } from '@reduxjs/toolkit';
import { entryQueued, selectOutboxEntries, type OutboxEntry } from './slice';

interface OutboxOptions<Payload> {
  kind: string;
  getPartitionKey: (payload: Payload) => string;
  /** Unacknowledged attempts after which an entry is `failed`. `Infinity` retries without limit. */
  maxAttempts: number;
}

export type Outbox<Payload> = ReturnType<typeof defineOutbox<Payload>>;

/** A typed view of the entries of one `kind` in the queue that swipes and messages share. */
export function defineOutbox<Payload>({ kind, getPartitionKey, maxAttempts }: OutboxOptions<Payload>) {
  return {
    maxAttempts,
    enqueue: (payload: Payload) =>
      entryQueued({
        id: nanoid(),
        kind,
        partitionKey: getPartitionKey(payload),
        payload,
        queuedAt: new Date().toISOString(),
      }),
    selectEntries: createSelector(
      selectOutboxEntries,
      (entries) => entries.filter((entry) => entry.kind === kind) as OutboxEntry<Payload>[],
    ),
  };
}
