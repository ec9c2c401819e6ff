import { LIMITS, type Preferences } from '@second-take/contract';

const DISTANCE_STEPS_KM = [10, 25, 50, 100, 200, LIMITS.distanceKm.max];
const AGE_STEP_YEARS = 5;

/** The highest selectable age includes everyone older. */
export const formatMaxAge = (age: number): string => (age === LIMITS.age.max ? `${age}+` : String(age));

export const formatAgeRange = ({ ageMin, ageMax }: Preferences): string =>
  `${ageMin}–${formatMaxAge(ageMax)}`;

/** `preferences` with the next larger distance, or null at the maximum. */
export function widenDistance(preferences: Preferences): Preferences | null {
  const maxKm = DISTANCE_STEPS_KM.find((stepKm) => stepKm > preferences.maxKm);
  return maxKm === undefined ? null : { ...preferences, maxKm };
}

/** `preferences` with `AGE_STEP_YEARS` added at both ends, or null when every age is included. */
export function widenAgeRange(preferences: Preferences): Preferences | null {
  const ageMin = Math.max(preferences.ageMin - AGE_STEP_YEARS, LIMITS.age.min);
  const ageMax = Math.min(preferences.ageMax + AGE_STEP_YEARS, LIMITS.age.max);
  const isUnchanged = ageMin === preferences.ageMin && ageMax === preferences.ageMax;
  return isUnchanged ? null : { ...preferences, ageMin, ageMax };
}
