const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff after `failureCount` consecutive failures: 1, 2, 4, 8 s and so on, capped at 30 s. */
export const getBackoffMs = (failureCount: number): number =>
  Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
