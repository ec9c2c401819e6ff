import { afterEach, expect, test, vi } from 'vitest';
import { formatRelativeTime, formatDay, formatDuration, formatTime } from '@/utils/time';
import { fromWallClock, toWallClock } from '@/utils/wallClock';

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['Pacific/Kiritimati', -14 * 60],
  ['Pacific/Pago_Pago', 11 * 60],
])('in %s, a birth date picked at 00:30 or at 23:30 is that date', (zone, offset) => {
  vi.stubEnv('TZ', zone);
  const picks = [new Date(1999, 3, 2, 0, 30), new Date(1999, 3, 2, 23, 30), fromWallClock('1999-04-02')];

  expect(picks[0].getTimezoneOffset()).toBe(offset);
  expect(picks.map((pick) => toWallClock(pick, 'date'))).toEqual(Array(3).fill('1999-04-02'));
});

const now = fromWallClock('2027-01-07T19:00');

test.each([
  ['2027-01-07T19:05', 'Now', 'Today'],
  ['2027-01-07T18:58', '2 min', 'Today'],
  ['2027-01-06T23:00', '20 h', 'Yesterday'],
  ['2027-01-04T09:00', 'Mon', 'Monday'],
  ['2026-12-31T20:00', '31 Dec 2026', '31 Dec 2026'],
])('%s reads as “%s” in a list and “%s” as a day', (text, ago, day) => {
  const timestamp = fromWallClock(text).toISOString();
  expect([formatRelativeTime(timestamp, now), formatDay(timestamp, now), formatTime(timestamp)]).toEqual([
    ago,
    day,
    text.slice(11),
  ]);
});

test('a duration never shows a second that has not passed', () => {
  expect([-1, 8.9, 59.99, 60, 605].map(formatDuration)).toEqual(['0:00', '0:08', '0:59', '1:00', '10:05']);
});
