import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeZone, later, localDay, MINUTE } from '../../../server/src/platform/time';

const inZone = (timeZone) => ({ timeZone, heldDay: null, heldDayEndsAt: null });

test.each([
  ['Europe/Lisbon', '2027-03-28T00:30Z', '2027-03-28', '2027-03-28T23:00Z'],
  ['Europe/Lisbon', '2027-10-30T23:30Z', '2027-10-31', '2027-11-01T00:00Z'],
  ['Pacific/Kiritimati', '2027-01-01T10:00Z', '2027-01-02', '2027-01-02T10:00Z'],
])('in %s at %s it is %s until %s', (zone, now, date, endsAt) => {
  expect(localDay(inZone(zone), new Date(now))).toEqual({ date, endsAt: new Date(endsAt) });
});

test('no change of zone shortens today or brings back an earlier day', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'UTC',
    'Asia/Kathmandu',
    'America/Santiago',
  );
  const moves = fc.array(fc.tuple(zone, fc.nat(2000)), { maxLength: 12 });
  fc.assert(
    fc.property(zone, moves, (first, steps) => {
      let [member, now] = [inZone(first), new Date('2027-04-01T09:00Z')];
      for (const [next, minutes] of steps) {
        const before = localDay(member, now);
        member = changeZone(member, next, now);
        now = later(now, minutes * MINUTE);
        const after = localDay(member, now);
        expect(now < before.endsAt ? after.date === before.date : after.date >= before.date).toBe(true);
        expect(localDay(member, after.endsAt).date > after.date).toBe(true);
      }
    }),
    { seed: 1 },
  );
});
