import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { Refusal } from './errors';
import { keyedHash } from './keyed-hash';
import type { Settings } from './settings';

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
  /** `service` holds across processes, at the cost of a database write. */
  scope: 'service' | 'process';
  /** One sentence; when to try again is added to it. */
  message: string;
}

/** Call these outside a transaction: they take a connection of their own. */
export interface RateLimits {
  /** Throws a 429 refusal once the key is over the limit. */
  spend(limit: RateLimit, key: string): Promise<void>;
  refund(limit: RateLimit, key: string): Promise<void>;
}

const relativeTime = new Intl.RelativeTimeFormat('en');

export function tooFast(message: string, waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const [unit, size] =
    seconds > 3600
      ? (['hour', 3600] as const)
      : seconds > 60
        ? (['minute', 60] as const)
        : (['second', 1] as const);
  return new Refusal(
    'too_fast',
    `${message} Try again ${relativeTime.format(Math.ceil(seconds / size), unit)}.`,
    { retryAfterSec: seconds },
  );
}

export function createRateLimits(pool: Pool, settings: Settings): RateLimits {
  const limiters = new Map<RateLimit, RateLimiterAbstract>();

  function limiterFor(limit: RateLimit): RateLimiterAbstract {
    const options = { keyPrefix: limit.name, points: limit.points, duration: limit.seconds };
    const limiter =
      limiters.get(limit) ??
      (limit.scope === 'service'
        ? new RateLimiterPostgres({
            ...options,
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
          })
        : new RateLimiterMemory(options));
    limiters.set(limit, limiter);
    return limiter;
  }

  // Keys hold e-mail and IP addresses, which have no place in the database.
  const stored = (limit: RateLimit, key: string) =>
    limit.scope === 'service' ? keyedHash(settings, 'rate limit', key) : key;

  return {
    async spend(limit, key) {
      try {
        await limiterFor(limit).consume(stored(limit, key));
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes ? tooFast(limit.message, outcome.msBeforeNext) : outcome;
      }
    },
    async refund(limit, key) {
      await limiterFor(limit).reward(stored(limit, key));
    },
  };
}
