import type { Match } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { notify } from '../notices';
import { inTouch } from '../visibility';
import { findMatchWith } from './active-matches';
import { lockMatchesOf, toPair } from './members';

export const bothInTouch: typeof inTouch = (one, other) =>
  sql`(${inTouch(one, other)} and ${inTouch(other, one)})`;

async function announceMatch(tx: Context, userId: string, otherId: string): Promise<Match | null> {
  const match = await findMatchWith(tx, userId, otherId);
  if (match) tx.signal({ type: 'event', to: [userId], event: { type: 'match.new', match } });
  return match;
}

/**
 * Returns the match as the member whose like completed it sees it; only the other needs a notice. A pair
 * matches once, so this is null if their match has ended. The caller holds the pair's lock.
 */
export async function createMatch(tx: Context, likerId: string, otherId: string): Promise<Match | null> {
  const pair = toPair(likerId, otherId);
  await lockMatchesOf(tx, pair.userA);
  await lockMatchesOf(tx, pair.userB);
  const now = tx.clock.now();
  const created = await tx.db
    .insertInto('matches')
    .columns(['userA', 'userB', 'createdAt', 'activeAt'])
    .expression(
      sql`select ${pair.userA}, ${pair.userB}, ${now}, ${now} where ${bothInTouch(likerId, otherId)}`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return findMatchWith(tx, likerId, otherId);

  const theirs = await announceMatch(tx, otherId, likerId);
  if (theirs) {
    await notify(tx, {
      userId: otherId,
      kind: 'match',
      title: 'It’s a match',
      body: `${theirs.profile.displayName} likes you too. Say hello.`,
      aboutUserId: likerId,
      matchId: created.id,
    });
  }
  return announceMatch(tx, likerId, otherId);
}
