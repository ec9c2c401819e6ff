import { expect, test } from 'vitest';
import { formatRelativeTime, formatDay, formatDuration, formatTime } from '@/utils/time';
import { fromWallClock } from '@/utils/wallClock';

const now = fromWallClock('2027-01-07T19:00');

test.each([
  ['2027-01-07T19:05', 'Now', 'Today'],
  ['2027-01-07T18:58', '2 min', 'Today'],
  ['2027-01-06T23:00', '20 h', 'Yesterday'],
  ['2027-01-04T09:00', 'Mon', 'Monday'],
  ['2026-12-31T20:00', '31 Dec 2026', '31 Dec 2026'],
])('%s is formatted as “%s” in a list and “%s” as a day', (text, expectedRelativeTime, expectedDay) => {
  const timestamp = fromWallClock(text).toISOString();
  expect([formatRelativeTime(timestamp, now), formatDay(timestamp, now), formatTime(timestamp)]).toEqual([
    expectedRelativeTime,
    expectedDay,
    text.slice(11),
  ]);
});

test('a duration never shows a second that has not passed', () => {
  expect([-1, 8.9, 59.99, 60, 605].map(formatDuration)).toEqual(['0:00', '0:08', '0:59', '1:00', '10:05']);
});
