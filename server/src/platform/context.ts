import type { Pool } from 'pg';
import type { Db } from '../db/connection';
import type { StatementBatcher } from '../db/statement-batcher';
import type { Signal } from './bus';
import type { Jobs } from './jobs';
import type { Adapters } from './ports';
import type { RateLimits } from './rate-limits';
import type { Settings } from './settings';

/** What a feature works with. Inside `inTransaction`, `db` is the transaction and signals wait for its commit. */
export interface Context extends Adapters {
  settings: Settings;
  db: Db;
  /** For prepared statements on hot paths. Never part of a transaction. */
  pool: Pool;
  /** Uses `pool`, so it is never part of a transaction either. */
  batcher: StatementBatcher;
  jobs: Jobs;
  limits: RateLimits;
  signal: (signal: Signal) => void;
}

function listRecipientIds(signal: Signal): string[] {
  if (signal.type === 'event') return signal.to;
  return signal.type === 'disconnect' ? [signal.userId] : [];
}

/** Joins the caller's transaction if there is one. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  let signalsAtCommit: Signal[] = [];
  try {
    const result = await ctx.db.transaction().execute(async (db) => {
      const signals: Signal[] = [];
      const output = await work({ ...ctx, db, signal: (signal) => signals.push(signal) });
      signalsAtCommit = signals;
      return output;
    });
    for (const signal of signalsAtCommit) ctx.signal(signal);
    return result;
  } catch (error) {
    // A COMMIT that lost its connection may still have succeeded, so the recipients must refetch.
    if (signalsAtCommit.length > 0)
      ctx.signal({ type: 'gap', to: signalsAtCommit.flatMap(listRecipientIds) });
    throw error;
  }
}
