import type { Card, Me } from '@second-take/contract';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { type CardMediaRow, toIntro, toMedia, toPhoto } from './present';
import { mediaOf } from './rows';

/** A subquery for a member's published media, in order, as a JSON array of `CardMediaRow`. */
export const selectCardMedia = (userId: Expression<string>) => sql<CardMediaRow[]>`(
  select coalesce(json_agg(item), '[]') from (
    select id, kind, width, height, thumbhash, focus_x as "focusX", focus_y as "focusY",
      duration_sec as "durationSec", prompt, caption
    from published_media where user_id = ${userId} order by position
  ) item
)`;

/** The caller decides whether the viewer may see `rows`. */
export function toCardMedia(
  ctx: Context,
  rows: CardMediaRow[],
  viewerId: string,
): Pick<Card, 'photos' | 'video'> {
  const intro = rows.findLast((row) => row.kind === 'video');
  return {
    photos: rows.filter((row) => row.kind === 'photo').map((row) => toPhoto(ctx, row, viewerId)),
    video: intro ? toIntro(ctx, intro, viewerId) : null,
  };
}

export async function loadOwnMedia(
  ctx: Context,
  userId: string,
): Promise<Pick<Me['profile'], 'photos' | 'video' | 'nextVideo'>> {
  const rows = await mediaOf(ctx, userId).execute();
  const all = rows.map((row) => toMedia(ctx, row, userId));
  const videos = all.filter(({ kind }) => kind === 'video');
  const video = videos.findLast(({ url, draft }) => url && !draft) ?? null;
  const latest = videos.at(-1) ?? null;
  return {
    photos: all.filter(({ kind, status }) => kind === 'photo' && status !== 'failed'),
    video,
    nextVideo: latest === video ? null : latest,
  };
}
