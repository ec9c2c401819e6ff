import type { DateEvent, RatingAnswer } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { forgetReminder } from '../notices';
import { notifyAboutDate } from './date-notices';
import { dateSides, describeDate, toDateEvent, withDate } from './my-dates';

async function announceIfMutual(tx: Context, dateId: string): Promise<void> {
  const sides = await dateSides(tx).where('date.id', '=', dateId).execute();
  if (sides.some(({ myAnswer }) => myAnswer !== 'yes')) return;
  await tx.db.updateTable('dateEvents').set({ mutual: true }).where('id', '=', dateId).execute();
  for (const side of sides) {
    const { userId, matchId } = side;
    tx.signal({ type: 'event', to: [userId], event: { type: 'rating.mutual', dateId, matchId } });
    await notifyAboutDate(tx, side, 'mutual_yes');
  }
}

export function rateDate(
  ctx: Context,
  userId: string,
  dateId: string,
  answer: RatingAnswer,
): Promise<DateEvent> {
  return withDate(ctx, { userId, dateId }, async (tx, date) => {
    const { otherId, matchId } = date;
    const now = tx.clock.now();
    if (toDateEvent(tx, date).ratingClosed)
      throw new Refusal('rating_closed', 'Rating is closed for this date.');
    if (date.scheduledAt > now)
      throw new Refusal('date_not_started', 'You can rate this date once it has started.');

    await tx.db
      .insertInto('dateRatings')
      .values({ dateEventId: dateId, raterId: userId, rateeId: otherId, answer, createdAt: now })
      .onConflict((conflict) => conflict.columns(['dateEventId', 'raterId']).doUpdateSet({ answer }))
      .execute();
    await forgetReminder(tx, { userId, aboutUserId: otherId, dateId });
    // The rater's own devices alone: the other person must not learn that there is an answer.
    tx.signal({ type: 'event', to: [userId], event: { type: 'date.changed', dateId, matchId } });
    if (answer === 'yes' && !date.mutual) await announceIfMutual(tx, dateId);
    return describeDate(tx, userId, dateId);
  });
}
