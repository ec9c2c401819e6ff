import { lockUntilCommit } from '../../db/locks';
import type { Context } from '../../platform/context';

/**
 * Serialises the transactions that change a member's media or account status, and returns the profile's
 * current state. Take it before `lockPair` and before any other row lock.
 */
export async function lockProfile({ db }: Context, userId: string) {
  const profile = await db
    .selectFrom('profiles')
    .select(['isLive', 'hasIntro'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return profile ?? { isLive: false, hasIntro: false };
}

/** Serialises the transactions that change the swipes, match, dates or blocks between two members. */
export const lockPair = (tx: Context, oneId: string, otherId: string): Promise<void> =>
  lockUntilCommit(tx.db, `pair ${[oneId, otherId].sort().join(' ')}`);
