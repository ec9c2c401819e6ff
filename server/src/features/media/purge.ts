import type { MediaStatus } from '@second-take/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { HOUR, later } from '../../platform/time';
import { lockProfile } from '../visibility';
import { keyOf, SERVED_NAMES, type StoredFile } from './files';

const BATCH = 100;

function unneededFiles(status: MediaStatus | undefined): StoredFile[] {
  if (status === 'uploading') return [];
  return status === 'ready' || status === 'hidden' ? ['original'] : ['original', ...SERVED_NAMES];
}

export async function removeUnneededFiles({ db, mediaStore }: Context, storageKey: string): Promise<void> {
  const row = await db
    .selectFrom('media')
    .select('status')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  await Promise.all(unneededFiles(row?.status).map((file) => mediaStore.remove(keyOf({ storageKey }, file))));
}

/** Call before writing to the store, so that a crash at any later point leaves no file for good. */
export async function checkFilesLater({ db, clock }: Context, storageKey: string): Promise<void> {
  await db
    .insertInto('fileChecks')
    .values({ storageKey, dueAt: later(clock.now(), HOUR) })
    .execute();
}

const purgeable = ({ db }: Context) =>
  db
    .selectFrom('media')
    .where('removedAt', 'is not', null)
    .where(sql<boolean>`not exists (select from report_media where media_id = media.id)`);

async function deleteRemovedRows(ctx: Context): Promise<void> {
  for (const { userId } of await purgeable(ctx).select('userId').distinct().execute()) {
    await inTransaction(ctx, async (tx) => {
      await lockProfile(tx, userId);
      const theirs = purgeable(tx).select('id').where('userId', '=', userId);
      // Waits for a report that is being filed, so that the delete sees its claim.
      await theirs.forUpdate().execute();
      await tx.db.deleteFrom('media').where('id', 'in', theirs).execute();
    });
  }
}

/** Erases removed media that no report refers to, and every file that no row needs. */
export async function purgeMedia(ctx: Context): Promise<void> {
  await deleteRemovedRows(ctx);
  const due = ctx.db
    .selectFrom('fileChecks')
    .select(['id', 'storageKey'])
    .where('dueAt', '<=', ctx.clock.now())
    .limit(BATCH);
  for (let checks = await due.execute(); checks.length > 0; checks = await due.execute()) {
    for (const { id, storageKey } of checks) {
      await removeUnneededFiles(ctx, storageKey);
      await ctx.db.deleteFrom('fileChecks').where('id', '=', id).execute();
    }
  }
}
