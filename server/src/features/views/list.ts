import type { endpoints, ReplyOf } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';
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
  const cards = await loadCards(
    ctx,
    userId,
    page.items.map(({ viewerId }) => viewerId),
  );
  const items = page.items.flatMap(({ viewerId, viewedAt }) => {
    const profile = cards.find((card) => card.userId === viewerId);
    return profile ? { profile, viewedAt: viewedAt.toISOString() } : [];
  });
  return { count, items, nextCursor: page.nextCursor };
}
