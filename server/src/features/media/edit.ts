import type { endpoints, InputOf } from '@second-take/contract';
import type { MediaRow } from '../../db/tables/media';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { publishing, putFirst, stayingLive } from './arrange';
import { mediaGone } from './refusals';
import { keptMedia, removeRows, requireOwn } from './rows';

type Changes = InputOf<typeof endpoints.updateMedia>['body'];

export function updateMedia(ctx: Context, userId: string, id: string, changes: Changes): Promise<MediaRow> {
  return publishing(ctx, userId, async (tx) => {
    const row = await requireOwn(tx, userId, id);
    if (row.failure) throw new Refusal('wrong_state', row.failure.message);
    const { prompt, caption, draft } = { ...row, ...changes };
    if (row.kind === 'photo' && (prompt || caption))
      throw new Refusal('invalid', 'Only an intro video has a prompt or a caption.');
    return tx.db
      .updateTable('media')
      .set({ prompt: prompt || null, caption: caption || null, draft })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function deleteMedia(ctx: Context, userId: string, id: string): Promise<void> {
  return stayingLive(ctx, userId, async (tx) => removeRows(tx, [await requireOwn(tx, userId, id)]));
}

/** Photos that the list leaves out, such as one that has only just arrived, follow in their present order. */
export function orderPhotos(ctx: Context, userId: string, ids: string[]): Promise<void> {
  if (new Set(ids).size < ids.length) throw new Refusal('invalid', 'List each photo once.', { field: 'ids' });
  return stayingLive(ctx, userId, async (tx) => {
    const photos = await keptMedia(tx, userId, 'photo');
    if (!ids.every((id) => photos.some((photo) => photo.id === id))) throw mediaGone();
    await putFirst(tx, photos, ids);
  });
}
