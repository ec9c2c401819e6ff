import { type LiveRequirement, SetupStep } from '@second-take/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/connection';

type Profile = Selectable<Tables['profiles']>;

const hasAbout = (profile: Profile) =>
  Boolean(profile.displayName && profile.gender && profile.genderGroup && profile.intent);

export function missingForLive(profile: Profile): LiveRequirement[] {
  const met: [LiveRequirement, boolean][] = [
    ['about', hasAbout(profile)],
    ['photo', profile.hasFacePhoto],
    ['video', profile.hasIntro],
    ['location', profile.lat !== null],
  ];
  return met.flatMap(([requirement, isMet]) => (isMet ? [] : requirement));
}

export function nextSetupStep(profile: Profile): SetupStep | null {
  if (profile.setupFinishedAt) return null;
  const done: Record<SetupStep, boolean> = {
    about: hasAbout(profile),
    photos: profile.hasFacePhoto,
    intro: profile.hasIntro,
    bio: profile.bio !== null,
    interests: profile.interests !== null,
    location: profile.lat !== null,
    preferences: false,
  };
  return SetupStep.options.find((step) => !done[step]) ?? null;
}
