import { ageOn, type Card } from '@second-take/contract';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { distanceKm } from '../geo';
import { loadPublishedMedia } from '../media';
import { notAvailable, visibleTo } from '../visibility';

/** In the order asked for, leaving out anyone whom the viewer may not see. */
export async function loadCards(ctx: Context, viewerId: string, userIds: string[]): Promise<Card[]> {
  if (userIds.length === 0) return [];
  const [rows, mediaOf] = await Promise.all([
    ctx.db
      .selectFrom('profiles as them')
      .innerJoin('users', 'users.id', 'them.userId')
      .innerJoin('profiles as viewer', (join) => join.on('viewer.userId', '=', viewerId))
      .select([
        'them.userId',
        'them.displayName',
        'them.gender',
        'them.intent',
        'them.bio',
        'them.interests',
        'users.dob',
      ])
      .select([
        'them.hideDistance',
        'them.lat',
        'them.lng',
        'viewer.lat as viewerLat',
        'viewer.lng as viewerLng',
      ])
      .where(sql<boolean>`them.user_id = any(${userIds})`)
      .where(sql<boolean>`(them.display_name, them.gender, them.intent) is not null`)
      .where(visibleTo(viewerId, sql.ref('them.user_id')))
      .$narrowType<{ displayName: NotNull; gender: NotNull; intent: NotNull }>()
      .execute(),
    loadPublishedMedia(ctx, viewerId, userIds),
  ]);

  const now = ctx.clock.now();
  const cards = rows.map(
    ({ dob, hideDistance, lat, lng, viewerLat, viewerLng, bio, interests, ...fields }): Card => ({
      ...fields,
      age: ageOn(dob, now),
      bio: bio ?? '',
      interests: interests ?? [],
      distanceKm:
        hideDistance || lat === null || lng === null || viewerLat === null || viewerLng === null
          ? null
          : Math.max(1, Math.round(distanceKm({ lat: viewerLat, lng: viewerLng }, { lat, lng }))),
      ...mediaOf(fields.userId),
    }),
  );
  return cards.sort((one, other) => userIds.indexOf(one.userId) - userIds.indexOf(other.userId));
}

export async function requireCard(ctx: Context, viewerId: string, userId: string): Promise<Card> {
  const [card] = await loadCards(ctx, viewerId, [userId]);
  if (!card) throw notAvailable();
  return card;
}
