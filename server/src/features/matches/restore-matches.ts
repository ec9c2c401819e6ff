import { distinct } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { involves } from './members';
import { bothInTouch } from './start-match';

/** Reactivates the suspended matches of `userId`, except those whose other member is suspended too. */
export async function restoreMatches({ db, signal }: Context, userId: string): Promise<void> {
  const isSuspendedMatch = sql<boolean>`${involves(userId)} and status = 'suspended'`;
  // Locking first lets the later of two parallel undos see that the other member is back too.
  await db
    .selectFrom('matches')
    .select('id')
    .where(isSuspendedMatch)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const restored = await db
    .updateTable('matches')
    .set({ status: 'active', endedAt: null, namesAtEnd: null })
    .where(isSuspendedMatch)
    .where((eb) => bothInTouch(eb.ref('userA'), eb.ref('userB')))
    .returning(['userA', 'userB'])
    .execute();
  const recipientIds = distinct(restored.flatMap(({ userA, userB }) => [userA, userB]));
  signal({ type: 'event', to: recipientIds, event: { type: 'matches.restored' } });
}
