import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import parseRange from 'range-parser';
import type { Context } from '../../platform/context';
import { MINUTE } from '../../platform/time';
import { visibleTo } from '../visibility';
import { keyOf } from './files';
import { readLink } from './links';
import { mediaGone, storageDown } from './refusals';

const UNSATISFIABLE = -1;

function findViewable({ db }: Context, { mediaId, viewerId }: { mediaId: string; viewerId: string }) {
  const isOwn = sql`media.user_id = viewer.id and media.removed_at is null`;
  const isOnVisibleProfile = sql`
    exists (select from published_media where id = media.id) and ${visibleTo(viewerId, sql.ref('media.user_id'))}`;
  const isEvidenceToJudge = sql`viewer.role = 'moderator' and exists (
    select from report_media join reports on reports.id = report_id
    where media_id = media.id and reported_id <> viewer.id and reporter_id is distinct from viewer.id
  )`;
  return db
    .selectFrom(['media', 'users as viewer'])
    .select('media.storageKey')
    .where('media.id', '=', mediaId)
    .where('viewer.id', '=', viewerId)
    .where('viewer.status', 'in', ['active', 'paused'])
    .where(sql<boolean>`((${isOwn}) or (${isOnVisibleProfile}) or (${isEvidenceToJudge}))`)
    .executeTakeFirst();
}

/** Returns undefined, which selects the whole file, for a missing, malformed or multi-range `header`. */
function parseRangeHeader(header: string | undefined, size: number) {
  if (!header || !/^bytes=(\d+-\d*|-\d+)$/.test(header)) return undefined;
  const ranges = parseRange(size, header);
  if (typeof ranges !== 'number') return ranges[0];
  // range-parser rejects a suffix that is longer than `size`; RFC 9110 defines it as the whole file.
  return header.startsWith('bytes=-') ? undefined : UNSATISFIABLE;
}

export async function serveFile(ctx: Context, request: FastifyRequest, reply: FastifyReply) {
  const link = readLink(ctx, { ...(request.query as object), ...(request.params as object) });
  const media = link && (await findViewable(ctx, link));
  if (!media) throw mediaGone();
  const key = keyOf(media, link.file);
  const size = await ctx.mediaStore.sizeOf(key).catch((error: unknown) => storageDown(ctx, error));
  if (size === null) throw mediaGone();

  const range = parseRangeHeader(request.headers.range, size);
  if (range === UNSATISFIABLE) return reply.code(416).header('content-range', `bytes */${size}`).send();
  const body =
    request.method === 'HEAD'
      ? undefined
      : await ctx.mediaStore.read(key, range).catch((error: unknown) => storageDown(ctx, error));
  if (body === null) throw mediaGone();

  // A player that has stopped reading must not hold the file open; it asks for a range when it resumes.
  request.raw.setTimeout(MINUTE);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(link.file === 'intro.mp4' ? 'video/mp4' : 'image/webp')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .header('accept-ranges', 'bytes')
    .header('etag', `"${link.mediaId}"`)
    .header('cache-control', `private, max-age=${link.secondsLeft}`)
    .send(body);
}
