import type { Card, Me } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { CARD_MEDIA_COLUMNS, toIntro, toMedia, toPhoto } from './present';
import { mediaOf } from './rows';

/** Returns a look-up of each member's published media. The caller decides whether the viewer may see them. */
export async function loadPublishedMedia(ctx: Context, viewerId: string, userIds: string[]) {
  const rows = await ctx.db
    .selectFrom('publishedMedia')
    .select(['userId', 'kind', ...CARD_MEDIA_COLUMNS])
    .where(sql<boolean>`user_id = any(${userIds})`)
    .orderBy('position')
    .execute();
  return (userId: string): Pick<Card, 'photos' | 'video'> => {
    const theirs = rows.filter((row) => row.userId === userId);
    const intro = theirs.findLast((row) => row.kind === 'video');
    return {
      photos: theirs.filter((row) => row.kind === 'photo').map((row) => toPhoto(ctx, row, viewerId)),
      video: intro ? toIntro(ctx, intro, viewerId) : null,
    };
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
