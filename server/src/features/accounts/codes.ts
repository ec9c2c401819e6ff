import { randomInt } from 'node:crypto';
import { LIMITS } from '@second-take/contract';
import { lockUntilCommit } from '../../db/locks';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { keyedHash } from '../../platform/keyed-hash';
import { later, MINUTE } from '../../platform/time';
import { type Attempt, CODES_SENT, spendAttempt, WRONG_CODES } from './limits';

const TRIES = 5;

const hashAddress = ({ settings }: Context, email: string) => keyedHash(settings, 'code address', email);
const hashCode = ({ settings }: Context, email: string, code: string) =>
  keyedHash(settings, 'code', `${email} ${code}`);

/** The first statement of any transaction that changes which account holds an address. */
export const lockAddress = (tx: Context, email: string): Promise<void> =>
  lockUntilCommit(tx.db, `address ${email}`);

/** Earlier codes stay good, since mail can arrive late and a stranger can ask for one too. */
export async function mailCode(ctx: Context, attempt: Attempt): Promise<void> {
  const { email } = attempt;
  const refund = await spendAttempt(ctx, CODES_SENT, attempt);
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const { id } = await ctx.db
    .insertInto('mailedCodes')
    .values({
      addressHash: hashAddress(ctx, email),
      codeHash: hashCode(ctx, email, code),
      expiresAt: later(ctx.clock.now(), LIMITS.codeMinutes * MINUTE),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  try {
    await ctx.mailer.send({
      to: email,
      subject: `${code} is your Second Take code`,
      text: `Your Second Take code is ${code}.\n\nIt works once, for ${LIMITS.codeMinutes} minutes. Never share it: we will not ask you for it.\n\nIf you didn’t ask for a code, you can ignore this e-mail.\n`,
    });
  } catch (err) {
    ctx.log.error({ err }, 'code not mailed');
    await Promise.all([refund(), ctx.db.deleteFrom('mailedCodes').where('id', '=', id).execute()]);
    throw new Refusal(
      'unavailable',
      'We couldn’t send the e-mail. Check the address, or try again in a minute.',
    );
  }
}

/** Runs `use` if the code is right, and spends the code only if that succeeds. */
export async function withCode<Result extends object>(
  ctx: Context,
  attempt: Attempt & { code: string },
  use: (tx: Context) => Promise<Result>,
): Promise<Result> {
  const refund = await spendAttempt(ctx, WRONG_CODES, attempt);
  const addressHash = hashAddress(ctx, attempt.email);

  const result = await inTransaction(ctx, async (tx) => {
    await lockAddress(tx, attempt.email);
    const tried = await tx.db
      .updateTable('mailedCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('addressHash', '=', addressHash)
      .where('tries', '<', TRIES)
      .where('expiresAt', '>', tx.clock.now())
      .returning('codeHash')
      .execute();
    const given = hashCode(tx, attempt.email, attempt.code);
    // Returning, not throwing, so that the wrong try is committed.
    if (!tried.some(({ codeHash }) => codeHash === given)) return undefined;
    await tx.db.deleteFrom('mailedCodes').where('addressHash', '=', addressHash).execute();
    return use(tx);
  });

  if (!result)
    throw new Refusal('wrong_code', 'That code is wrong or has expired. Check it, or ask for a new one.', {
      field: 'code',
    });
  await refund();
  return result;
}

export async function forgetExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('mailedCodes').where('expiresAt', '<', clock.now()).execute();
}
