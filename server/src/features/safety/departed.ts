import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/keyed-hash';

const addressHash = ({ settings }: Context, email: string) => keyedHash(settings, 'departed address', email);

export async function isBarred(ctx: Context, email: string): Promise<boolean> {
  const departed = await ctx.db
    .selectFrom('departedAddresses')
    .select('barred')
    .where('addressHash', '=', addressHash(ctx, email))
    .executeTakeFirst();
  return departed?.barred ?? false;
}
