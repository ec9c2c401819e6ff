import { z } from 'zod';
import { Id, Instant } from './common';
import type { Endpoints } from './endpoint';
import { Position } from './geo';
import { LIMITS } from './limits';
import { Media } from './media';
import { distinct, GenderGroup, Intent, ProfileFields } from './profiles';
import { ReportReason } from './safety';
import { Subscription } from './subscriptions';
import { line } from './text';

const PreferredAge = z
  .int(`Choose ages from ${LIMITS.age.min} to ${LIMITS.age.max}.`)
  .min(LIMITS.age.min)
  .max(LIMITS.age.max);

export const Preferences = z
  .object({
    genders: z.array(GenderGroup).overwrite(distinct).min(1, 'Choose at least one group to see.'),
    ageMin: PreferredAge,
    ageMax: PreferredAge.describe('99 means 99 and over.'),
    maxKm: z
      .int(`Choose a distance from ${LIMITS.distanceKm.min} to ${LIMITS.distanceKm.max} km.`)
      .min(LIMITS.distanceKm.min)
      .max(LIMITS.distanceKm.max),
    intents: z.array(Intent).overwrite(distinct).min(1, 'Choose at least one thing they’re looking for.'),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax, {
    path: ['ageMax'],
    error: 'The oldest age can’t be below the youngest.',
  });
export type Preferences = z.infer<typeof Preferences>;

export const MemberSettings = z.object({
  paused: z.boolean(),
  hideDistance: z.boolean(),
  timeZone: z.string().max(64),
  notifyMessages: z.boolean(),
  notifyMatches: z.boolean(),
  notifyViews: z.boolean(),
  notifyByEmail: z.boolean(),
});
export type MemberSettings = z.infer<typeof MemberSettings>;

export const SetupStep = z.enum(['about', 'photos', 'intro', 'bio', 'interests', 'location', 'preferences']);
export type SetupStep = z.infer<typeof SetupStep>;

/** What a profile needs before it is live, worded to follow "Add". */
export const LIVE_REQUIREMENTS = {
  about: 'your name, gender and what you’re looking for',
  photo: 'a first photo that shows your face',
  video: 'an intro video',
  location: 'your location',
} as const;
export type LiveRequirement = keyof typeof LIVE_REQUIREMENTS;

export const Me = z.object({
  id: Id,
  email: z.string(),
  confirmed: z.boolean(),
  dob: z.string(),
  age: z.number(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'paused', 'suspended']).describe('An underage hold also reads as paused.'),
  underageHold: z.boolean(),
  suspensionReason: ReportReason.nullable(),
  isLive: z.boolean(),
  missing: z.array(z.enum(Object.keys(LIVE_REQUIREMENTS) as LiveRequirement[])),
  setupStep: SetupStep.nullable().describe('Where setup resumes; null once it is finished.'),
  profile: z.object({
    displayName: z.string().nullable(),
    gender: z.string().nullable(),
    genderGroup: GenderGroup.nullable(),
    intent: Intent.nullable(),
    bio: z.string(),
    interests: z.array(z.string()),
    place: z.string().nullable().describe('The city at or nearest to my position.'),
    photos: z.array(Media).describe('In order, with those still processing or hidden.'),
    video: Media.nullable().describe('My intro, also when hidden.'),
    nextVideo: Media.nullable().describe('A newer take that is processing, failed or awaits my preview.'),
  }),
  preferences: Preferences,
  settings: MemberSettings,
  subscription: Subscription,
  likesLeft: z.number().nullable().describe('Null when unlimited.'),
  likesResetAt: Instant,
  supportEmail: z.string(),
});
export type Me = z.infer<typeof Me>;

export const meEndpoints = {
  getMe: { method: 'GET', path: '/me', access: 'account', summary: 'My account and profile', reply: Me },
  updateProfile: {
    method: 'PATCH',
    path: '/me/profile',
    access: 'member',
    summary: 'Edit my profile',
    body: ProfileFields.partial(),
    reply: Me,
  },
  setPreferences: {
    method: 'PUT',
    path: '/me/preferences',
    access: 'member',
    summary: 'Choose whom I see',
    body: Preferences,
    reply: Me,
  },
  setLocation: {
    method: 'PUT',
    path: '/me/location',
    access: 'member',
    summary: 'Set my position, which is snapped to a grid of about 1 km',
    body: Position.extend({
      place: line({ max: LIMITS.placeLabel }).optional().describe('The city that I chose.'),
    }),
    reply: Me,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/me/settings',
    access: 'member',
    summary: 'Change my settings',
    body: MemberSettings.partial(),
    reply: Me,
  },
  goLive: { method: 'POST', path: '/me/go-live', access: 'member', summary: 'Finish setup', reply: Me },
} as const satisfies Endpoints;
