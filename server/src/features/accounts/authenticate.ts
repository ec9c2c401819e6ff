import { sql } from 'kysely';
import { definePreparedQuery } from '../../db/prepared-query';
import type { Authenticate, Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { earlier, type MemberZone, MINUTE } from '../../platform/time';
import { readAccessToken } from './access-tokens';

// Ranking counts whole hours since a member was active, so a write for every request would be wasted.
const ACTIVITY_GRAIN = 15 * MINUTE;

interface AccountRow extends MemberZone, Pick<Caller, 'id' | 'role'> {
  status: Caller['status'] | 'deleted';
  confirmedAt: Date | null;
  lastActiveAt: Date;
}

const queryAccount = definePreparedQuery(
  'load account by sign-in',
  sql<AccountRow>`
    select users.id, role, status, confirmed_at, last_active_at, time_zone, held_day, held_day_ends_at
    from sign_ins join users on users.id = user_id where sign_ins.id = $1`,
);

/** Reads the account afresh each time, so that suspension, deletion and sign-out apply whatever the token says. */
export const createAuthenticator =
  (ctx: Context): Authenticate =>
  async (accessToken) => {
    const token = await readAccessToken(ctx, accessToken);
    if (!token) return undefined;
    const [account] = await queryAccount(ctx.db, [token.signInId]);
    if (!account) return undefined;
    const { status, confirmedAt, lastActiveAt, ...member } = account;
    if (status === 'deleted') return undefined;

    const now = ctx.clock.now();
    if (lastActiveAt < earlier(now, ACTIVITY_GRAIN)) {
      await ctx.db.updateTable('users').set({ lastActiveAt: now }).where('id', '=', member.id).execute();
    }
    return { ...member, ...token, status, confirmed: confirmedAt !== null };
  };
