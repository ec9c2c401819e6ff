import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { lockProfile, notAvailable } from '../visibility';
import { resolveCurrentAccountId } from './departed';

/**
 * The person being blocked or reported. Anyone who was ever live will do, visible or not: hiding,
 * unmatching or deleting must not put someone beyond a report. Locks their profile, so that a concurrent
 * deletion runs entirely before or after the caller's transaction.
 */
export async function requireSubject(tx: Context, callerId: string, userId: string) {
  await lockProfile(tx, userId);
  const profile = await tx.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select(['displayName', 'gender', 'intent', 'bio', 'interests', 'dob'])
    .where('userId', '=', userId)
    .where('setupFinishedAt', 'is not', null)
    .$narrowType<{ displayName: NotNull; gender: NotNull; intent: NotNull }>()
    .executeTakeFirst();
  const accountId = await resolveCurrentAccountId(tx, userId);
  if (accountId === callerId) throw new Refusal('invalid', 'That’s your own profile.', { field: 'userId' });
  if (!profile) throw notAvailable();
  return { accountId, profile };
}
