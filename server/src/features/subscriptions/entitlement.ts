import type { Subscription } from '@second-take/contract';
import type { Context } from '../../platform/context';

export async function subscriptionOf({ db }: Context, userId: string): Promise<Subscription> {
  const row = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return { plan: null, status: 'none', expiresAt: null };
  return { plan: row.plan, status: row.status, expiresAt: row.expiresAt.toISOString() };
}
