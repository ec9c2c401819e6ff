import type { endpoints, InputOf, ReplyOf } from '@second-take/contract';
import type { MatchSide } from '../../db/tables/matches-and-chat';
import type { Context } from '../../platform/context';
import { activeMatchesOf, matchGone, toMessage } from '../matches';

const PAGE_SIZE = 50;

export const requireConversation = (
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<MatchSide> =>
  activeMatchesOf(ctx, userId)
    .selectAll()
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(matchGone);

export async function listMessages(
  ctx: Context,
  userId: string,
  { params, query: { after, before } }: InputOf<typeof endpoints.listMessages>,
): Promise<ReplyOf<typeof endpoints.listMessages>> {
  const side = await requireConversation(ctx, userId, params.id);
  // Numbers have no gaps, so a page is a range that is known beforehand, however long the chat.
  const oldest = Math.min(after ?? 0, side.lastSeq) + 1;
  const newest = Math.min((before ?? Infinity) - 1, side.lastSeq);
  const first = after === undefined ? Math.max(oldest, newest - PAGE_SIZE + 1) : oldest;
  const rows = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', params.id)
    .where((eb) => eb.between('seq', first, Math.min(newest, first + PAGE_SIZE - 1)))
    .orderBy('seq')
    .execute();
  return {
    items: rows.map((row) => toMessage(row, userId, side)),
    hasMore: newest - oldest >= PAGE_SIZE,
    deliveredUpTo: side.theirDelivered,
    readUpTo: side.theirRead,
  };
}
