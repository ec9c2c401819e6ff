import type { Report, ReportSummary } from '@second-take/contract';
import { type Selectable, sql } from 'kysely';
import type { Tables } from '../../db/connection';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { readCursor, toPage } from '../../platform/paging';
import { toMedia } from '../media';

const PAGE_SIZE = 20;

type ReportRow = Selectable<Tables['reports']>;

const toSummary = ({
  id,
  reportedId,
  reason,
  note,
  status,
  evidence,
  createdAt,
}: ReportRow): ReportSummary => ({
  id,
  reportedId,
  reason,
  note,
  status,
  reportedName: evidence.profile.displayName,
  createdAt: createdAt.toISOString(),
});

/** Loads what these reports show, and returns a function that presents any one of them. */
async function presenterFor(ctx: Context, moderatorId: string, reports: ReportRow[]) {
  const [media, accounts] = await Promise.all([
    ctx.db
      .selectFrom('reportMedia')
      .innerJoin('media', 'media.id', 'reportMedia.mediaId')
      .selectAll('media')
      .select(['reportId', 'reportMedia.prompt as promptThen', 'reportMedia.caption as captionThen'])
      .where(sql<boolean>`report_id = any(${reports.map(({ id }) => id)})`)
      .orderBy('media.position')
      .execute(),
    ctx.db
      .selectFrom('users')
      .select(['id', 'status'])
      .where(sql<boolean>`id = any(${reports.map(({ reportedId }) => reportedId)})`)
      .execute(),
  ]);
  return (report: ReportRow): Report => ({
    ...toSummary(report),
    ...report.evidence,
    holdsAccount: report.holdsAccount,
    accountStatus: accounts.find(({ id }) => id === report.reportedId)?.status ?? 'deleted',
    media: media
      .filter(({ reportId }) => reportId === report.id)
      .map((row) => toMedia(ctx, { ...row, prompt: row.promptThen, caption: row.captionThen }, moderatorId)),
  });
}

export const involvesYou = () =>
  new Refusal('not_allowed', 'This report involves you, so another moderator must handle it.');

export async function requireReport({ db }: Context, moderatorId: string, id: string): Promise<ReportRow> {
  const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!report) throw new Refusal('not_found', 'That report no longer exists.');
  if (moderatorId === report.reporterId || moderatorId === report.reportedId) throw involvesYou();
  return report;
}

export async function listOpenReports(ctx: Context, moderatorId: string, cursor: string | undefined) {
  const after = readCursor(cursor);
  const queueOrder = sql`reason <> 'underage', created_at, id`;
  const rows = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where('status', '=', 'open')
    .where('reportedId', '<>', moderatorId)
    .where('reporterId', 'is distinct from', moderatorId)
    .where(
      after ? sql<boolean>`(${queueOrder}) > (${after.rank > 0}, ${after.at}, ${after.id})` : sql.lit(true),
    )
    .orderBy(queueOrder)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ reason, createdAt, id }) => ({
    rank: reason === 'underage' ? 0 : 1,
    at: createdAt,
    id,
  }));
  return { items: items.map(await presenterFor(ctx, moderatorId, items)), nextCursor };
}

export async function describeReport(ctx: Context, moderatorId: string, id: string) {
  const report = await requireReport(ctx, moderatorId, id);
  const [present, others] = await Promise.all([
    presenterFor(ctx, moderatorId, [report]),
    ctx.db
      .selectFrom('reports')
      .selectAll()
      .where('reportedId', '=', report.reportedId)
      .where('id', '<>', id)
      .where('reporterId', 'is distinct from', moderatorId)
      .orderBy('createdAt', 'desc')
      .limit(PAGE_SIZE)
      .execute(),
  ]);
  return { ...present(report), otherReports: others.map(toSummary) };
}
