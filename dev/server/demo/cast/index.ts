import { MEN } from './men';
import { NONBINARY_PEOPLE } from './nonbinary';
import type { Person } from './person';
import { WOMEN } from './women';

export type { Person };

export const CAST: Person[] = [...WOMEN, ...MEN, ...NONBINARY_PEOPLE];

export function castMember(name: string): Person {
  const person = CAST.find(({ displayName }) => displayName === name);
  if (!person) throw new Error(`No demo member is called ${name}.`);
  return person;
}
