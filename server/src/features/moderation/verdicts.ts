import type { ModerationAction, Verdict } from '@second-take/contract';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { resolveCurrentAccountId, reviewHold } from '../safety';
import { lockProfile } from '../visibility';
import { describeAction } from './history';
import { involvesYou, requireReport } from './queue';
import { hideMedia, restoreMedia, setSuspension } from './sanctions';

async function mediaToHide(
  { db }: Context,
  reportId: string,
  chosenId: string | undefined,
): Promise<string[]> {
  const shown = await db
    .selectFrom('reportMedia')
    .select('mediaId')
    .where('reportId', '=', reportId)
    .execute();
  const ids = shown.map(({ mediaId }) => mediaId).filter((id) => !chosenId || id === chosenId);
  if (ids.length === 0)
    throw new Refusal('invalid', 'Choose a photo or video from this report.', { field: 'mediaId' });
  return ids;
}

export function decideReport(
  ctx: Context,
  moderatorId: string,
  reportId: string,
  { action, mediaId }: { action: Verdict; mediaId?: string },
): Promise<ModerationAction> {
  return inTransaction(ctx, async (tx) => {
    const { reportedId, reporterId, reason } = await requireReport(tx, moderatorId, reportId);
    // A dismissal also updates the reporter. Locking in id order prevents a deadlock with the reverse report.
    const memberIds = reporterId ? [reportedId, reporterId].sort() : [reportedId];
    for (const memberId of memberIds) await lockProfile(tx, memberId);
    const subjectId = await resolveCurrentAccountId(tx, reportedId);
    const now = tx.clock.now();
    const closed = await tx.db
      .updateTable('reports')
      .set({ status: action === 'dismiss' ? 'dismissed' : 'actioned', closedAt: now })
      .where('id', '=', reportId)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirst();
    if (!closed)
      throw new Refusal('already_decided', 'Another moderator has already dealt with this report.');

    const mediaIds = action === 'hide_media' ? await mediaToHide(tx, reportId, mediaId) : [];
    if (action === 'hide_media') await hideMedia(tx, subjectId, mediaIds);
    if (action === 'suspend') await setSuspension(tx, subjectId, reason);
    if (action === 'dismiss' && reason === 'underage') {
      await tx.db
        .updateTable('users')
        .set((eb) => ({ dismissedUnderageReports: eb('dismissedUnderageReports', '+', 1) }))
        .where('id', '=', reporterId)
        .execute();
    }
    await reviewHold(tx, subjectId);

    const entry = await tx.db
      .insertInto('moderationActions')
      .values({ reportId, subjectId, reason, moderatorId, action, mediaIds, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return describeAction(tx, entry.id);
  });
}

export function undoAction(ctx: Context, moderatorId: string, id: string): Promise<ModerationAction> {
  return inTransaction(ctx, async (tx) => {
    const entry = await tx.db
      .selectFrom('moderationActions')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!entry) throw new Refusal('not_found', 'That action isn’t in the log.');
    const { subjectId, action } = entry;
    if (subjectId === moderatorId) throw involvesYou();
    if (entry.reportId) await requireReport(tx, moderatorId, entry.reportId);
    if (action === 'dismiss') throw new Refusal('wrong_state', 'A dismissal can’t be undone.');

    await lockProfile(tx, subjectId);
    const undone = await tx.db
      .updateTable('moderationActions')
      .set({ undoneBy: moderatorId, undoneAt: tx.clock.now() })
      .where('id', '=', id)
      .where('undoneAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!undone) throw new Refusal('already_decided', 'That has already been undone.');

    // The same sanction may also rest on another report, which this undo must not overrule.
    const standing = await tx.db
      .selectFrom('moderationActions')
      .select(['reason', 'mediaIds'])
      .where((eb) => eb.and({ subjectId, action, undoneAt: null }))
      .execute();
    if (action === 'suspend') await setSuspension(tx, subjectId, standing[0]?.reason ?? null);
    else {
      const stillHidden = standing.flatMap(({ mediaIds }) => mediaIds);
      await restoreMedia(
        tx,
        subjectId,
        entry.mediaIds.filter((mediaId) => !stillHidden.includes(mediaId)),
      );
    }
    return describeAction(tx, id);
  });
}
