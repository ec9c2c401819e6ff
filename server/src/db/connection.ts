import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { enablePreparedQueries } from './prepared-query';
import type { AccountTables } from './tables/accounts';
import type { CityTables } from './tables/cities';
import type { DateTables } from './tables/dates';
import type { DiscoveryTables } from './tables/discovery';
import type { MatchAndChatTables } from './tables/matches-and-chat';
import type { MediaTables } from './tables/media';
import type { NoticeTables } from './tables/notices';
import type { ProfileTables } from './tables/profiles';
import type { SafetyTables } from './tables/safety';
import type { ViewAndPlusTables } from './tables/views-and-plus';

export interface Tables
  extends
    AccountTables,
    ProfileTables,
    MediaTables,
    CityTables,
    MatchAndChatTables,
    DateTables,
    NoticeTables,
    SafetyTables,
    ViewAndPlusTables,
    DiscoveryTables {}

export type Db = Kysely<Tables>;

export const DEFAULT_POOL_SIZE = 12;
/** A new connection has to load the catalogue and plan its statements, which slows its first requests. */
const IDLE_TIMEOUT_MS = 300_000;

const types = new pg.TypeOverrides();
// A calendar date has no time zone, so it must never become a Date.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectionOptions(address: string): pg.ClientConfig {
  const url = new URL(address);
  // Like psql, connect as the OS user by default; pg alone would need $USER to be set.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return { connectionString: url.href, types, keepAlive: true, connectionTimeoutMillis: 15_000 };
}

export function connect(
  address: string,
  onLost: (error: Error) => void,
  poolSize = DEFAULT_POOL_SIZE,
): { pool: pg.Pool; db: Db } {
  const pool = new pg.Pool({
    ...connectionOptions(address),
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Compiling a query to machine code, or starting parallel workers, costs more than any of ours takes to run.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
  });
  pool.on('error', onLost);
  // A connection that is cut while checked out emits on itself, not on the pool.
  pool.on('connect', (client) => client.on('error', onLost));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedQueries(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db };
}
