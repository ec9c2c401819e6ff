import { LIMITS } from '@second-take/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { earlier, HOUR } from '../../platform/time';
import { notify } from '../notices';
import { lockPair } from '../visibility';
import { type DateSide, dateSides, excludeCancelledDates, toDateEvent } from './my-dates';

const REMINDERS_PER_ROUND = 2000;

const WORDING = {
  rating_reminder: (name: string) => ({
    title: 'How was your date?',
    body: `Would you date ${name} again? Your answer is private.`,
  }),
  mutual_yes: (name: string) => ({
    title: 'It’s a mutual yes',
    body: `You and ${name} would both like a second date.`,
  }),
};

export async function notifyAboutDate(
  tx: Context,
  side: DateSide,
  kind: keyof typeof WORDING,
): Promise<void> {
  const { id: dateId, matchId, withUserId: aboutUserId, withName, ratingClosed } = toDateEvent(tx, side);
  if (withName === null || (ratingClosed && kind === 'rating_reminder')) return;
  await notify(tx, { userId: side.userId, kind, aboutUserId, matchId, dateId, ...WORDING[kind](withName) });
}

/** Each person's reminder depends on their own answer alone, so neither it nor its absence tells them anything. */
export async function remindToRate(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('dateEvents')
    .select(['id', 'createdBy', 'createdFor'])
    .where(sql<boolean>`not reminded`)
    .where('scheduledAt', '<=', earlier(ctx.clock.now(), LIMITS.ratingReminderHours * HOUR))
    .orderBy('scheduledAt')
    .limit(REMINDERS_PER_ROUND)
    .execute();

  for (const { id, createdBy, createdFor } of due) {
    await inTransaction(ctx, async (tx) => {
      await lockPair(tx, createdBy, createdFor);
      const claimed = await tx.db
        .updateTable('dateEvents')
        .set({ reminded: true })
        .where('id', '=', id)
        .where('reminded', '=', false)
        .returning('id')
        .executeTakeFirst();
      if (!claimed) return;
      const sides = await dateSides(tx).where('date.id', '=', id).where(excludeCancelledDates(tx)).execute();
      for (const side of sides) if (!side.myAnswer) await notifyAboutDate(tx, side, 'rating_reminder');
    });
  }
}
