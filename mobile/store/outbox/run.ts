import type { AppStore } from '@/store';
import { selectIsOnline } from '@/store/connection/slice';
import { selectMe } from '@/store/me/api';
import { selectStage } from '@/store/session/stage';
import type { AppThunk, RootState } from '@/store/types';
import { toFailure, type Failure } from '@/utils/failure';
import type { Outbox } from './define';
import { decideRetry, getSendableEntries } from './rules';
import { attemptFailed, entryRemoved, selectOutboxOwner, type OutboxEntry } from './slice';

/** Resolves when `entry` is acknowledged, or rejects with an `ApiError`. Must be idempotent. */
export type Sender<Payload> = (entry: OutboxEntry<Payload>) => AppThunk;

const selectCanSend = (state: RootState) =>
  selectIsOnline(state) &&
  selectStage(state) === 'member' &&
  selectMe(state)?.id === selectOutboxOwner(state);

/** Sends the entries of `outbox` in order. Returns the function that stops it. */
export function runOutbox<Payload>(store: AppStore, outbox: Outbox<Payload>, sendEntry: Sender<Payload>) {
  const activePartitions = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  const isRunning = () => !isStopped && selectCanSend(store.getState());

  function clearRetryTimers() {
    for (const timer of retryTimers.values()) clearTimeout(timer);
    retryTimers.clear();
  }

  function recordFailure(entry: OutboxEntry, failure: Failure) {
    const { delayMs, ...nextState } = decideRetry(entry, failure, outbox.maxAttempts);
    const retryEntry = () => {
      retryTimers.delete(entry.id);
      sendPendingEntries();
    };
    if (delayMs) retryTimers.set(entry.id, setTimeout(retryEntry, delayMs));
    store.dispatch(attemptFailed({ id: entry.id, failure, ...nextState }));
  }

  async function attemptDelivery(entry: OutboxEntry<Payload>) {
    activePartitions.add(entry.partitionKey);
    try {
      await store.dispatch(sendEntry(entry));
      store.dispatch(entryRemoved(entry.id));
    } catch (error) {
      // An attempt interrupted by going offline or by sign-out does not count towards `maxAttempts`.
      if (isRunning()) recordFailure(entry, toFailure(error));
    }
    activePartitions.delete(entry.partitionKey);
    sendPendingEntries();
  }

  function sendPendingEntries() {
    // With the timers cleared, entries are sent without backoff after reconnecting.
    if (!isRunning()) {
      clearRetryTimers();
      return;
    }
    for (const entry of getSendableEntries(outbox.selectEntries(store.getState()))) {
      if (!activePartitions.has(entry.partitionKey) && !retryTimers.has(entry.id))
        void attemptDelivery(entry);
    }
  }

  const unsubscribe = store.subscribe(sendPendingEntries);
  sendPendingEntries();

  return () => {
    isStopped = true;
    unsubscribe();
    clearRetryTimers();
  };
}
