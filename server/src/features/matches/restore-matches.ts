import type PgBoss from 'pg-boss';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Queue } from '../../platform/jobs';
import { involves } from './members';
import { announceMatch, bothInTouch } from './start-match';

export const RESTORED_MATCHES_QUEUE: Queue = {
  name: 'announce-restored-matches',
  concurrency: 1,
  expireInSeconds: 45,
  retryLimit: 3,
  retryDelay: 5,
};

const RestoredMatchesPayload = z.object({ userId: z.string(), recipientIds: z.array(z.string()) });

/** Reactivates the suspended matches of `userId`. Call it after lifting the suspension, in the same transaction. */
export async function restoreMatches(tx: Context, userId: string): Promise<void> {
  // Locking first lets the later of two parallel undos see that the other member is back too.
  await tx.db
    .selectFrom('matches')
    .select('id')
    .where(involves(userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const restored = await tx.db
    .updateTable('matches')
    .set({ status: 'active', endedAt: null })
    .where(involves(userId))
    .where('status', '=', 'suspended')
    .where((eb) => bothInTouch(eb.ref('userA'), eb.ref('userB')))
    .returning(['userA', 'userB'])
    .execute();
  const recipientIds = restored.map(({ userA, userB }) => (userA === userId ? userB : userA));
  // Each event needs several queries, too many to run while this transaction locks every match.
  if (recipientIds.length > 0) await tx.jobs.enqueue(tx, RESTORED_MATCHES_QUEUE, { userId, recipientIds });
}

/** Sends `match.new` to each recipient whose match with `userId` is still active. */
export async function announceRestoredMatches(ctx: Context, job: PgBoss.Job): Promise<void> {
  const { userId, recipientIds } = RestoredMatchesPayload.parse(job.data);
  for (const recipientId of recipientIds) await announceMatch(ctx, recipientId, userId);
}
