import { GenderGroup, Intent, INTERESTS } from '@second-take/contract';
import fc from 'fast-check';
import { DAY } from '../../../server/src/platform/time';

export const START_TIME = new Date('2031-02-26T09:30Z');

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Offsets `centre` in its tangent plane, which works at the poles and across the antimeridian too. */
function offsetPosition(centre, eastKm, northKm) {
  const [lat, lng] = [toRadians(centre.lat), toRadians(centre.lng)];
  const [east, north] = [eastKm / 6371, northKm / 6371];
  const horizontal = Math.cos(lat) - north * Math.sin(lat);
  const x = horizontal * Math.cos(lng) - east * Math.sin(lng);
  const y = horizontal * Math.sin(lng) + east * Math.cos(lng);
  const z = Math.sin(lat) + north * Math.cos(lat);
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lng: toDegrees(Math.atan2(y, x)) };
}

export function generatePositionNear(centre, spreadKm) {
  const offsetKm = fc.integer({ min: -100, max: 100 }).map((percent) => (spreadKm * percent) / 100);
  return fc.tuple(offsetKm, offsetKm).map(([eastKm, northKm]) => offsetPosition(centre, eastKm, northKm));
}

/** Mostly `permissiveValue`, or the mutual filters would leave nearly every deck empty. */
const biasTowards = (permissiveValue, arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(permissiveValue), weight: 3 }, { arbitrary, weight: 1 });

// Ages on both sides of each cohort boundary, with birthdays in the days that the clock passes through.
const age = fc.constantFrom(19, 25, 28, 30, 35, 45, 62, 100);

export const dob = fc.oneof(
  { arbitrary: fc.constant('1996-02-29'), weight: 1 },
  {
    arbitrary: fc.tuple(age, fc.nat(8)).map(([years, daysAhead]) => {
      const birthday = new Date(START_TIME.getTime() + daysAhead * DAY).toISOString();
      return `${START_TIME.getUTCFullYear() - years}${birthday.slice(4, 10)}`;
    }),
    weight: 9,
  },
);

// Few enough to overlap, and from both ends of the bit string.
const INTEREST_IDS = [...INTERESTS.slice(0, 6), ...INTERESTS.slice(-6)].map(({ id }) => id);

export const profileFields = fc.record({
  genderGroup: fc.constantFrom(...GenderGroup.options),
  intent: fc.constantFrom(...Intent.options),
  interests: fc.subarray(INTEREST_IDS, { maxLength: 10 }),
});

export const preferences = fc
  .record({
    genders: biasTowards(GenderGroup.options, fc.subarray(GenderGroup.options, { minLength: 1 })),
    intents: biasTowards(Intent.options, fc.subarray(Intent.options, { minLength: 1 })),
    ages: biasTowards(
      [18, 99],
      fc.subarray([18, 24, 25, 29, 30, 34, 35, 44, 98, 99], { minLength: 2, maxLength: 2 }),
    ),
    maxKm: fc.oneof(fc.constantFrom(1, 3, 300, 300), fc.integer({ min: 1, max: 300 })),
  })
  .map(({ ages: [ageMin, ageMax], ...rest }) => ({ ...rest, ageMin, ageMax }));

export const swipeAction = fc.constantFrom('like', 'pass');
export const ratingAnswer = biasTowards('yes', fc.constantFrom('no', 'no', 'maybe'));
