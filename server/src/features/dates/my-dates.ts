import { type DateEvent, type endpoints, type InputOf, LIMITS, type ReplyOf } from '@second-take/contract';
import { type InferResult, sql } from 'kysely';
import type { MatchSide } from '../../db/tables/matches-and-chat';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { readCursor, toPage } from '../../platform/paging';
import { DAY, later } from '../../platform/time';
import { firstName, pastMatchHorizon, selectNameKnownTo } from '../matches';
import { hasEnabledAccount, inTouch, lockPair } from '../visibility';

const PAGE_SIZE = 50;

/** The stored status can lag behind the other member's suspension or deletion. */
const matchStatus = sql<MatchSide['status']>`
  case when ${hasEnabledAccount(sql.ref('date.other_id'))} then matches.status else 'suspended' end`;

/** Each date as each of its two members sees it. No row ever holds the other person's answer. */
export const dateSides = (ctx: Context) =>
  ctx.db
    .selectFrom('dateSides as date')
    .innerJoin('matches', 'matches.id', 'date.matchId')
    .leftJoin('dateRatings as own', (join) =>
      join.onRef('own.dateEventId', '=', 'date.id').onRef('own.raterId', '=', 'date.userId'),
    )
    .selectAll('date')
    .select((eb) => [
      matchStatus.as('status'),
      'own.answer as myAnswer',
      'own.createdAt as answeredAt',
      selectNameKnownTo(eb.ref('date.userId'), eb.ref('date.otherId')).as('name'),
      inTouch(eb.ref('date.userId'), eb.ref('date.otherId')).as('inTouch'),
    ])
    .where(sql<boolean>`coalesce(matches.ended_at > ${pastMatchHorizon(ctx)}, true)`);

export type DateSide = InferResult<ReturnType<typeof dateSides>>[number];

/** Ending a match cancels the dates that were still ahead. */
export const excludeCancelledDates = ({ clock }: Context) => sql<boolean>`(
  ${matchStatus} = 'active' or date.scheduled_at <= coalesce(matches.ended_at, ${clock.now()})
)`;

export function toDateEvent({ clock }: Context, side: DateSide): DateEvent {
  const { id, matchId, otherId, name, status, myAnswer, answeredAt, mutual } = side;
  const editableUntil = answeredAt && later(answeredAt, LIMITS.ratingEditDays * DAY);
  const pairMayRate = side.inTouch && (status === 'active' || status === 'unmatched');
  return {
    id,
    matchId,
    withUserId: otherId,
    withName: status === 'active' ? name : firstName(name),
    scheduledAt: side.scheduledAt.toISOString(),
    // The place may be in the words of someone who has since deleted their account.
    placeLabel: name === null ? null : side.placeLabel,
    createdAt: side.createdAt.toISOString(),
    myAnswer,
    ratingClosed: !pairMayRate || (editableUntil !== null && clock.now() > editableUntil),
    editableUntil: editableUntil?.toISOString() ?? null,
    mutual,
  };
}

const requireSide = (ctx: Context, userId: string, dateId: string): Promise<DateSide> =>
  dateSides(ctx)
    .where('date.id', '=', dateId)
    .where('date.userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This date isn’t available any more.'));

export const describeDate = async (ctx: Context, userId: string, dateId: string): Promise<DateEvent> =>
  toDateEvent(ctx, await requireSide(ctx, userId, dateId));

/** Works on one of the member's dates while nothing else can change between the two people. */
export function withDate<Result>(
  ctx: Context,
  { userId, dateId }: { userId: string; dateId: string },
  work: (tx: Context, date: DateSide) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    const pair = await tx.db
      .selectFrom('dateSides')
      .select('otherId')
      .where('id', '=', dateId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (pair) await lockPair(tx, userId, pair.otherId);
    return work(tx, await requireSide(tx, userId, dateId));
  });
}

export async function listDates(
  ctx: Context,
  userId: string,
  { cursor, matchId }: InputOf<typeof endpoints.listDates>['query'],
): Promise<ReplyOf<typeof endpoints.listDates>> {
  const from = readCursor(cursor);
  let listed = dateSides(ctx).where('date.userId', '=', userId).where(excludeCancelledDates(ctx));
  if (matchId) listed = listed.where('date.matchId', '=', matchId);
  if (from) listed = listed.where(sql<boolean>`(date.scheduled_at, date.id) < (${from.at}, ${from.id})`);
  const sides = await listed
    .orderBy('date.scheduledAt', 'desc')
    .orderBy('date.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(sides, PAGE_SIZE, ({ scheduledAt, id }) => ({ at: scheduledAt, id }));
  return { items: items.map((side) => toDateEvent(ctx, side)), nextCursor };
}
