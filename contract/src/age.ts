import { z } from 'zod';
import { LIMITS } from './limits';

export const BirthDate = z.iso
  .date('Enter your date of birth as a real date, year first.')
  .refine((dob) => dob >= '1900-01-01', 'Check the year of your birth.');

/**
 * Whole years on the UTC calendar, so the app and the server always agree. Comparing month and day
 * as text makes someone born on 29 February age on 1 March.
 */
export function ageOn(dob: string, now: Date): number {
  const today = now.toISOString().slice(0, 10);
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

export const isAdult = (dob: string, now: Date): boolean => ageOn(dob, now) >= LIMITS.age.min;

export const UNDERAGE_MESSAGE = 'Second Take is for adults. You need to be 18 or over to join.';
