import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/keyed-hash';
import { reviewHold } from './hold';

const addressHash = ({ settings }: Context, email: string) => keyedHash(settings, 'departed address', email);

/** Noted for every deletion, since a past match can still report or block until the account is purged. */
export async function noteDeparture(
  tx: Context,
  userId: string,
  email: string,
  barred: boolean,
): Promise<void> {
  await tx.db
    .insertInto('departedAddresses')
    .values({ userId, barred, addressHash: addressHash(tx, email) })
    .execute();
  await tx.db.updateTable('blocks').set({ blockedName: null }).where('blockedId', '=', userId).execute();
}

/** Locks the rows of `email`, so that a concurrent verdict applies either before this check or to the new account. */
export async function isBarred(tx: Context, email: string): Promise<boolean> {
  const deletedAccounts = await tx.db
    .selectFrom('departedAddresses')
    .select('barred')
    .where('addressHash', '=', addressHash(tx, email))
    .forNoKeyUpdate()
    .execute();
  return deletedAccounts.some(({ barred }) => barred);
}

/** Moves the blocks, open reports and hold of earlier accounts with this address onto the new one. */
export async function inheritFromDeparted(tx: Context, email: string, userId: string): Promise<void> {
  const departed = await tx.db
    .updateTable('departedAddresses')
    .set({ successorId: userId })
    .where('addressHash', '=', addressHash(tx, email))
    .returning('userId')
    .execute();
  if (departed.length === 0) return;
  const earlierIds = departed.map((account) => account.userId);

  await sql`
    with moved as (delete from blocks where blocked_id = any(${earlierIds}) returning *)
    insert into blocks (blocker_id, blocked_id, original_blocked_id, created_at)
    select blocker_id, ${userId}, coalesce(original_blocked_id, blocked_id), created_at from moved
    on conflict do nothing
  `.execute(tx.db);
  await tx.db
    .updateTable('reports')
    .set({ reportedId: userId })
    .where('reportedId', 'in', earlierIds)
    .where('status', '=', 'open')
    .execute();
  await reviewHold(tx, userId);
}

/** Returns `userId`, or the account that its owner created after deleting it. No newer one appears before commit. */
export async function resolveCurrentAccountId({ db }: Context, userId: string): Promise<string> {
  const departed = await db
    .selectFrom('departedAddresses')
    .select('successorId')
    .where('userId', '=', userId)
    .forShare()
    .executeTakeFirst();
  return departed?.successorId ?? userId;
}

export async function forgetClearedAddresses({ db }: Context): Promise<void> {
  await sql`
    delete from departed_addresses departed
    where not barred
      and not exists (select from users where id = departed.user_id)
      and not exists (select from blocks where blocked_id = departed.user_id)
      and not exists (select from reports where reported_id = departed.user_id and status = 'open')
  `.execute(db);
}
