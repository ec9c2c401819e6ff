import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';

type Timestamp = Date | string;

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "18:42" */
export const formatTime = (timestamp: Timestamp): string => format(timestamp, 'HH:mm');

/** "4 Mar", or "4 Mar 2025" in another year. */
export const formatDate = (timestamp: Timestamp, now: Date): string =>
  format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');

/** "Today", "Tomorrow", "Saturday" within a week either way, then the date. */
export function formatDay(timestamp: Timestamp, now: Date): string {
  const days = differenceInCalendarDays(timestamp, now);
  return (
    RELATIVE_DAY_LABELS[days] ?? (Math.abs(days) < 7 ? format(timestamp, 'EEEE') : formatDate(timestamp, now))
  );
}

/** For list rows: "Now", "2 min", "1 h", "Mon", then the date. */
export function formatRelativeTime(timestamp: Timestamp, now: Date): string {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < 1) return 'Now';
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  return differenceInCalendarDays(now, timestamp) < 7 ? format(timestamp, 'EEE') : formatDate(timestamp, now);
}

/** "0:22" */
export function formatDuration(seconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
