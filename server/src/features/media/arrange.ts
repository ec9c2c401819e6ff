import type { MediaRow } from '../../db/tables/media';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { lockProfile } from '../visibility';
import { announceChange, failedWith, isPublished, keptMedia, removeRows } from './rows';

const REPLACED = { code: 'replaced', message: 'A newer take replaced this one.' };

/** The photos swap the places that they already hold, so an upload that is under way keeps its own. */
export async function putFirst(tx: Context, photos: MediaRow[], firstIds: string[]): Promise<void> {
  const order = [...new Set([...firstIds, ...photos.map(({ id }) => id)])];
  for (const [index, id] of order.entries()) {
    const place = photos[index];
    if (place && place.id !== id)
      await tx.db.updateTable('media').set({ position: place.position }).where('id', '=', id).execute();
  }
}

/** Takes that began before the published intro can never become it, however late they finish. */
async function dropEarlierTakes(tx: Context, userId: string): Promise<void> {
  const takes = await keptMedia(tx, userId, 'video');
  const earlier = takes.slice(0, Math.max(0, takes.findLastIndex(isPublished)));
  for (const { id } of earlier.filter(({ status }) => status === 'uploading'))
    await tx.db.updateTable('media').set(failedWith(REPLACED)).where('id', '=', id).execute();
  await removeRows(
    tx,
    earlier.filter(({ status }) => status !== 'uploading'),
  );
}

/** For a change that may publish something. A faceless photo that would take a live profile down goes second. */
export function publishing<Result>(
  ctx: Context,
  userId: string,
  change: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockProfile(tx, userId);
    const result = await change(tx);
    await dropEarlierTakes(tx, userId);
    if (before.isLive && !(await lockProfile(tx, userId)).isLive) {
      const photos = await keptMedia(tx, userId, 'photo');
      const withFace = photos.find((photo) => isPublished(photo) && photo.faceDetected);
      if (withFace) await putFirst(tx, photos, [withFace.id]);
    }
    announceChange(tx, userId);
    return result;
  });
}

async function whyNotLive(tx: Context, userId: string, hasIntro: boolean): Promise<string> {
  if (!hasIntro) return 'Your profile needs an intro video. Add a new one, and it will replace this one.';
  return (await keptMedia(tx, userId, 'photo')).some(isPublished)
    ? 'Your first photo needs to show your face. Put one that does first.'
    : 'Your profile needs at least one photo. Add another before you remove this one.';
}

/** For a member's own edit, which is undone and refused if it would take their live profile down. */
export function stayingLive(
  ctx: Context,
  userId: string,
  edit: (tx: Context) => Promise<void>,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockProfile(tx, userId);
    await edit(tx);
    const after = await lockProfile(tx, userId);
    if (before.isLive && !after.isLive)
      throw new Refusal('would_end_live', await whyNotLive(tx, userId, after.hasIntro));
    announceChange(tx, userId);
  });
}
