import type { ModerationAction } from '@second-take/contract';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';

const PAGE_SIZE = 30;

const logEntries = ({ db }: Context) =>
  db
    .selectFrom('moderationActions as entry')
    .leftJoin('reports', 'reports.id', 'entry.reportId')
    .leftJoin('profiles as subject', 'subject.userId', 'entry.subjectId')
    .leftJoin('profiles as moderator', 'moderator.userId', 'entry.moderatorId')
    .select([
      'entry.id',
      'entry.action',
      'entry.reportId',
      'entry.reason',
      'entry.createdAt',
      'entry.undoneAt',
    ])
    .select([
      'moderator.displayName as moderatorName',
      sql<string | null>`coalesce(reports.evidence #>> '{profile,displayName}', subject.display_name)`.as(
        'subjectName',
      ),
    ]);

const present = (row: InferResult<ReturnType<typeof logEntries>>[number]): ModerationAction => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  undoneAt: row.undoneAt?.toISOString() ?? null,
});

export const describeAction = async (ctx: Context, id: string): Promise<ModerationAction> =>
  present(await logEntries(ctx).where('entry.id', '=', id).executeTakeFirstOrThrow());

export async function listActions(ctx: Context, moderatorId: string, cursor: string | undefined) {
  const after = readCursor(cursor);
  const rows = await logEntries(ctx)
    .where('entry.subjectId', '<>', moderatorId)
    .where('reports.reporterId', 'is distinct from', moderatorId)
    .where(after ? sql<boolean>`(entry.created_at, entry.id) < (${after.at}, ${after.id})` : sql.lit(true))
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: items.map(present), nextCursor };
}
