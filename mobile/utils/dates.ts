import { LIMITS, type DateEvent } from '@second-take/contract';
import { addDays, addHours, format, isAfter, set } from 'date-fns';
import { formatMemberName } from './memberName';
import { formatDay, formatTime } from './time';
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

/** The "Tell a friend" text. It uses an absolute day, because the friend may read it later. */
export function formatShareText({ withName, scheduledAt, placeLabel }: DateEvent): string {
  const dayAndTime = format(scheduledAt, "EEEE d MMMM 'at' HH:mm");
  const plan = `I’m meeting ${formatMemberName(withName)} from Second Take on ${dayAndTime}.`;
  return placeLabel ? `${plan} Where: ${placeLabel}` : plan;
}

/** `EVENING_TIME` on the local day `dayOffset` days from `now`, in the format of `toWallClock`. */
export const getEveningWallClock = (now: Date, dayOffset: number): string =>
  toWallClock(set(addDays(now, dayOffset), EVENING_TIME), 'datetime');
