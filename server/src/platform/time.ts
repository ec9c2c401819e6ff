import { DateTime } from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const later = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);
export const earlier = (time: Date, milliseconds: number): Date => later(time, -milliseconds);

/** The columns of `users` that say how a member's days are counted. */
export const ZONE_COLUMNS = ['timeZone', 'heldDay', 'heldDayEndsAt'] as const;

export interface MemberZone {
  timeZone: string;
  heldDay: string | null;
  heldDayEndsAt: Date | null;
}

/** The member's date, as `YYYY-MM-DD`, and when it ends. */
export function localDay(
  { timeZone, heldDay, heldDayEndsAt }: MemberZone,
  now: Date,
): { date: string; endsAt: Date } {
  if (heldDay && heldDayEndsAt && now < heldDayEndsAt) return { date: heldDay, endsAt: heldDayEndsAt };
  const local = DateTime.fromJSDate(now, { zone: timeZone });
  return { date: local.toFormat('yyyy-MM-dd', { locale: 'en' }), endsAt: endOfDay(local) };
}

/** Today lasts until it has ended in both zones, so no change brings a new day sooner or an old one back. */
export function changeZone(current: MemberZone, timeZone: string, now: Date): MemberZone {
  const today = localDay(current, now);
  const endsThere = endOfDay(DateTime.fromISO(today.date, { zone: timeZone }));
  return {
    timeZone,
    heldDay: today.date,
    heldDayEndsAt: endsThere > today.endsAt ? endsThere : today.endsAt,
  };
}

const endOfDay = (local: DateTime) => local.plus({ days: 1 }).startOf('day').toJSDate();
