import { Email } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { approveFirstPhoto } from '../media';

const setRole =
  (role: 'member' | 'moderator') =>
  async ({ db }: Context, userId: string) => {
    await db.updateTable('users').set({ role }).where('id', '=', userId).execute();
    return `is now a ${role}.`;
  };

async function approvePhoto(ctx: Context, userId: string) {
  if (!(await approveFirstPhoto(ctx, userId)))
    throw new Refusal('wrong_state', 'That member has no photo to approve.');
  return 'has their first photo approved.';
}

export const OPERATOR_COMMANDS = {
  'grant-moderator': setRole('moderator'),
  'revoke-moderator': setRole('member'),
  'approve-photo': approvePhoto,
};

/** Returns a sentence that says what was done. */
export async function runOperatorCommand(
  ctx: Context,
  command: keyof typeof OPERATOR_COMMANDS,
  address: string,
): Promise<string> {
  const email = Email.safeParse(address).data ?? address;
  const member = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();
  if (!member) throw new Refusal('not_found', `No confirmed account has the address ${email}.`);
  const outcome = await OPERATOR_COMMANDS[command](ctx, member.id);
  ctx.signal({ type: 'event', to: [member.id], event: { type: 'me.changed' } });
  return `${email} ${outcome}`;
}
