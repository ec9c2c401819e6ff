import { hasPlus, type Subscription } from '@second-take/contract';
import type { Context } from '../../platform/context';
import type { Purchase } from '../../platform/ports';

export type Term = Pick<Purchase, 'plan' | 'expiresAt' | 'graceEndsAt'>;

export interface Entitlement extends Subscription {
  /** When Plus ends or ended, grace included. */
  endsAt: Date | null;
}

export const endOf = ({ expiresAt, graceEndsAt }: Term): Date =>
  graceEndsAt && graceEndsAt > expiresAt ? graceEndsAt : expiresAt;

/** The one rule for who has Plus. */
export function entitlementAt(now: Date, term: Term | undefined): Entitlement {
  if (!term) return { plan: null, status: 'none', expiresAt: null, endsAt: null };
  const endsAt = endOf(term);
  const status = now < term.expiresAt ? 'active' : now < endsAt ? 'grace' : 'expired';
  return { plan: term.plan, status, expiresAt: term.expiresAt.toISOString(), endsAt };
}

export async function subscriptionOf({ db, clock }: Context, userId: string): Promise<Entitlement> {
  const term = await db
    .selectFrom('subscriptions')
    .select(['plan', 'expiresAt', 'graceEndsAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return entitlementAt(clock.now(), term);
}

export const isSubscriber = async (ctx: Context, userId: string): Promise<boolean> =>
  hasPlus(await subscriptionOf(ctx, userId));
