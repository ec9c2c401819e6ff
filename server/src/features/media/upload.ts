import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { LIMITS, type MediaKind } from '@second-take/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { MediaRow } from '../../db/tables/media';
import { signedOut } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { UnusableMedia } from '../../platform/media-ports';
import type { RateLimit } from '../../platform/rate-limits';
import { publishing } from './arrange';
import { keyOf } from './files';
import { checkFilesLater, removeUnneededFiles } from './purge';
import { PROCESSING } from './queues';
import { drainRequest, openUpload, type Upload } from './receive';
import { badFile, storageDown } from './refusals';
import { keptMedia, mediaOf } from './rows';
import { withScratchFolder } from './scratch';

const UPLOADS: RateLimit = {
  name: 'uploads',
  points: 60,
  seconds: 86_400,
  scope: 'service',
  message: 'You’ve reached the limit of 60 uploads a day.',
};

type NewMedia = Upload['form'] & Pick<MediaRow, 'id' | 'userId' | 'storageKey' | 'position'>;

async function takePosition({ db }: Context): Promise<number> {
  const next = sql<number>`nextval(pg_get_serial_sequence('media', 'position'))`;
  return (await db.selectNoFrom(next.as('position')).executeTakeFirstOrThrow()).position;
}

const findEarlierSend = async (ctx: Context, { userId, uploadId }: NewMedia) =>
  uploadId === undefined
    ? undefined
    : mediaOf(ctx, userId).where('uploadId', '=', uploadId).executeTakeFirst();

async function requireRoom(ctx: Context, { userId, kind }: NewMedia): Promise<void> {
  if (kind === 'photo' && (await keptMedia(ctx, userId, kind)).length >= LIMITS.photos)
    throw new Refusal('too_many_photos', `A profile holds up to ${LIMITS.photos} photos. Remove one first.`);
}

function inspect({ mediaProcessor }: Context, kind: MediaKind, file: string): Promise<void> {
  return mediaProcessor.inspect(kind, file).catch((error: unknown) => {
    throw error instanceof UnusableMedia ? badFile(error.message) : error;
  });
}

function storeOriginal(ctx: Context, upload: Upload, media: NewMedia): Promise<void> {
  return withScratchFolder(async (folder) => {
    const file = join(folder, 'original');
    await upload.saveFile(file);
    await inspect(ctx, media.kind, file);
    await checkFilesLater(ctx, media.storageKey);
    await ctx.mediaStore
      .save(keyOf(media, 'original'), file)
      .catch((error: unknown) => storageDown(ctx, error));
  });
}

/** Minutes may have passed since the request was let in, so everything is checked again under the lock. */
function record(ctx: Context, media: NewMedia): Promise<MediaRow> {
  return publishing(ctx, media.userId, async (tx) => {
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', media.userId)
      .where('status', 'in', ['active', 'paused'])
      .executeTakeFirstOrThrow(signedOut);
    const earlier = await findEarlierSend(tx, media);
    if (earlier) return earlier;
    await requireRoom(tx, media);
    await tx.jobs.enqueue(tx, PROCESSING[media.kind], { storageKey: media.storageKey });
    return tx.db
      .insertInto('media')
      .values({ ...media, createdAt: tx.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

async function accept(ctx: Context, upload: Upload, media: NewMedia): Promise<MediaRow> {
  await requireRoom(ctx, media);
  await storeOriginal(ctx, upload, media);
  return record(ctx, media).finally(() => removeUnneededFiles(ctx, media.storageKey));
}

export async function uploadMedia(ctx: Context, userId: string, request: FastifyRequest): Promise<MediaRow> {
  try {
    const [position, upload] = await Promise.all([takePosition(ctx), openUpload(ctx, request)]);
    const id = randomUUID();
    const media = { ...upload.form, id, userId, position, storageKey: id };
    const earlier = await findEarlierSend(ctx, media);
    if (earlier) return earlier;

    await ctx.limits.spend(UPLOADS, userId);
    return await accept(ctx, upload, media).catch(async (error: unknown) => {
      // Neither a dropped connection nor a fault of ours uses up the member's day.
      const isOurFault = !(error instanceof Refusal) || error.problem.code === 'unavailable';
      if (isOurFault || request.raw.readableAborted) await ctx.limits.refund(UPLOADS, userId);
      throw error;
    });
  } finally {
    drainRequest(request);
  }
}
