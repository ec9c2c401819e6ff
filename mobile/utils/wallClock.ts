import { format, parseISO } from 'date-fns';

export type WallClockMode = 'date' | 'datetime';

/**
 * Local date or date-time without a UTC offset: `1999-04-02` or `2027-01-07T19:00`.
 * A date of birth stays in this format, because conversion to UTC can change the day.
 */
export const toWallClock = (timestamp: Date | string, mode: WallClockMode): string =>
  format(timestamp, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm");

/** A date without a time is parsed as 12:00, which no DST transition skips. */
export const fromWallClock = (text: string): Date => parseISO(text.includes('T') ? text : `${text}T12:00`);

export const formatWallClock = (text: string, mode: WallClockMode): string =>
  format(fromWallClock(text), mode === 'date' ? 'd MMMM yyyy' : 'EEE d MMM yyyy, HH:mm');
