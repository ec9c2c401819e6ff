import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';
import { lockProfile } from '../visibility';
import { finishProcessing, GAVE_UP } from './process';
import { removeRows } from './rows';

const unfinishedFor = ({ db, clock }: Context, milliseconds: number) =>
  db
    .selectFrom('media')
    .where(sql<boolean>`(draft or status in ('uploading', 'failed'))`)
    .where('removedAt', 'is', null)
    .where('createdAt', '<', earlier(clock.now(), milliseconds));

/** For an upload whose last try ended with its worker's death, which leaves nobody to say so. */
export async function failStuckUploads(ctx: Context): Promise<void> {
  const stuck = await unfinishedFor(ctx, DAY).selectAll().where('status', '=', 'uploading').execute();
  for (const row of stuck) await finishProcessing(ctx, row, GAVE_UP);
}

export async function removeStaleDraftsAndFailures(ctx: Context): Promise<void> {
  const stale = (from: Context) => unfinishedFor(from, 7 * DAY);
  for (const { userId } of await stale(ctx).select('userId').distinct().execute()) {
    await inTransaction(ctx, async (tx) => {
      await lockProfile(tx, userId);
      await removeRows(tx, await stale(tx).select('id').where('userId', '=', userId).execute());
    });
  }
}
