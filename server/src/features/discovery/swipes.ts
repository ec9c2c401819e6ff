import { hasPlus, type Match, type SwipeAction } from '@second-take/contract';
import { sql } from 'kysely';
import type { Caller } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { RateLimit } from '../../platform/rate-limits';
import { createMatch, findMatchWith } from '../matches';
import { subscriptionOf } from '../subscriptions';
import { lockPair, notAvailable, visibleTo } from '../visibility';
import { likesLeft, spendLike } from './like-quota';
import { createNotBrowsingError } from './searcher';

const SWIPES: RateLimit = {
  name: 'swipes',
  points: 300,
  seconds: 60,
  scope: 'process',
  message: 'You’re swiping very fast.',
};

export async function swipe(
  ctx: Context,
  caller: Caller,
  { toUserId, action }: { toUserId: string; action: SwipeAction },
): Promise<{ match: Match | null; likesLeft: number | null }> {
  if (toUserId === caller.id)
    throw new Refusal('invalid', 'You can’t swipe on your own profile.', { field: 'toUserId' });
  await ctx.limits.spend(SWIPES, caller.id);
  const entitlement = await subscriptionOf(ctx, caller.id);

  return inTransaction(ctx, async (tx) => {
    await lockPair(tx, caller.id, toUserId);
    const { mine, theirLikeId, browsing, visible } = await loadPair(tx, caller.id, toUserId);
    // Views can lead a subscriber back to someone they passed. For anyone else that would be a free rewind.
    const changesMind = mine?.action === 'pass' && action === 'like' && hasPlus(entitlement);
    if (mine && !changesMind) {
      const isResentLike = mine.action === 'like' && action === 'like';
      const madeMatch = isResentLike && theirLikeId !== null && theirLikeId < mine.id;
      return {
        match: madeMatch ? await findMatchWith(tx, caller.id, toUserId) : null,
        likesLeft: await likesLeft(tx, caller, entitlement),
      };
    }

    if (!browsing) throw createNotBrowsingError(caller);
    if (!visible) throw notAvailable();
    const left = await (action === 'like' ? spendLike : likesLeft)(tx, caller, entitlement);
    if (changesMind) await removePass(tx, caller.id, toUserId);
    await tx.db
      .insertInto('swipes')
      .values({ fromUserId: caller.id, toUserId, action, createdAt: tx.clock.now() })
      .execute();
    const mutual = action === 'like' && theirLikeId !== null;
    return { match: mutual ? await createMatch(tx, caller.id, toUserId) : null, likesLeft: left };
  });
}

/** False when there was no such pass. */
export async function removePass({ db }: Context, fromUserId: string, toUserId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('swipes')
    .where((eb) => eb.and({ fromUserId, toUserId, action: 'pass' }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

const loadPair = ({ db }: Context, myId: string, theirId: string) =>
  db
    .selectNoFrom([
      sql<{ id: number; action: SwipeAction } | null>`(
        select json_build_object('id', id, 'action', action)
        from swipes where from_user_id = ${myId} and to_user_id = ${theirId}
      )`.as('mine'),
      sql<number | null>`(
        select id from swipes where from_user_id = ${theirId} and to_user_id = ${myId} and action = 'like'
      )`.as('theirLikeId'),
      sql<boolean>`(
        select is_live and status = 'active' from users join profiles on user_id = id where id = ${myId}
      )`.as('browsing'),
      visibleTo(myId, theirId).as('visible'),
    ])
    .executeTakeFirstOrThrow();
