import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '@/store/events';
import { meApi } from '@/store/me/api';
import type { PersistOptions } from '@/store/persistence';
import type { Failure } from '@/utils/failure';

export interface OutboxEntry<Payload = unknown> {
  /** Idempotency key: the same for every attempt. */
  id: string;
  kind: string;
  /** Entries with the same `kind` and `partitionKey` are sent one at a time, in order. */
  partitionKey: string;
  payload: Payload;
  queuedAt: string;
  /** `failed` reached `maxAttempts` and blocks its partition. `rejected` got a permanent error and does not. */
  status: 'pending' | 'failed' | 'rejected';
  /** Unacknowledged attempts made while online. */
  attemptCount: number;
  failure: Failure | null;
}

interface OutboxState {
  ownerId: string | null;
  entries: OutboxEntry[];
}

type EntryUpdate = Pick<OutboxEntry, 'id' | 'status' | 'attemptCount' | 'failure'>;

const initialState: OutboxState = { ownerId: null, entries: [] };
const NEW_ENTRY_STATE = { status: 'pending', attemptCount: 0, failure: null } as const;

function updateEntry({ entries }: OutboxState, update: EntryUpdate) {
  const entry = entries.find(({ id }) => id === update.id);
  if (entry) Object.assign(entry, update);
}

export const outboxPersistOptions: PersistOptions = { version: 1 };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryQueued(outbox, { payload }: PayloadAction<Omit<OutboxEntry, keyof typeof NEW_ENTRY_STATE>>) {
      outbox.entries.push({ ...payload, ...NEW_ENTRY_STATE });
    },
    attemptFailed: (outbox, { payload }: PayloadAction<EntryUpdate>) => updateEntry(outbox, payload),
    entryRetried: (outbox, { payload: id }: PayloadAction<string>) =>
      updateEntry(outbox, { id, ...NEW_ENTRY_STATE }),
    entryRemoved(outbox, { payload: id }: PayloadAction<string>) {
      outbox.entries = outbox.entries.filter((entry) => entry.id !== id);
    },
  },
  // A forced sign-out keeps the entries. They are cleared if a different member signs in.
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (outbox, { payload: cause }) => (cause === 'user' ? initialState : outbox))
      .addMatcher(meApi.endpoints.getMe.matchFulfilled, (outbox, { payload: me }) =>
        me.id === outbox.ownerId ? outbox : { ownerId: me.id, entries: [] },
      ),
  selectors: {
    selectOutboxOwner: ({ ownerId }) => ownerId,
    selectOutboxEntries: ({ entries }) => entries,
  },
});

export const { entryQueued, attemptFailed, entryRetried, entryRemoved } = outboxSlice.actions;
export const { selectOutboxOwner, selectOutboxEntries } = outboxSlice.selectors;
