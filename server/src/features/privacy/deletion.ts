import { type Context, inTransaction } from '../../platform/context';
import { DAY, earlier, HOUR } from '../../platform/time';
import { endSignIns, lockAddress } from '../accounts';
import { reconcileMatches } from '../matches';
import { removeAllMedia } from '../media';
import { noteDeparture } from '../safety';
import { lockProfile } from '../visibility';

// Past matches can report for 30 days, so the rows stay nearly that long. The hour is slack for a busy worker.
const PURGE_AFTER = 30 * DAY - HOUR;

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { db } = tx;
    const identity = await db
      .selectFrom('users')
      .select(['email', 'confirmedAt'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!identity?.email) return;
    const { email, confirmedAt } = identity;
    await lockAddress(tx, email);
    // The account may have been confirmed while this waited for the lock.
    if (!confirmedAt)
      await db.deleteFrom('users').where('id', '=', userId).where('confirmedAt', 'is', null).execute();

    await lockProfile(tx, userId);
    const account = await db
      .updateTable('users')
      .set({ deletedAt: tx.clock.now(), email: null, passwordHash: null })
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .returning(['id', 'status', 'suspensionReason'])
      .executeTakeFirst();
    if (!account) return;

    await db
      .updateTable('profiles')
      .set({ lat: null, lng: null, place: null })
      .where('userId', '=', userId)
      .execute();
    // Frees the store transaction for Restore on another account.
    await db.deleteFrom('subscriptions').where('userId', '=', userId).execute();
    await noteDeparture(tx, userId, email, account.suspensionReason !== null);
    await endSignIns(tx, userId);
    await reconcileMatches(tx, account);
    await removeAllMedia(tx, userId);
  });
}

/** One at a time, since each takes a long history with it. */
export async function purgeDeletedAccounts({ db, clock }: Context): Promise<void> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '<=', earlier(clock.now(), PURGE_AFTER))
    .execute();
  for (const { id } of due) await db.deleteFrom('users').where('id', '=', id).execute();
}
