import { type Context, inTransaction } from '../../platform/context';
import { localDay, ZONE_COLUMNS } from '../../platform/time';
import { notify } from '../notices';
import { isSubscriber } from '../subscriptions';
import { countViewers, WINDOW_DAYS } from './count';

// A whole time zone falls due at once, and other chores must not wait for all of it.
const DIGESTS_PER_ROUND = 3000;

/** A free member hears once, when their day ends, so the notice does not give away when anyone looked. */
export async function scheduleDigest({ db, clock }: Context, userId: string): Promise<void> {
  const zone = await db
    .selectFrom('users')
    .select(ZONE_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('viewDigests')
    .values({ userId, dueAt: localDay(zone, clock.now()).endsAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function sendViewDigests(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('viewDigests')
    .select('userId')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .limit(DIGESTS_PER_ROUND)
    .execute();
  for (const { userId } of due) await inTransaction(ctx, (tx) => sendDigest(tx, userId));
}

async function sendDigest(tx: Context, userId: string): Promise<void> {
  await tx.db.deleteFrom('viewDigests').where('userId', '=', userId).execute();
  const count = await countViewers(tx, userId);
  if (count === 0 || (await isSubscriber(tx, userId))) return;
  await notify(tx, {
    userId,
    kind: 'views_daily',
    title: 'You’re getting noticed',
    body: `${count} ${count === 1 ? 'person' : 'people'} viewed your profile in the last ${WINDOW_DAYS} days.`,
  });
}
