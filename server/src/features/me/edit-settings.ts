import type { MemberSettings } from '@second-take/contract';
import { IANAZone } from 'luxon';
import { type Caller, signedOut } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { changeZone, ZONE_COLUMNS } from '../../platform/time';

/** Returns the caller as the change leaves them. */
export function updateSettings(
  ctx: Context,
  caller: Caller,
  changes: Partial<MemberSettings>,
): Promise<Caller> {
  const { hideDistance, timeZone = caller.timeZone, ...switches } = changes;
  if (changes.timeZone !== undefined && !IANAZone.isValidZone(timeZone)) {
    throw new Refusal('invalid', 'Use a time zone name like Europe/Lisbon.', { field: 'timeZone' });
  }

  return inTransaction(ctx, async ({ db, clock }) => {
    const profile = await db
      .updateTable('profiles')
      .set((eb) => ({ hideDistance: hideDistance ?? eb.ref('hideDistance') }))
      .where('userId', '=', caller.id)
      .returning('setupFinishedAt')
      .executeTakeFirstOrThrow();
    // Nobody has spent a like before finishing setup, so their first zone can apply at once.
    const zone = profile.setupFinishedAt ? changeZone(caller, timeZone, clock.now()) : { timeZone };
    const { status, underageHold, ...storedZone } = await db
      .updateTable('users')
      .set({ lastActiveAt: clock.now(), ...switches, ...(timeZone !== caller.timeZone && zone) })
      .where('id', '=', caller.id)
      .returning(['status', 'underageHold', ...ZONE_COLUMNS])
      .executeTakeFirstOrThrow();
    if (status === 'deleted') throw signedOut();
    if (underageHold && switches.paused === false) {
      throw new Refusal(
        'wrong_state',
        'Your profile stays paused until a moderator has reviewed a report about your age.',
      );
    }
    return { ...caller, ...storedZone, status };
  });
}
