import { lockUntilCommit } from '../../db/locks';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Purchase } from '../../platform/ports';
import { endOf, type Entitlement, entitlementAt } from './entitlement';
import { graceServed, nextRecheck } from './renewals';

export async function verifyReceipt(ctx: Context, userId: string, receipt: string): Promise<Entitlement> {
  const purchase = await askStore(ctx, receipt);
  const { plan, expiresAt, originalTransactionId } = purchase;

  return inTransaction(ctx, async (tx) => {
    await lockUntilCommit(tx.db, `subscriber ${userId}`);
    await claimTransaction(tx, userId, originalTransactionId);
    const now = tx.clock.now();
    const held = await tx.db
      .selectFrom('subscriptions')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst();
    // Restoring an old purchase must not cut a newer one short.
    if (held && held.originalTransactionId !== originalTransactionId && endOf(held) > endOf(purchase))
      return entitlementAt(now, held);

    const graceEndsAt = purchase.graceEndsAt ?? (held ? graceServed(now, held) : null);
    const term = { plan, expiresAt, graceEndsAt };
    const row = { ...term, userId, originalTransactionId, receipt, recheckAt: nextRecheck(now, term) };
    await tx.db
      .insertInto('subscriptions')
      .values(row)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
    tx.signal({ type: 'event', to: [userId], event: { type: 'me.changed' } });
    return entitlementAt(now, term);
  });
}

async function askStore({ receiptVerifier, log }: Context, receipt: string): Promise<Purchase> {
  if (!receiptVerifier) throw new Refusal('invalid_receipt', 'Subscriptions aren’t on sale yet.');
  const purchase = await receiptVerifier.verify(receipt).catch((err: unknown) => {
    log.warn({ err }, 'the store could not be asked about a receipt');
    throw new Refusal(
      'unavailable',
      'We couldn’t reach the store. Your purchase is safe: restore it in a moment.',
    );
  });
  if (!purchase) throw new Refusal('invalid_receipt', 'The store doesn’t recognise that purchase.');
  return purchase;
}

/** One store transaction entitles one account. */
async function claimTransaction({ db }: Context, userId: string, transactionId: string): Promise<void> {
  await lockUntilCommit(db, `store transaction ${transactionId}`);
  const holder = await db
    .selectFrom('subscriptions')
    .innerJoin('users', 'users.id', 'subscriptions.userId')
    .select(['users.id', 'users.status'])
    .where('originalTransactionId', '=', transactionId)
    .where('userId', '<>', userId)
    .executeTakeFirst();
  if (!holder) return;
  if (holder.status !== 'deleted') {
    throw new Refusal(
      'receipt_in_use',
      'That purchase belongs to another Second Take account. Sign in to that one to use it.',
    );
  }
  // Left by a receipt that was being checked while its account was deleted.
  await db.deleteFrom('subscriptions').where('userId', '=', holder.id).execute();
}
