import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type PgBoss from 'pg-boss';
import { z } from 'zod';
import type { MediaRow } from '../../db/tables/media';
import type { Context } from '../../platform/context';
import { UnusableMedia } from '../../platform/media-ports';
import { publishing } from './arrange';
import { keyOf, SERVED_FILES } from './files';
import { checkFilesLater, removeUnneededFiles } from './purge';
import { failedWith } from './rows';
import { withScratchFolder } from './scratch';

const Payload = z.object({ storageKey: z.string() });

export const GAVE_UP = failedWith({
  code: 'not_processed',
  message: 'Something went wrong on our side with that file. Please add it again.',
});

type Outcome = Partial<MediaRow>;

async function render(ctx: Context, row: MediaRow, folder: string): Promise<Outcome> {
  const { mediaStore, mediaProcessor, faceDetector } = ctx;
  const original = join(folder, 'original');
  const stored = await mediaStore.read(keyOf(row, 'original'));
  if (!stored) throw new Error('The original is not in this process’s media store.');
  await pipeline(stored, createWriteStream(original));

  const { mainFile, previewFile, ...facts } = await (row.kind === 'photo'
    ? mediaProcessor.renderPhoto(original, folder)
    : mediaProcessor.renderIntro(original, folder, { startSec: row.startSec, endSec: row.endSec }));

  await checkFilesLater(ctx, row.storageKey);
  const [face] = await Promise.all([
    row.kind === 'photo' ? faceDetector.findFace(mainFile) : null,
    mediaStore.save(keyOf(row, SERVED_FILES[row.kind].main), mainFile),
    mediaStore.save(keyOf(row, SERVED_FILES[row.kind].preview), previewFile),
  ]);
  return { status: 'ready', ...facts, ...(face && { faceDetected: true, focusX: face.x, focusY: face.y }) };
}

export async function finishProcessing(
  ctx: Context,
  { id, userId, storageKey }: MediaRow,
  outcome: Outcome,
): Promise<void> {
  await publishing(ctx, userId, async ({ db }) => {
    await db
      .updateTable('media')
      .set(outcome)
      .where('id', '=', id)
      .where('status', '=', 'uploading')
      .execute();
    await db.insertInto('fileChecks').values({ storageKey }).execute();
  });
}

/** Safe to run again from any point: the original goes only after the outcome is saved. */
export async function processUpload(ctx: Context, job: PgBoss.JobWithMetadata): Promise<void> {
  const { storageKey } = Payload.parse(job.data);
  const row = await ctx.db
    .selectFrom('media')
    .selectAll()
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  if (row?.status === 'uploading' && !row.removedAt) {
    const outcome = await withScratchFolder((folder) => render(ctx, row, folder)).catch((err: unknown) => {
      if (err instanceof UnusableMedia) {
        ctx.log.info({ mediaId: row.id, failureCode: err.failure.code, cause: err.cause }, 'upload rejected');
        return failedWith(err.failure);
      }
      if (job.retryCount < job.retryLimit) throw err;
      ctx.log.error({ err, mediaId: row.id }, 'gave up processing an upload');
      return GAVE_UP;
    });
    await finishProcessing(ctx, row, outcome);
  }
  await removeUnneededFiles(ctx, storageKey);
}
