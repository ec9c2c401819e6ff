import type { GenderGroup, INTRO_PROMPTS, ProfileFields } from '@second-take/contract';
import type { Sitter } from '../../art/drawn-media';

export interface Person extends Sitter, ProfileFields {
  age: number;
  seeks: GenderGroup[];
  intro: Sitter['intro'] & { prompt: (typeof INTRO_PROMPTS)[number]; caption: string };
}

export const EVERYONE: GenderGroup[] = ['woman', 'man', 'nonbinary'];

export const shownAmong = (genderGroup: GenderGroup, people: Omit<Person, 'genderGroup'>[]): Person[] =>
  people.map((person) => ({ ...person, genderGroup }));
