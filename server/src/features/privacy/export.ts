import { EXPORT_LIST_NAMES, type ExportLists, type ExportPage } from '@second-take/contract';
import { sql } from 'kysely';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { type CursorKey, formatCursor, parseCursor } from '../../platform/paging';
import { describeMe } from '../me';
import { EXPORT_QUERIES, type ExportRow } from './export-queries';

/** Rows of all lists together. One reply with a long history would block the process, and every socket on it. */
export const EXPORT_PAGE_SIZE = 500;

/** A key's `rank` is the index of its list. */
const getListStart = (rank: number): CursorKey => ({
  rank,
  id: '00000000-0000-0000-0000-000000000000',
  number: 0,
});

export async function loadExportPage(
  ctx: Context,
  caller: Caller,
  cursor: string | undefined,
): Promise<ExportPage> {
  const start = cursor === undefined ? getListStart(0) : parseCursor(cursor);
  const lists = {} as ExportLists;
  let remainingCount = EXPORT_PAGE_SIZE;
  let nextCursor: string | null = null;

  for (const [rank, name] of EXPORT_LIST_NAMES.entries()) {
    lists[name] = [];
    if (rank < start.rank || remainingCount === 0) continue;
    const query = EXPORT_QUERIES[name](caller.id, rank === start.rank ? start : getListStart(rank));
    const { rows } = await sql<ExportRow>`${query} limit ${remainingCount}`.execute(ctx.db);
    for (const { keyId, keyNumber = 0, ...columns } of rows) {
      lists[name].push(columns);
      remainingCount--;
      if (remainingCount === 0) nextCursor = formatCursor({ rank, id: keyId, number: keyNumber });
    }
  }

  const account = cursor === undefined ? await describeMe(ctx, caller) : undefined;
  return { exportedAt: ctx.clock.now().toISOString(), account, ...lists, nextCursor };
}
