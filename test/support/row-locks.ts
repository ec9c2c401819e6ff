import { vi } from 'vitest';
import type { TestServer } from './server';

/** Blocks every write to the row until the returned function is called. */
export async function lockRow(
  { ctx }: TestServer,
  table: 'matches' | 'media' | 'reports' | 'users',
  id: string,
) {
  const connection = await ctx.pool.connect();
  await connection.query('begin');
  await connection.query(`select from ${table} where id = $1 for no key update`, [id]);
  return async function unlockRow() {
    await connection.query('rollback');
    connection.release();
  };
}

export async function waitForBlockedQueries({ ctx }: TestServer, expectedCount: number) {
  async function countBlockedQueries() {
    const { rowCount } = await ctx.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await vi.waitUntil(async () => (await countBlockedQueries()) === expectedCount, {
    timeout: 50_000,
    interval: 100,
  });
}
