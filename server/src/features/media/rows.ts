import type { MediaFailure, MediaKind } from '@second-take/contract';
import type { MediaRow } from '../../db/tables/media';
import type { Context } from '../../platform/context';
import { PURGING } from './queues';
import { mediaGone } from './refusals';

export const mediaOf = ({ db }: Context, userId: string) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('position');

/** What fills a place on the profile or is on its way to one. */
export const keptMedia = (ctx: Context, userId: string, kind: MediaKind): Promise<MediaRow[]> =>
  mediaOf(ctx, userId).where('kind', '=', kind).where('status', '<>', 'failed').execute();

export const requireOwn = (ctx: Context, userId: string, id: string): Promise<MediaRow> =>
  mediaOf(ctx, userId).where('id', '=', id).executeTakeFirstOrThrow(mediaGone);

export const isPublished = ({ status, draft }: MediaRow): boolean => status === 'ready' && !draft;

export async function removeRows(tx: Context, rows: { id: string }[]): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await tx.db
    .updateTable('media')
    .set({ removedAt: tx.clock.now(), uploadId: null })
    .where('id', 'in', ids)
    .execute();
  await tx.jobs.enqueue(tx, PURGING, {});
}

export const failedWith = (failure: MediaFailure) => ({ status: 'failed' as const, failure });

export const announceChange = ({ signal }: Context, userId: string): void =>
  signal({ type: 'event', to: [userId], event: { type: 'me.changed' } });
