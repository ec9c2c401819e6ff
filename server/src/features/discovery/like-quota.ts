import { hasPlus, LIMITS } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { DAY, earlier, localDay, type MemberZone } from '../../platform/time';
import type { Entitlement } from '../subscriptions';

/** With Plus, and for the rest of the local day on which it ended. */
function hasUnlimitedLikes(zone: MemberZone, entitlement: Entitlement, now: Date): boolean {
  if (hasPlus(entitlement)) return true;
  if (!entitlement.endsAt) return false;
  // On the day of a change of zone the old one is gone, so take the latest that today can have begun anywhere.
  if (zone.heldDay && zone.heldDayEndsAt && now < zone.heldDayEndsAt)
    return entitlement.endsAt >= new Date(`${zone.heldDay}T00:00-12:00`);
  return now < localDay(zone, entitlement.endsAt).endsAt;
}

/** Null when unlimited. */
export async function likesLeft(
  { db, clock }: Context,
  caller: Caller,
  entitlement: Entitlement,
): Promise<number | null> {
  const now = clock.now();
  if (hasUnlimitedLikes(caller, entitlement, now)) return null;
  const quota = await db
    .selectFrom('dailyQuotas')
    .select('likesUsed')
    .where('userId', '=', caller.id)
    .where('day', '=', localDay(caller, now).date)
    .executeTakeFirst();
  return LIMITS.dailyLikes - (quota?.likesUsed ?? 0);
}

/** Returns the likes left after this one. Checking and counting are one statement, so parallel likes cannot overspend. */
export async function spendLike(
  { db, clock }: Context,
  caller: Caller,
  entitlement: Entitlement,
): Promise<number | null> {
  const now = clock.now();
  if (hasUnlimitedLikes(caller, entitlement, now)) return null;
  const quota = await db
    .insertInto('dailyQuotas')
    .values({ userId: caller.id, day: localDay(caller, now).date, likesUsed: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet((eb) => ({ likesUsed: eb('dailyQuotas.likesUsed', '+', 1) }))
        .where('dailyQuotas.likesUsed', '<', LIMITS.dailyLikes),
    )
    .returning('likesUsed')
    .executeTakeFirst();
  if (!quota) {
    throw new Refusal(
      'like_limit_reached',
      `You’ve used today’s ${LIMITS.dailyLikes} likes. They return tomorrow, or get unlimited likes with Plus.`,
    );
  }
  return LIMITS.dailyLikes - quota.likesUsed;
}

export async function forgetOldQuotas({ db, clock }: Context): Promise<void> {
  const overEverywhere = earlier(clock.now(), 2 * DAY)
    .toISOString()
    .slice(0, 10);
  await db.deleteFrom('dailyQuotas').where('day', '<', overEverywhere).execute();
}
