import type { Card } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { requireCard } from '../profiles';
import { isSubscriber } from '../subscriptions';
import { lockPair } from '../visibility';
import { createNotBrowsingError } from './searcher';
import { removePass } from './swipes';

const nothingToRewind = () =>
  new Refusal('nothing_to_rewind', 'Rewind brings someone back only when your last swipe was a pass.');

export async function rewind(
  ctx: Context,
  caller: Caller,
  expectedUserId: string | undefined,
): Promise<Card> {
  if (!(await isSubscriber(ctx, caller.id)))
    throw new Refusal('subscription_required', 'Rewind comes with Second Take Plus.');
  if (caller.status !== 'active') throw createNotBrowsingError(caller);
  const latest = await ctx.db
    .selectFrom('swipes')
    .select(['toUserId', 'action'])
    .where('fromUserId', '=', caller.id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latest?.action !== 'pass') throw nothingToRewind();
  if (expectedUserId && latest.toUserId !== expectedUserId) throw nothingToRewind();

  const card = await requireCard(ctx, caller.id, latest.toUserId);
  await inTransaction(ctx, async (tx) => {
    await lockPair(tx, caller.id, latest.toUserId);
    if (!(await removePass(tx, caller.id, latest.toUserId))) throw nothingToRewind();
  });
  return card;
}
