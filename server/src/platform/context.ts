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

/** Joins the caller's transaction if there is one. */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const held: Signal[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, signal: (signal) => held.push(signal) }));
  for (const signal of held) ctx.signal(signal);
  return result;
}
