import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';
import { endMatchForBlock, firstName, pastMatchHorizon, selectNameKnownTo } from '../matches';
import { lockPair, visibleTo } from '../visibility';
import { requireSubject } from './subject';

const PAGE_SIZE = 50;

/** The id under which the blocker knows the blocked member. */
export const LISTED_BLOCKED_ID = sql<string>`coalesce(original_blocked_id, blocked_id)`;

async function hasSwiped({ db }: Context, fromUserId: string, toUserId: string): Promise<boolean> {
  const swipe = await db
    .selectFrom('swipes')
    .select('id')
    .where((eb) => eb.and({ fromUserId, toUserId }))
    .executeTakeFirst();
  return swipe !== undefined;
}

/**
 * As much of the name of `userId` as `viewerId` can already read: all of it on a visible profile, the first name
 * in Past matches, and otherwise none, whatever the reason that the profile is hidden.
 */
async function loadVisibleName(ctx: Context, viewerId: string, userId: string): Promise<string | null> {
  const { name, isVisible, isRecentMatch } = await ctx.db
    .selectNoFrom([
      selectNameKnownTo(viewerId, userId).as('name'),
      visibleTo(viewerId, userId).as('isVisible'),
      sql<boolean>`exists (
        select from match_sides where user_id = ${viewerId} and other_id = ${userId}
          and (ended_at is null or ended_at > ${pastMatchHorizon(ctx)})
      )`.as('isRecentMatch'),
    ])
    .executeTakeFirstOrThrow();
  if (isVisible) return name;
  return isRecentMatch ? firstName(name) : null;
}

export function blockMember(ctx: Context, blockerId: string, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { accountId: blockedId } = await requireSubject(tx, blockerId, userId);
    await lockPair(tx, blockerId, blockedId);
    const blockedName = await loadVisibleName(tx, blockerId, userId);
    await tx.db
      .insertInto('blocks')
      .values({
        blockerId,
        blockedId,
        originalBlockedId: blockedId === userId ? null : userId,
        blockedName,
        createdAt: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endMatchForBlock(tx, blockerId, blockedId);
    // A member who has swiped on the blocker has no cached card of them. That includes every match, who could
    // otherwise distinguish a block from an unmatch by this event.
    const recipientIds = (await hasSwiped(tx, blockedId, blockerId)) ? [blockerId] : [blockerId, blockedId];
    tx.signal({ type: 'event', to: recipientIds, event: { type: 'deck.stale' } });
  });
}

export async function unblockMember({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where((eb) => eb.or({ blockedId, originalBlockedId: blockedId }))
    .execute();
}

export async function listBlocks({ db }: Context, blockerId: string, cursor: string | undefined) {
  const after = readCursor(cursor);
  const rows = await db
    .selectFrom('blocks')
    .select([LISTED_BLOCKED_ID.as('userId'), 'blockedName as displayName', 'createdAt'])
    .where('blockerId', '=', blockerId)
    .where(
      after ? sql<boolean>`(created_at, ${LISTED_BLOCKED_ID}) < (${after.at}, ${after.id})` : sql.lit(true),
    )
    .orderBy('createdAt', 'desc')
    .orderBy(LISTED_BLOCKED_ID, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (row) => ({ at: row.createdAt, id: row.userId }));
  return { items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })), nextCursor };
}
