import type { Authenticate } from '../../platform/access';
import type { Context } from '../../platform/context';
import { earlier, MINUTE, ZONE_COLUMNS } from '../../platform/time';
import { readAccessToken } from './access-tokens';

// Ranking counts whole hours since a member was active, so a write for every request would be wasted.
const ACTIVITY_GRAIN = 15 * MINUTE;

/** Reads the account afresh each time, so that suspension, deletion and sign-out apply whatever the token says. */
export const createAuthenticator =
  (ctx: Context): Authenticate =>
  async (accessToken) => {
    const token = await readAccessToken(ctx, accessToken);
    if (!token) return undefined;
    const account = await ctx.db
      .selectFrom('signIns')
      .innerJoin('users', 'users.id', 'signIns.userId')
      .select(['users.id', 'role', 'status', 'confirmedAt', 'lastActiveAt', ...ZONE_COLUMNS])
      .where('signIns.id', '=', token.signInId)
      .executeTakeFirst();
    if (!account) return undefined;
    const { status, confirmedAt, lastActiveAt, ...member } = account;
    if (status === 'deleted') return undefined;

    const now = ctx.clock.now();
    if (lastActiveAt < earlier(now, ACTIVITY_GRAIN)) {
      await ctx.db.updateTable('users').set({ lastActiveAt: now }).where('id', '=', member.id).execute();
    }
    return { ...member, ...token, status, confirmed: confirmedAt !== null };
  };
