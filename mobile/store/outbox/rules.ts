import { getBackoffMs } from '@/utils/backoff';
import { isTransient, type Failure } from '@/utils/failure';
import type { OutboxEntry } from './slice';

/** The first entry of each partition, unless it is `failed`. `rejected` entries are skipped. */
export function getSendableEntries<Payload>(entries: OutboxEntry<Payload>[]): OutboxEntry<Payload>[] {
  const heads = new Map<string, OutboxEntry<Payload>>();
  for (const entry of entries) {
    if (entry.status !== 'rejected' && !heads.has(entry.partitionKey)) heads.set(entry.partitionKey, entry);
  }
  return [...heads.values()].filter(({ status }) => status === 'pending');
}

/** Includes `signed_out`, which is about the access token and not about the entry. */
export const canResendAfter = (failure: Failure): boolean =>
  isTransient(failure) || failure.code === 'signed_out';

type RetryDecision = Pick<OutboxEntry, 'status' | 'attemptCount'> & { delayMs?: number };

/** The next state of `entry` after an attempt that failed while online. */
export function decideRetry(entry: OutboxEntry, failure: Failure, maxAttempts: number): RetryDecision {
  if (failure.code === 'too_fast') {
    const delayMs = Math.max(failure.retryAfterSec ?? 0, 1) * 1000;
    return { status: 'pending', attemptCount: entry.attemptCount, delayMs };
  }
  if (!canResendAfter(failure)) {
    return { status: 'rejected', attemptCount: entry.attemptCount };
  }
  const attemptCount = entry.attemptCount + 1;
  if (attemptCount >= maxAttempts) return { status: 'failed', attemptCount };
  return { status: 'pending', attemptCount, delayMs: getBackoffMs(attemptCount) };
}
