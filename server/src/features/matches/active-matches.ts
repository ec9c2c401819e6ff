import type { endpoints, InputOf, Match, ReplyOf } from '@second-take/contract';
import { sql } from 'kysely';
import type { MatchSide, MessageRow } from '../../db/tables/matches-and-chat';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { readCursor, toPage } from '../../platform/paging';
import { loadCards } from '../profiles';
import { hasEnabledAccount } from '../visibility';
import { toMessage } from './present-message';

const PAGE_SIZE = 30;

/** The same answer however the match ended, and if it never was the caller's. */
export const matchGone = () => new Refusal('not_found', 'This chat isn’t available any more.');

/**
 * For a query on `match_sides`. The stored status can lag behind a suspension or a deletion (see
 * `reconcileMatches`), so this checks the other member's account too.
 */
export const isActiveMatchSide = sql<boolean>`(status = 'active' and ${hasEnabledAccount(sql.ref('other_id'))})`;

export const activeMatchesOf = ({ db }: Context, userId: string) =>
  db.selectFrom('matchSides').where('userId', '=', userId).where(isActiveMatchSide);

async function loadLastMessages({ db }: Context, sides: MatchSide[]): Promise<MessageRow[]> {
  const chatting = sides.filter(({ lastSeq }) => lastSeq > 0);
  if (chatting.length === 0) return [];
  const { rows } = await sql<MessageRow>`
    select messages.*
    from unnest(
      ${chatting.map(({ conversationId }) => conversationId)}::uuid[],
      ${chatting.map(({ lastSeq }) => lastSeq)}::integer[]
    ) as latest (conversation_id, seq)
    join messages using (conversation_id, seq)`.execute(db);
  return rows;
}

async function toMatches(ctx: Context, viewerId: string, sides: MatchSide[]): Promise<Match[]> {
  const otherIds = sides.map(({ otherId }) => otherId);
  const [cards, messages] = await Promise.all([
    loadCards(ctx, viewerId, otherIds),
    loadLastMessages(ctx, sides),
  ]);
  return sides.flatMap((side) => {
    const { id, conversationId, otherId, unreadCount, createdAt } = side;
    const profile = cards.find(({ userId }) => userId === otherId);
    if (!profile) return [];
    const last = messages.find((message) => message.conversationId === conversationId);
    const lastMessage = last ? toMessage(last, viewerId, side) : null;
    return { id, conversationId, profile, lastMessage, unreadCount, createdAt: createdAt.toISOString() };
  });
}

async function findMatch(ctx: Context, viewerId: string, column: 'id' | 'otherId', value: string) {
  const sides = await activeMatchesOf(ctx, viewerId).selectAll().where(column, '=', value).execute();
  const [match] = await toMatches(ctx, viewerId, sides);
  return match ?? null;
}

export const findMatchWith = (ctx: Context, viewerId: string, otherId: string): Promise<Match | null> =>
  findMatch(ctx, viewerId, 'otherId', otherId);

export async function requireMatch(ctx: Context, viewerId: string, matchId: string): Promise<Match> {
  const match = await findMatch(ctx, viewerId, 'id', matchId);
  if (!match) throw matchGone();
  return match;
}

export async function listMatches(
  ctx: Context,
  viewerId: string,
  { cursor, only }: InputOf<typeof endpoints.listMatches>['query'],
): Promise<ReplyOf<typeof endpoints.listMatches>> {
  const from = readCursor(cursor);
  let listed = activeMatchesOf(ctx, viewerId).selectAll();
  if (only) listed = listed.where('lastSeq', only === 'new' ? '=' : '>', 0);
  if (from) listed = listed.where(sql<boolean>`(active_at, id) < (${from.at}, ${from.id})`);

  const [sides, { unreadTotal }] = await Promise.all([
    listed
      .orderBy('activeAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    activeMatchesOf(ctx, viewerId)
      .select(sql<number>`coalesce(sum(unread_count), 0)`.as('unreadTotal'))
      .where('unreadCount', '>', 0)
      .executeTakeFirstOrThrow(),
  ]);
  const { items, nextCursor } = toPage(sides, PAGE_SIZE, ({ activeAt, id }) => ({ at: activeAt, id }));
  return { items: await toMatches(ctx, viewerId, items), nextCursor, unreadTotal };
}
