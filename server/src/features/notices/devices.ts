import { lockUntilCommit } from '../../db/locks';
import type { Caller } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';

/** A token belongs to one sign-in and ends with it, so a phone that changes hands hears nothing of its last owner's. */
export function registerDevice(
  ctx: Context,
  { id: userId, signInId }: Caller,
  device: { token: string; platform: string },
): Promise<void> {
  return inTransaction(ctx, async ({ db, clock }) => {
    const row = { ...device, userId, signInId, updatedAt: clock.now() };
    await lockUntilCommit(db, `device ${signInId}`);
    await db.deleteFrom('deviceTokens').where('signInId', '=', signInId).execute();
    await db
      .insertInto('deviceTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
