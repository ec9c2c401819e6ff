import { hasPlus, LIMITS, type Subscription } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { localDay } from '../../platform/time';

export async function likesLeft(
  { db, clock }: Context,
  caller: Caller,
  subscription: Subscription,
): Promise<number | null> {
  if (hasPlus(subscription)) return null;
  const quota = await db
    .selectFrom('dailyQuotas')
    .select('likesUsed')
    .where('userId', '=', caller.id)
    .where('day', '=', localDay(caller, clock.now()).date)
    .executeTakeFirst();
  return LIMITS.dailyLikes - (quota?.likesUsed ?? 0);
}
