import { sql } from 'kysely';
import type { Db } from './connection';

const lockId = (name: string) => sql`hashtextextended(${name}, 0)`;

/** Waits for every other transaction that holds this name, and holds it until this one ends. */
export async function lockUntilCommit(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${lockId(name)})`.execute(db);
}

/** Runs work, which may span many transactions, in one process at a time. */
export function exclusively<Result>(db: Db, name: string, work: () => Promise<Result>): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${lockId(name)})`.execute(connection);
    try {
      return await work();
    } finally {
      await sql`select pg_advisory_unlock(${lockId(name)})`.execute(connection);
    }
  });
}
