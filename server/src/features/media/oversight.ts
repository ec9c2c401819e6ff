import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { publishing } from './arrange';
import { isPublished, keptMedia, mediaOf, removeRows } from './rows';

/** Returns the ids that changed. Unhiding never brings back what its owner has removed or replaced. */
export function setMediaHidden(ctx: Context, mediaIds: string[], hidden: boolean): Promise<string[]> {
  const isChosen = sql<boolean>`id = any(${mediaIds})`;
  return inTransaction(ctx, async (tx) => {
    const owners = await tx.db
      .selectFrom('media')
      .select('userId')
      .distinct()
      .where(isChosen)
      .orderBy('userId')
      .execute();
    const changed: string[] = [];
    for (const { userId } of owners) {
      const rows = await publishing(tx, userId, ({ db }) =>
        db
          .updateTable('media')
          .set({ status: hidden ? 'hidden' : 'ready' })
          .where(isChosen)
          .where('userId', '=', userId)
          .where('status', '=', hidden ? 'ready' : 'hidden')
          .returning('id')
          .execute(),
      );
      changed.push(...rows.map(({ id }) => id));
    }
    return changed;
  });
}

/**
 * The files are purged as soon as the transaction commits, except those that a report refers to. The caller holds
 * the profile's lock.
 */
export async function removeAllMedia(tx: Context, userId: string): Promise<void> {
  await removeRows(tx, await mediaOf(tx, userId).execute());
}

/** For someone whom the face check cannot see. False when they have no photo. */
export function approveFirstPhoto(ctx: Context, userId: string): Promise<boolean> {
  return publishing(ctx, userId, async (tx) => {
    const first = (await keptMedia(tx, userId, 'photo')).find(isPublished);
    if (first)
      await tx.db.updateTable('media').set({ faceDetected: true }).where('id', '=', first.id).execute();
    return first !== undefined;
  });
}
