import type { DateEvent, DatePlan } from '@second-take/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { earlier, HOUR, later } from '../../platform/time';
import { activeMatchesOf, matchGone } from '../matches';
import { lockPair } from '../visibility';
import { type DateSide, describeDate, withDate } from './my-dates';

// Were each person to log the same evening on their own, their two ratings would never meet.
const SAME_DATE_WITHIN = 12 * HOUR;

const datesAround = ({ db }: Context, matchId: string, time: Date) =>
  db
    .selectFrom('dateEvents')
    .select('id')
    .where('matchId', '=', matchId)
    .where((eb) => eb.between('scheduledAt', earlier(time, SAME_DATE_WITHIN), later(time, SAME_DATE_WITHIN)))
    .orderBy(sql`abs(extract(epoch from scheduled_at - ${time}::timestamptz))`);

function announceChange(
  { signal }: Context,
  { id, matchId, userId, otherId }: Pick<DateSide, 'id' | 'matchId' | 'userId' | 'otherId'>,
): void {
  signal({ type: 'event', to: [userId, otherId], event: { type: 'date.changed', dateId: id, matchId } });
}

function requireUpcoming({ clock }: Context, { status, scheduledAt }: DateSide): void {
  if (status !== 'active') throw matchGone();
  if (scheduledAt <= clock.now()) {
    throw new Refusal('date_started', 'This date has started, so it can’t be moved or cancelled.');
  }
}

export function logDate(ctx: Context, userId: string, matchId: string, plan: DatePlan): Promise<DateEvent> {
  return inTransaction(ctx, async (tx) => {
    const match = activeMatchesOf(tx, userId).select('otherId').where('id', '=', matchId);
    const { otherId } = await match.executeTakeFirstOrThrow(matchGone);
    await lockPair(tx, userId, otherId);
    // It may have ended while we waited for the lock.
    await match.executeTakeFirstOrThrow(matchGone);

    const scheduledAt = new Date(plan.scheduledAt);
    const same = await datesAround(tx, matchId, scheduledAt).executeTakeFirst();
    if (same) return describeDate(tx, userId, same.id);
    const { id } = await tx.db
      .insertInto('dateEvents')
      .values({
        matchId,
        createdBy: userId,
        createdFor: otherId,
        scheduledAt,
        placeLabel: plan.placeLabel || null,
        createdAt: tx.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    announceChange(tx, { id, matchId, userId, otherId });
    return describeDate(tx, userId, id);
  });
}

/** A date moved to within 12 hours of another gives way to that one, which is returned. */
export function moveDate(
  ctx: Context,
  userId: string,
  dateId: string,
  changes: Partial<DatePlan>,
): Promise<DateEvent> {
  return withDate(ctx, { userId, dateId }, async (tx, date) => {
    requireUpcoming(tx, date);
    const scheduledAt = new Date(changes.scheduledAt ?? date.scheduledAt);
    const { placeLabel = date.placeLabel } = changes;
    const same = await datesAround(tx, date.matchId, scheduledAt)
      .where('id', '<>', dateId)
      .executeTakeFirst();
    if (same) await tx.db.deleteFrom('dateEvents').where('id', '=', dateId).execute();
    else {
      await tx.db
        .updateTable('dateEvents')
        .set({ scheduledAt, placeLabel: placeLabel || null })
        .where('id', '=', dateId)
        .execute();
    }
    announceChange(tx, date);
    return describeDate(tx, userId, same?.id ?? dateId);
  });
}

export function cancelDate(ctx: Context, userId: string, dateId: string): Promise<void> {
  return withDate(ctx, { userId, dateId }, async (tx, date) => {
    requireUpcoming(tx, date);
    await tx.db.deleteFrom('dateEvents').where('id', '=', dateId).execute();
    announceChange(tx, date);
  });
}
