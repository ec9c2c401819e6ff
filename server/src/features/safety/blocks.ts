import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';
import { endMatchForBlock } from '../matches';
import { lockPair } from '../visibility';
import { requireSubject } from './subject';

const PAGE_SIZE = 50;

export function blockMember(ctx: Context, blockerId: string, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { accountId: blockedId, profile } = await requireSubject(tx, blockerId, userId);
    await lockPair(tx, blockerId, blockedId);
    await tx.db
      .insertInto('blocks')
      .values((eb) => ({
        blockerId,
        blockedId,
        blockedName: eb
          .selectFrom('users')
          .select(eb.val(profile.displayName).as('name'))
          .where('id', '=', userId)
          .where('deletedAt', 'is', null),
        createdAt: tx.clock.now(),
      }))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endMatchForBlock(tx, blockerId, blockedId);
    // Not sent to `blockedId`, who could otherwise distinguish a block from an unmatch.
    tx.signal({ type: 'event', to: [blockerId], event: { type: 'deck.stale' } });
  });
}

export async function unblock({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function listBlocks({ db }: Context, blockerId: string, cursor: string | undefined) {
  const after = readCursor(cursor);
  const rows = await db
    .selectFrom('blocks')
    .select(['blockedId as userId', 'blockedName as displayName', 'createdAt'])
    .where('blockerId', '=', blockerId)
    .where(after ? sql<boolean>`(created_at, blocked_id) < (${after.at}, ${after.id})` : sql.lit(true))
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (row) => ({ at: row.createdAt, id: row.userId }));
  return { items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })), nextCursor };
}
