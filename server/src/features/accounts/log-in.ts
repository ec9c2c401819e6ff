import type { Tokens } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { inheritFromDeparted, isBarred } from '../safety';
import { lockAddress, withCode } from './codes';
import { type Attempt, spendAttempt, WRONG_PASSWORDS } from './limits';
import { hashPassword, passwordFits } from './passwords';
import { endSignIns, startSignIn } from './sign-ins';

async function accountsWith({ db }: Context, email: string) {
  const withAddress = db.selectFrom('users').select(['id', 'passwordHash']).where('email', '=', email);
  return {
    confirmed: await withAddress.where('confirmedAt', 'is not', null).executeTakeFirst(),
    unconfirmed: await withAddress.where('confirmedAt', 'is', null).executeTakeFirst(),
  };
}

const noAccount = () => new Refusal('no_account', 'There’s no account with this address yet.');
const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'That e-mail and password don’t match.', { field: 'password' });

async function refuseIfBarred(tx: Context, email: string): Promise<void> {
  if (await isBarred(tx, email)) {
    throw new Refusal(
      'barred',
      `This address belonged to a suspended account and can’t join again. You can write to ${tx.settings.SUPPORT_EMAIL}.`,
    );
  }
}

export async function logInWithPassword(
  ctx: Context,
  attempt: Attempt & { password: string },
): Promise<Tokens> {
  const refund = await spendAttempt(ctx, WRONG_PASSWORDS, attempt);
  const candidates = Object.values(await accountsWith(ctx, attempt.email));
  const fits = await Promise.all(
    candidates.map((account) => passwordFits(attempt.password, account?.passwordHash)),
  );
  const account = candidates[fits.indexOf(true)];
  if (!account) throw wrongCredentials();
  await refund();

  return inTransaction(ctx, async (tx) => {
    await lockAddress(tx, attempt.email);
    // A reset that landed while the old password was being checked must still shut it out.
    const current = Object.values(await accountsWith(tx, attempt.email));
    if (!current.some((other) => other?.passwordHash === account.passwordHash)) throw wrongCredentials();
    return startSignIn(tx, account.id);
  });
}

export function logInWithCode(ctx: Context, attempt: Attempt & { code: string }, caller: Caller | undefined) {
  return withCode(ctx, attempt, async (tx) => {
    const { confirmed, unconfirmed } = await accountsWith(tx, attempt.email);
    // Without its token, an unconfirmed account may be a stranger's, made with a password that they know.
    const own = unconfirmed?.id === caller?.id ? unconfirmed : undefined;

    if (confirmed) {
      if (own) await tx.db.deleteFrom('users').where('id', '=', own.id).execute();
      return { ...(await startSignIn(tx, confirmed.id)), existingAccount: true };
    }
    await refuseIfBarred(tx, attempt.email);
    if (!own) throw noAccount();
    await tx.db.updateTable('users').set({ confirmedAt: tx.clock.now() }).where('id', '=', own.id).execute();
    await inheritFromDeparted(tx, attempt.email, own.id);
    return { ...(await startSignIn(tx, own.id)), existingAccount: false };
  });
}

export function resetPassword(
  ctx: Context,
  attempt: Attempt & { code: string; password: string },
): Promise<Tokens> {
  return withCode(ctx, attempt, async (tx) => {
    await refuseIfBarred(tx, attempt.email);
    const { confirmed } = await accountsWith(tx, attempt.email);
    if (!confirmed) throw noAccount();
    await tx.db
      .updateTable('users')
      .set({ passwordHash: await hashPassword(attempt.password) })
      .where('id', '=', confirmed.id)
      .execute();
    await endSignIns(tx, confirmed.id);
    return startSignIn(tx, confirmed.id);
  });
}
