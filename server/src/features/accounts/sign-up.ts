import { isAdult, UNDERAGE_MESSAGE } from '@second-take/contract';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { DAY, earlier } from '../../platform/time';
import { lockAddress, mailCode } from './codes';
import { type Attempt, spendSignUp } from './limits';
import { hashPassword } from './passwords';
import { startSignIn } from './sign-ins';

/** Never looks for a confirmed account with the address, so its answer cannot show who is a member. */
export async function signUp(
  ctx: Context,
  { email, ip, password, dob }: Attempt & { password: string; dob: string },
) {
  const now = ctx.clock.now();
  if (!isAdult(dob, now)) throw new Refusal('underage', UNDERAGE_MESSAGE, { field: 'dob' });
  await spendSignUp(ctx, ip);
  const passwordHash = await hashPassword(password);

  const tokens = await inTransaction(ctx, async (tx) => {
    await lockAddress(tx, email);
    await tx.db.deleteFrom('users').where('email', '=', email).where('confirmedAt', 'is', null).execute();
    const { id: userId } = await tx.db
      .insertInto('users')
      .values({ email, passwordHash, dob, createdAt: now, lastActiveAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx.db.insertInto('profiles').values({ userId }).execute();
    await tx.db.insertInto('preferences').values({ userId }).execute();
    return startSignIn(tx, userId);
  });

  try {
    await mailCode(ctx, { email, ip });
    return { ...tokens, codeSent: true };
  } catch (error) {
    if (error instanceof Refusal) return { ...tokens, codeSent: false };
    throw error;
  }
}

export async function eraseUnconfirmedAccounts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('users')
    .where('confirmedAt', 'is', null)
    .where('createdAt', '<=', earlier(clock.now(), DAY))
    .execute();
}
