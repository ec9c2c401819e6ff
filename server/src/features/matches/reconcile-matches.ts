import { ByUserId } from '@second-take/contract';
import type PgBoss from 'pg-boss';
import { type Context, inTransaction } from '../../platform/context';
import type { Queue } from '../../platform/jobs';
import { forgetNoticesAbout } from '../notices';
import { lockProfile } from '../visibility';
import { endMatches } from './end-match';
import { involves, lockMatchesOf } from './members';
import { restoreMatches } from './restore-matches';

/** Updating a match takes about 0.1 ms. A request updates at most this many, and leaves more to a job. */
export const MAX_INLINE_MATCHES = 25;

export const RECONCILE_QUEUE: Queue = {
  name: 'reconcile-matches',
  concurrency: 1,
  expireInSeconds: 45,
  retryLimit: 15,
  retryDelay: 1,
  retryBackoff: true,
};

interface Account {
  id: string;
  status: 'active' | 'paused' | 'suspended' | 'deleted';
}

const isEnabled = ({ status }: Account) => status === 'active' || status === 'paused';

async function applyAccountStatus(tx: Context, account: Account): Promise<void> {
  if (isEnabled(account)) return restoreMatches(tx, account.id);
  await lockMatchesOf(tx, account.id);
  await endMatches(tx, involves(account.id), account.status === 'deleted' ? 'unmatched' : 'suspended');
  if (account.status === 'deleted') await forgetNoticesAbout(tx, account.id);
}

/**
 * Ends, suspends or restores the matches of `account` after a change of its status. The caller holds
 * the profile's lock. Until a job has run, a disabled account's matches can still be stored as active, so
 * readers check the account as well.
 */
export async function reconcileMatches(tx: Context, account: Account): Promise<void> {
  const affectedMatches = await tx.db
    .selectFrom('matchSides')
    .select('id')
    .where('userId', '=', account.id)
    .where('status', 'in', isEnabled(account) ? ['suspended'] : ['active', 'suspended'])
    .limit(MAX_INLINE_MATCHES + 1)
    .execute();
  if (affectedMatches.length > MAX_INLINE_MATCHES)
    await tx.jobs.enqueue(tx, RECONCILE_QUEUE, { userId: account.id });
  else await applyAccountStatus(tx, account);
}

/** Reads the current status under the profile's lock, so that repeated and late jobs all reach the same result. */
export function runReconcileJob(ctx: Context, job: PgBoss.Job): Promise<void> {
  const { userId } = ByUserId.parse(job.data);
  return inTransaction(ctx, async (tx) => {
    await lockProfile(tx, userId);
    const account = await tx.db
      .selectFrom('users')
      .select(['id', 'status'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (account) await applyAccountStatus(tx, account);
  });
}
