import { ageOn, type Card } from '@second-take/contract';
import { sql } from 'kysely';
import { definePreparedQuery, referToParameter } from '../../db/prepared-query';
import type { Context } from '../../platform/context';
import { distanceKm } from '../geo';
import { type CardMediaRow, selectCardMedia, toCardMedia } from '../media';
import { notAvailable, visibleTo } from '../visibility';

interface CardRow extends Omit<Card, 'age' | 'distanceKm' | 'photos' | 'video'> {
  dob: string;
  hideDistance: boolean;
  lat: number | null;
  lng: number | null;
  viewerLat: number | null;
  viewerLng: number | null;
  media: CardMediaRow[];
}

const ownerId = sql.ref<string>('them.user_id');

// The subquery around $2 hides its length from the planner, which would otherwise plan every call again.
const queryCards = definePreparedQuery(
  'load cards',
  sql<CardRow>`
    select card.*
    from unnest((select $2::uuid[])) with ordinality as requested (id, ordinal), lateral (
      select them.user_id, them.display_name, them.gender, them.intent, users.dob,
        coalesce(them.bio, '') as bio, coalesce(them.interests, '{}') as interests,
        them.hide_distance, them.lat, them.lng, viewer.lat as viewer_lat, viewer.lng as viewer_lng,
        ${selectCardMedia(ownerId)} as media
      from profiles them join users on users.id = them.user_id join profiles viewer on viewer.user_id = $1
      where them.user_id = requested.id and (them.display_name, them.gender, them.intent) is not null
        and ${visibleTo(referToParameter(1), ownerId)}
      offset 0
    ) card
    order by ordinal`,
);

function computeDisplayedDistance({ hideDistance, lat, lng, viewerLat, viewerLng }: CardRow): number | null {
  if (hideDistance || lat === null || lng === null || viewerLat === null || viewerLng === null) return null;
  return Math.max(1, Math.round(distanceKm({ lat: viewerLat, lng: viewerLng }, { lat, lng })));
}

/** In the order asked for, leaving out anyone whom the viewer may not see. */
export async function loadCards(ctx: Context, viewerId: string, userIds: string[]): Promise<Card[]> {
  if (userIds.length === 0) return [];
  const rows = await queryCards(ctx.db, [viewerId, userIds]);
  const now = ctx.clock.now();
  return rows.map((row) => ({
    userId: row.userId,
    displayName: row.displayName,
    age: ageOn(row.dob, now),
    gender: row.gender,
    intent: row.intent,
    bio: row.bio,
    interests: row.interests,
    distanceKm: computeDisplayedDistance(row),
    ...toCardMedia(ctx, row.media, viewerId),
  }));
}

export async function requireCard(ctx: Context, viewerId: string, userId: string): Promise<Card> {
  const [card] = await loadCards(ctx, viewerId, [userId]);
  if (!card) throw notAvailable();
  return card;
}
