import type { Context } from '../../platform/context';
import { notify } from '../notices';
import { lockProfile } from '../visibility';

export async function tellMember(
  tx: Context,
  userId: string,
  news: { title: string; body: string },
): Promise<void> {
  await notify(tx, { userId, kind: 'moderation', ...news });
  tx.signal({ type: 'event', to: [userId], event: { type: 'me.changed' } });
}

const HELD = {
  title: 'Your profile is on hold',
  body: 'Someone reported that you may be under 18. You can still chat while a moderator takes a look.',
};
const LIFTED = { title: 'The hold is lifted', body: 'A moderator has reviewed the report about your age.' };

/** A member is held for as long as any report that holds them is open. */
export async function reviewHold(tx: Context, userId: string): Promise<void> {
  await lockProfile(tx, userId);
  const holding = await tx.db
    .selectFrom('reports')
    .select('id')
    .where('reportedId', '=', userId)
    .where('status', '=', 'open')
    .where('holdsAccount', '=', true)
    .executeTakeFirst();
  const underageHold = holding !== undefined;
  const changed = await tx.db
    .updateTable('users')
    .set({ underageHold })
    .where('id', '=', userId)
    .where('underageHold', '<>', underageHold)
    .returning('status')
    .executeTakeFirst();
  if (changed?.status === 'active' || changed?.status === 'paused')
    await tellMember(tx, userId, underageHold ? HELD : LIFTED);
}
