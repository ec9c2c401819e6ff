import { z } from 'zod';
import { ByUserId, Id, listOf } from './common';
import type { Endpoints } from './endpoint';
import { Interest, INTEREST_BY_ID } from './interests';
import { LIMITS } from './limits';
import { Intro, Photo } from './media';
import { line, paragraph } from './text';

export const GenderGroup = z.enum(['woman', 'man', 'nonbinary'], 'Choose who you are shown among.');
export type GenderGroup = z.infer<typeof GenderGroup>;

/** The listed gender labels, each with the group that it suggests. Members may also write their own. */
export const GENDER_LABELS: ReadonlyMap<string, GenderGroup> = new Map([
  ['Woman', 'woman'],
  ['Man', 'man'],
  ['Non-binary', 'nonbinary'],
  ['Trans woman', 'woman'],
  ['Trans man', 'man'],
  ['Genderfluid', 'nonbinary'],
  ['Genderqueer', 'nonbinary'],
  ['Agender', 'nonbinary'],
]);

export const Intent = z.enum(['serious', 'casual', 'either'], 'Choose what you are looking for.');
export type Intent = z.infer<typeof Intent>;

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const ProfileFields = z.object({
  displayName: line({
    min: {
      length: LIMITS.displayName.min,
      message: `Your name needs at least ${LIMITS.displayName.min} characters.`,
    },
    max: LIMITS.displayName.max,
  }),
  gender: line({
    min: { length: 1, message: 'Choose a gender, or write your own.' },
    max: LIMITS.genderLabel,
  }),
  genderGroup: GenderGroup,
  intent: Intent,
  bio: paragraph({ max: LIMITS.bio }),
  interests: z
    .array(z.string().refine((id) => INTEREST_BY_ID.has(id), 'Choose interests from the list.'))
    .overwrite(distinct)
    .max(LIMITS.interests, `Choose up to ${LIMITS.interests} interests.`),
});
export type ProfileFields = z.infer<typeof ProfileFields>;

/** All that one member ever sees of another. */
export const Card = z.object({
  userId: Id,
  displayName: z.string(),
  age: z.number(),
  gender: z.string(),
  intent: Intent,
  bio: z.string(),
  interests: z.array(z.string()),
  distanceKm: z.number().nullable(),
  photos: z.array(Photo),
  video: Intro.nullable().describe('Null only outside Discover, when a moderator has hidden the intro.'),
});
export type Card = z.infer<typeof Card>;

export const profileEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/profiles/:userId',
    access: 'member',
    summary: 'A member’s card, or my own as others see it',
    params: ByUserId,
    reply: Card,
  },
  listInterests: {
    method: 'GET',
    path: '/interests',
    access: 'public',
    summary: 'The interest catalogue',
    reply: listOf(Interest),
  },
} as const satisfies Endpoints;
