import type { Selectable } from 'kysely';
import type { Tables } from '../../db/connection';
import type { Context } from '../../platform/context';
import type { ReceiptVerifier } from '../../platform/ports';
import { earlier, HOUR, later, MINUTE } from '../../platform/time';
import { endOf, type Term } from './entitlement';

const RETRY_AFTER = 5 * MINUTE;
const CHECKS_PER_ROUND = 200;

/**
 * Stores renew shortly before a term ends, so asking then spares a renewing member any gap. After that
 * the store is asked when the term ends, and hourly through a grace period up to its end.
 */
export function nextRecheck(now: Date, term: Term): Date | null {
  const inGrace = new Date(Math.min(later(now, HOUR).getTime(), endOf(term).getTime()));
  return [earlier(term.expiresAt, 10 * MINUTE), term.expiresAt, inGrace].find((time) => time > now) ?? null;
}

export async function recheckSubscriptions(ctx: Context): Promise<void> {
  if (!ctx.receiptVerifier) return;
  const due = await ctx.db
    .selectFrom('subscriptions')
    .selectAll()
    .where('recheckAt', '<=', ctx.clock.now())
    .orderBy('recheckAt')
    .limit(CHECKS_PER_ROUND)
    .execute();
  for (const subscription of due) await recheck(ctx, ctx.receiptVerifier, subscription);
}

async function recheck(
  { db, clock, log, signal }: Context,
  verifier: ReceiptVerifier,
  held: Selectable<Tables['subscriptions']>,
): Promise<void> {
  const now = clock.now();
  // A receipt that the member sends meanwhile moves the next check, and its answer is the newer one.
  const update = db
    .updateTable('subscriptions')
    .where('userId', '=', held.userId)
    .where('recheckAt', '=', held.recheckAt);
  const purchase = await verifier.verify(held.receipt).catch((err: unknown) => {
    log.warn({ err }, 'the store could not be asked about a renewal');
    return 'unreachable' as const;
  });
  if (purchase === 'unreachable') {
    await update.set({ recheckAt: later(now, RETRY_AFTER) }).execute();
    return;
  }

  const refunded = { ...held, expiresAt: now < held.expiresAt ? now : held.expiresAt, graceEndsAt: null };
  const { plan, expiresAt, graceEndsAt } = purchase ?? refunded;
  const term = { plan, expiresAt, graceEndsAt: graceEndsAt ?? graceServed(now, held) };
  await update.set({ ...term, recheckAt: nextRecheck(now, term) }).execute();
  signal({ type: 'event', to: [held.userId], event: { type: 'me.changed' } });
}

/** A store forgets a grace period once it gives up, but the like limit counts from when Plus really ended. */
export const graceServed = (now: Date, { graceEndsAt }: Term): Date | null =>
  graceEndsAt && (now < graceEndsAt ? now : graceEndsAt);
