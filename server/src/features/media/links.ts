import { timingSafeEqual } from 'node:crypto';
import { Id } from '@second-take/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/keyed-hash';
import { DAY } from '../../platform/time';
import { SERVED_NAMES, type ServedFile } from './files';

export const LINK_PATH = '/files/:mediaId/:file';

const Link = z.object({
  mediaId: Id,
  file: z.enum(SERVED_NAMES),
  viewer: Id,
  day: z.coerce.number().int(),
  signature: z.string().regex(/^[\w-]{43}$/),
});

const sign = ({ settings }: Context, mediaId: string, viewerId: string, day: number) =>
  keyedHash(settings, 'media link', `${mediaId} ${viewerId} ${day}`);

/** Links for one viewer that stay the same all day, so that players can cache them. */
export function linksTo(ctx: Context, mediaId: string, viewerId: string): (file: ServedFile) => string {
  const day = Math.floor(ctx.clock.now().getTime() / DAY);
  const query = `viewer=${viewerId}&day=${day}&signature=${sign(ctx, mediaId, viewerId, day)}`;
  return (file) => `${ctx.settings.PUBLIC_URL}/files/${mediaId}/${file}?${query}`;
}

/** Null unless we signed the link, today or yesterday. */
export function readLink(ctx: Context, parts: object) {
  const { data } = Link.safeParse(parts);
  if (!data) return null;
  const { mediaId, file, viewer, day, signature } = data;
  const isOurs = timingSafeEqual(Buffer.from(signature), Buffer.from(sign(ctx, mediaId, viewer, day)));
  const secondsLeft = Math.floor(((day + 2) * DAY - ctx.clock.now().getTime()) / 1000);
  return isOurs && secondsLeft > 0 ? { mediaId, file, viewerId: viewer, secondsLeft } : null;
}
