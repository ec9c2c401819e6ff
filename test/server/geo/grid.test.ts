import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, snapToGrid } from '../../../server/src/features/geo/grid';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });

test('snapping moves a position under a kilometre, to a point that its neighbourhood shares', () => {
  fc.assert(
    fc.property(anywhere, (exact) => {
      const snapped = snapToGrid(exact);
      expect(distanceKm(exact, snapped)).toBeLessThan(0.9);
      expect(Math.abs(snapped.lng)).toBeLessThanOrEqual(180);
      const east = Math.min(1, 0.004 / Math.cos((snapped.lat * Math.PI) / 180));
      expect(distanceKm(snapped, snapToGrid({ lat: snapped.lat + 0.004, lng: snapped.lng + east }))).toBe(0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
