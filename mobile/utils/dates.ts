import { LIMITS, type DateEvent } from '@second-take/contract';
import { addDays, addHours, format, isAfter, set } from 'date-fns';
import { DELETED_MEMBER_LABEL, formatMemberName } from './memberName';
import { formatDate, formatDay, formatTime } from './time';
import { toWallClock } from './wallClock';

const EVENING_TIME = { hours: 19, minutes: 0 };

export type DateStatus = 'upcoming' | 'unrated' | 'rated' | 'mutual' | 'closed';

export function getDateStatus(date: DateEvent, now: Date): DateStatus {
  if (date.myAnswer) return date.mutual && date.myAnswer === 'yes' ? 'mutual' : 'rated';
  if (date.ratingClosed) return 'closed';
  return isAfter(date.scheduledAt, now) ? 'upcoming' : 'unrated';
}

/** Also checks `editableUntil`, because `ratingClosed` in a cached date may be stale. */
export const isRatingClosed = ({ ratingClosed, editableUntil }: DateEvent, now: Date): boolean =>
  ratingClosed || (editableUntil !== null && isAfter(now, editableUntil));

export interface RatingReminder {
  dateId: string;
  matchId: string;
  dueAt: Date;
}

/** One reminder for each unrated date whose reminder time is after `now`. */
export const getRatingReminders = (dates: DateEvent[], now: Date): RatingReminder[] =>
  dates
    .filter(({ myAnswer, ratingClosed }) => myAnswer === null && !ratingClosed)
    .map(({ id, matchId, scheduledAt }) => ({
      dateId: id,
      matchId,
      dueAt: addHours(scheduledAt, LIMITS.ratingReminderHours),
    }))
    .filter(({ dueAt }) => isAfter(dueAt, now));

/** "Thursday 19:00 · North Wall", in the device's time zone. */
export function formatDatePlan({ scheduledAt, placeLabel }: DateEvent, now: Date): string {
  const dayAndTime = `${formatDay(scheduledAt, now)} ${formatTime(scheduledAt)}`;
  return placeLabel ? `${dayAndTime} · ${placeLabel}` : dayAndTime;
}

/** "Inês · Saturday at Café Lume" */
export function formatDateSummary({ withName, scheduledAt, placeLabel }: DateEvent, now: Date): string {
  const nameAndDay = `${formatMemberName(withName ?? DELETED_MEMBER_LABEL)} · ${formatDay(scheduledAt, now)}`;
  return placeLabel ? `${nameAndDay} at ${placeLabel}` : nameAndDay;
}

/** Tells the member who sees their answer, and whether they can give or change it. */
export function formatRatingNote(date: DateEvent, now: Date): string {
  if (isRatingClosed(date, now)) return 'Rating is closed for this date.';
  if (getDateStatus(date, now) === 'upcoming') return 'You can rate this date once it has started.';
  if (date.editableUntil === null)
    return 'Your answer is private. Only if you both say yes do we tell you both.';
  const deadline = `${formatDate(date.editableUntil, now)} at ${formatTime(date.editableUntil)}`;
  return `You can change your answer until ${deadline}. Only a mutual yes is ever shared.`;
}

/** The "Tell a friend" text. It uses an absolute day, because the friend may read it later. */
export function formatShareText({ withName, scheduledAt, placeLabel }: DateEvent): string {
  const dayAndTime = format(scheduledAt, "EEEE d MMMM 'at' HH:mm");
  const plan = `I’m meeting ${formatMemberName(withName)} from Second Take on ${dayAndTime}.`;
  return placeLabel ? `${plan} Where: ${placeLabel}` : plan;
}

/** `EVENING_TIME` on the local day `dayOffset` days from `now`, in the format of `toWallClock`. */
export const getEveningWallClock = (now: Date, dayOffset: number): string =>
  toWallClock(set(addDays(now, dayOffset), EVENING_TIME), 'datetime');
