import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@second-take/contract';
import { signedOut } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';
import { signAccessToken } from './access-tokens';

const IDLE_LIFETIME = 90 * DAY;

const digest = (refreshToken: string) => createHash('sha256').update(refreshToken).digest('base64url');

async function issueTokens(
  tx: Context,
  signIn: { id: string; userId: string },
  generation: number,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('refreshTokens')
    .values({ hash: digest(refreshToken), signInId: signIn.id, generation, createdAt: tx.clock.now() })
    .execute();
  return { accessToken: await signAccessToken(tx, signIn.userId, signIn.id), refreshToken };
}

export function startSignIn(ctx: Context, userId: string): Promise<Tokens> {
  return inTransaction(ctx, async (tx) => {
    const signIn = await tx.db
      .insertInto('signIns')
      .values({ userId, refreshedAt: tx.clock.now() })
      .returning(['id', 'userId'])
      .executeTakeFirstOrThrow();
    return issueTokens(tx, signIn, 0);
  });
}

/** Ends one of the member's sign-ins, or all of them. */
export async function endSignIns({ db, signal }: Context, userId: string, signInId?: string): Promise<void> {
  const theirs = db.deleteFrom('signIns').where('userId', '=', userId);
  await (signInId ? theirs.where('id', '=', signInId) : theirs).execute();
  signal({ type: 'disconnect', userId, signInId });
}

const findSignIn = ({ db, clock }: Context, refreshToken: string) =>
  db
    .selectFrom('refreshTokens')
    .innerJoin('signIns', 'signIns.id', 'refreshTokens.signInId')
    .select(['signIns.id', 'userId', 'usedGeneration', 'generation'])
    .where('hash', '=', digest(refreshToken))
    .where('createdAt', '>', earlier(clock.now(), IDLE_LIFETIME))
    .forUpdate('signIns')
    .executeTakeFirst();

/**
 * A refresh token stays good until its successor is used, so a lost reply costs nothing. Using it after
 * that means that two parties hold it, and ends the sign-in for both.
 */
export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await inTransaction(ctx, async (tx) => {
    const signIn = await findSignIn(tx, refreshToken);
    if (!signIn) return undefined;
    if (signIn.generation < signIn.usedGeneration) {
      await endSignIns(tx, signIn.userId, signIn.id);
      return undefined;
    }
    await tx.db
      .updateTable('signIns')
      .set({ usedGeneration: signIn.generation, refreshedAt: tx.clock.now() })
      .where('id', '=', signIn.id)
      .execute();
    return issueTokens(tx, signIn, signIn.generation + 1);
  });
  if (!tokens) throw signedOut();
  return tokens;
}

export async function logOut(ctx: Context, refreshToken: string): Promise<void> {
  const signIn = await findSignIn(ctx, refreshToken);
  if (signIn) await endSignIns(ctx, signIn.userId, signIn.id);
}

export async function forgetIdleSignIns({ db, clock }: Context): Promise<void> {
  const cutoff = earlier(clock.now(), IDLE_LIFETIME);
  await db.deleteFrom('signIns').where('refreshedAt', '<', cutoff).execute();
  await db.deleteFrom('refreshTokens').where('createdAt', '<', cutoff).execute();
}
