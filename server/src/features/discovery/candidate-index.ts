import type { Pool } from 'pg';
import type { Context } from '../../platform/context';
import { CandidateGrid } from './candidate-grid';
import { parseRecords, RECORD_SQL } from './candidate-record';

const LOAD_PAGE_SIZE = 10_000;
/** Keeps the backlog small for a process that serves few Discover requests. */
const SYNC_INTERVAL_MS = 1000;
/** Every Discover request waits for the sync, so it must not hang on a dead connection. */
const QUERY_TIMEOUT_MS = 15_000;

/** The point in the database's history up to which a grid is current. */
interface SyncPoint {
  snapshot: string;
  /** Snapshots compare only within one epoch. Null after a crash or a failover, until a process starts the next. */
  epoch: string | null;
}

interface Changes extends SyncPoint {
  records: Buffer;
  deletedNumbers: number[];
}

const SYNC_POINT_QUERY = {
  text: `
    insert into snapshot_epoch default values on conflict (is_only_row) do update set epoch = snapshot_epoch.epoch
    returning epoch, pg_current_snapshot() as snapshot`,
};

const PAGE_QUERY = {
  text: `
    select coalesce(string_agg(${RECORD_SQL}, ''), '') as records, max(member_number) as "lastNumber"
    from (select * from candidates where member_number > $1 order by member_number limit ${LOAD_PAGE_SIZE}) page`,
};

// Transactions do not commit in id order, so "ids above the last one seen" would skip changes. The snapshot $1
// names exactly those that it could not see: the ones in progress, and all from its xmax on.
const CHANGES_QUERY = {
  name: 'load candidate changes',
  text: `
    select (select epoch from snapshot_epoch), pg_current_snapshot() as snapshot,
      coalesce(string_agg(record, ''), '') as records,
      coalesce(array_agg(changed_number) filter (where record is null), '{}') as "deletedNumbers"
    from (
      select id, id from pg_snapshot_xip($1) id
      union all select pg_snapshot_xmax($1), pg_snapshot_xmax(pg_current_snapshot())
    ) unseen (first_id, last_id),
    lateral (
      select
        member_number as changed_number,
        (select ${RECORD_SQL} from candidates where member_number = candidate_changes.member_number) as record
      from candidate_changes where transaction_id between first_id and last_id
      -- An optimisation fence: one index scan for each range, and one evaluation of each record.
      offset 0
    ) changed`,
};

async function queryRow<Row>(pool: Pool, query: { text: string }, values: unknown[]): Promise<Row> {
  const config = { ...query, values, query_timeout: QUERY_TIMEOUT_MS };
  return (await pool.query(config)).rows[0] as Row;
}

/** The sync point is taken first, so the next sync repeats whatever changes while the pages load. */
async function loadGrid(pool: Pool) {
  const syncPoint = await queryRow<SyncPoint>(pool, SYNC_POINT_QUERY, []);
  const grid = new CandidateGrid();
  let lastNumber: number | null = 0;
  while (lastNumber !== null) {
    const page: { records: Buffer; lastNumber: number | null } = await queryRow(pool, PAGE_QUERY, [
      lastNumber,
    ]);
    for (const record of parseRecords(page.records)) grid.upsertRecord(record);
    lastNumber = page.lastNumber;
  }
  return { grid, syncPoint };
}

export interface CandidateIndex {
  /** Resolves once the grid holds every change that was committed before this call. */
  getCurrentGrid(): Promise<CandidateGrid>;
  stop(): Promise<void>;
}

/** Keeps a copy of the `candidates` table in this process, where scoring is many times faster than in SQL. */
export async function startCandidateIndex({
  pool,
  log,
}: Pick<Context, 'pool' | 'log'>): Promise<CandidateIndex> {
  let { grid, syncPoint } = await loadGrid(pool);
  let latestSync: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<CandidateGrid> | undefined;

  async function syncGrid(): Promise<CandidateGrid> {
    queuedSync = undefined;
    const { records, deletedNumbers, ...nextSyncPoint } = await queryRow<Changes>(pool, CHANGES_QUERY, [
      syncPoint.snapshot,
    ]);
    if (nextSyncPoint.epoch === syncPoint.epoch) {
      for (const memberNumber of deletedNumbers) grid.deleteRecord(memberNumber);
      for (const record of parseRecords(records)) grid.upsertRecord(record);
      syncPoint = nextSyncPoint;
    } else {
      ({ grid, syncPoint } = await loadGrid(pool));
    }
    return grid;
  }

  // A sync in progress may predate the caller's own write, so concurrent callers share the next one.
  function getCurrentGrid(): Promise<CandidateGrid> {
    if (!queuedSync) {
      queuedSync = latestSync.then(syncGrid);
      latestSync = queuedSync.catch((err: unknown) => log.warn({ err }, 'candidate index not synced'));
    }
    return queuedSync;
  }

  const timer = setInterval(() => void getCurrentGrid(), SYNC_INTERVAL_MS).unref();
  return {
    getCurrentGrid,
    async stop() {
      clearInterval(timer);
      await latestSync;
    },
  };
}
