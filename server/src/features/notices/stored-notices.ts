import type { Notice } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';
import { isSubscriber } from '../subscriptions';
import { isShowable, RATING_KINDS } from './rules';

const LISTED = 50;
const LIFETIME = 30 * DAY;

export async function listNotices(ctx: Context, userId: string): Promise<Notice[]> {
  const { db } = ctx;
  const latest = db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(LISTED);
  const rows = await db
    .selectFrom(latest.as('notices'))
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .select(['notices.id', 'kind', 'title', 'body', 'matchId', 'dateId', 'notices.createdAt'])
    .where(isShowable)
    .orderBy('notices.createdAt', 'desc')
    .execute();
  // A view notice names the viewer, so it is hidden as soon as the subscription expires.
  const hidesViews = rows.some(({ kind }) => kind === 'view') && !(await isSubscriber(ctx, userId));
  const visibleRows = hidesViews ? rows.filter(({ kind }) => kind !== 'view') : rows;
  return visibleRows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function forgetSeenNotices({ db }: Context, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.deleteFrom('notices').where('userId', '=', userId).where('id', 'in', ids).execute();
}

/** Erases what each of the two was told about the other. */
export async function forgetNoticesBetween(
  { db }: Context,
  pair: [string, string],
  { keepRatings }: { keepRatings: boolean },
): Promise<void> {
  await db
    .deleteFrom('notices')
    .where('aboutUserId', 'in', pair)
    .where('userId', 'in', pair)
    .$if(keepRatings, (query) => query.where('kind', 'not in', RATING_KINDS))
    .execute();
}

export async function forgetNoticesAbout({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('notices').where('aboutUserId', '=', userId).execute();
}

export async function forgetReminder(
  { db }: Context,
  reminder: { userId: string; aboutUserId: string; dateId: string },
): Promise<void> {
  await db
    .deleteFrom('notices')
    .where((eb) => eb.and({ ...reminder, kind: 'rating_reminder' }))
    .execute();
}

export async function forgetOldNotices({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('notices').where('createdAt', '<', earlier(clock.now(), LIFETIME)).execute();
}
