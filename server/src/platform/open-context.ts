import { connect } from '../db/connection';
import { StatementBatcher } from '../db/statement-batcher';
import { startBus } from './bus';
import type { Context } from './context';
import { createJobs } from './jobs';
import type { Adapters } from './ports';
import { createRateLimits } from './rate-limits';
import type { Settings } from './settings';

/** Connects to PostgreSQL for queries, signals and jobs. */
export async function openContext(settings: Settings, adapters: Adapters) {
  const { log } = adapters;
  const bus = await startBus(settings.DATABASE_URL, log);
  const { pool, db } = connect(
    settings.DATABASE_URL,
    (err) => log.warn({ err }, 'database connection lost'),
    settings.DATABASE_POOL_SIZE,
  );
  const jobs = createJobs(pool, bus, log);
  const ctx: Context = {
    ...adapters,
    settings,
    db,
    pool,
    batcher: new StatementBatcher(pool),
    jobs,
    limits: createRateLimits(pool, settings),
    signal: bus.send,
  };

  const close = async () => {
    await jobs.stop();
    await bus.stop();
    await pool.end();
  };
  return { ctx, bus, jobs, close };
}
