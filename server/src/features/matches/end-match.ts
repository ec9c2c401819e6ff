import { type Expression, sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { forgetNoticesBetween } from '../notices';
import { lockPair } from '../visibility';
import { matchGone } from './active-matches';
import { toPair } from './members';

/**
 * Every ending goes through here, so that the other person cannot tell them apart. A suspended match has
 * already ended as far as they know, so ending it for good changes nothing that they can see.
 */
export async function endMatches(
  { db, clock, signal }: Context,
  which: Expression<boolean>,
  status: 'unmatched' | 'blocked' | 'suspended',
): Promise<void> {
  const { rows } = await sql<{ id: string; userA: string; userB: string; wasActive: boolean }>`
    update matches set status = ${status}, ended_at = coalesce(ended_at, ${clock.now()}),
      names_at_end = coalesce(names_at_end, get_display_names(user_a, user_b))
    from (
      select id as locked_id, status = 'active' as was_active from matches
      where ${which} and status in ('active', 'suspended') order by id for no key update
    ) locked
    where id = locked_id
    returning id, user_a, user_b, was_active`.execute(db);
  for (const { id, userA, userB, wasActive } of rows) {
    if (wasActive) signal({ type: 'event', to: [userA, userB], event: { type: 'match.ended', matchId: id } });
  }
}

/** Safe to repeat. */
export async function unmatch(ctx: Context, userId: string, matchId: string): Promise<void> {
  const match = await ctx.db
    .selectFrom('matchSides')
    .select('otherId')
    .where('id', '=', matchId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(matchGone);
  await inTransaction(ctx, async (tx) => {
    await lockPair(tx, userId, match.otherId);
    await endMatches(tx, sql`id = ${matchId}`, 'unmatched');
    await forgetNoticesBetween(tx, [userId, match.otherId], { keepRatings: true });
  });
}

/** Also clears the notices between two who never matched. The caller holds the pair's lock. */
export async function endMatchForBlock(tx: Context, oneId: string, otherId: string): Promise<void> {
  const { userA, userB } = toPair(oneId, otherId);
  await endMatches(tx, sql`user_a = ${userA} and user_b = ${userB}`, 'blocked');
  await forgetNoticesBetween(tx, [oneId, otherId], { keepRatings: false });
}
