import type { endpoints, ReplyOf } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';
import { activeMatchesOf } from '../matches';
import { loadCards } from '../profiles';
import { isSubscriber } from '../subscriptions';
import { countViewers, viewerIsVisible, windowStart } from './count';

const PAGE_SIZE = 30;

type Views = ReplyOf<typeof endpoints.listViews>;

/** A free member gets the number and nothing else. */
export async function listViews(ctx: Context, userId: string, cursor: string | undefined): Promise<Views> {
  const after = readCursor(cursor);
  const [count, subscribed] = await Promise.all([countViewers(ctx, userId), isSubscriber(ctx, userId)]);
  if (!subscribed) return { count, items: [], nextCursor: null };

  const rows = await ctx.db
    .selectFrom('profileViews')
    .select(['viewerId', 'viewedAt'])
    .where('viewedId', '=', userId)
    .where('viewedAt', '>', windowStart(ctx))
    .where(after ? sql<boolean>`(viewed_at, viewer_id) < (${after.at}, ${after.id})` : sql.lit(true))
    .where(viewerIsVisible('profile_views'))
    .orderBy('viewedAt', 'desc')
    .orderBy('viewerId', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const page = toPage(rows, PAGE_SIZE, ({ viewedAt, viewerId }) => ({ at: viewedAt, id: viewerId }));
  const viewerIds = page.items.map(({ viewerId }) => viewerId);
  const [cards, matches] = await Promise.all([
    loadCards(ctx, userId, viewerIds),
    activeMatchesOf(ctx, userId)
      .select(['id', 'otherId'])
      .where(sql<boolean>`other_id = any(${viewerIds}::uuid[])`)
      .execute(),
  ]);
  const items = page.items.flatMap(({ viewerId, viewedAt }) => {
    const profile = cards.find((card) => card.userId === viewerId);
    const matchId = matches.find(({ otherId }) => otherId === viewerId)?.id ?? null;
    return profile ? { profile, viewedAt: viewedAt.toISOString(), matchId } : [];
  });
  return { count, items, nextCursor: page.nextCursor };
}
