import type { Notice } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';
import { isSubscriber } from '../subscriptions';
import { isShowable, RATING_KINDS } from './rules';

const PAGE_SIZE = 50;
const LIFETIME = 30 * DAY;

export async function listNotices(ctx: Context, userId: string): Promise<Notice[]> {
  const { db } = ctx;
  // A view notice names the viewer, so it is hidden as soon as the subscription expires.
  const hidesViews = !(await isSubscriber(ctx, userId));
  const newestFirst = db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .$if(hidesViews, (query) => query.where('kind', '<>', 'view'))
    .orderBy('createdAt', 'desc')
    // An optimisation fence: `isShowable` then runs after the sort, and only until the page is full.
    .offset(sql.lit(0));
  const rows = await db
    .selectFrom(newestFirst.as('notices'))
    .select(['id', 'kind', 'title', 'body', 'matchId', 'dateId', 'createdAt'])
    .where(sql<boolean>`(select ${isShowable} from users where users.id = ${userId})`)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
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
