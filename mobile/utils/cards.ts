import {
  INTEREST_BY_ID,
  Intro,
  Photo,
  type Card,
  type Interest,
  type Me,
  type Media,
} from '@second-take/contract';
import { INTENT_LABELS } from '@/constants/labels';
import type { TrimRange } from './trimRange';

/** A served intro, or a clip on the device, which has no poster. */
export interface PlayableIntro extends Omit<Intro, 'id' | 'posterUrl' | 'thumbhash'> {
  posterUrl?: string;
  thumbhash?: string;
  /** The part of an untrimmed clip to loop. `durationSec` is then the length of that part. */
  range?: TrimRange;
}

/** The fields needed to render a photo, which a card's `Photo` and my own `Media` both have. */
export type PhotoSummary = Pick<Media, 'url' | 'thumbhash' | 'focus'>;

export type PlayableCard = Omit<Card, 'video'> & { video: PlayableIntro | null };

/** Null until `media` has been processed. */
export const toIntro = (media: Media | null): Intro | null => Intro.safeParse(media).data ?? null;

/** My own card with `video` as its intro, for a preview before it is published. */
export const buildOwnCard = ({ id, age, profile }: Me, video: PlayableIntro | null): PlayableCard => ({
  userId: id,
  age,
  displayName: profile.displayName ?? '',
  gender: profile.gender ?? '',
  intent: profile.intent ?? 'either',
  bio: profile.bio,
  interests: profile.interests,
  distanceKm: null,
  photos: profile.photos
    .filter(({ status }) => status === 'ready')
    .flatMap((photo) => Photo.safeParse(photo).data ?? []),
  video,
});

/** "3 km away · Something serious", or only the intent when the distance is hidden. */
export const formatDistanceAndIntent = ({ distanceKm, intent }: PlayableCard): string =>
  distanceKm === null
    ? INTENT_LABELS[intent]
    : `${distanceKm.toLocaleString('en')} km away · ${INTENT_LABELS[intent]}`;

export type ComparedInterest = Interest & { isShared: boolean };

/** The catalogue entries of `interestIds`, with those also in `myInterestIds` first. */
export function compareInterests(interestIds: string[], myInterestIds: string[]): ComparedInterest[] {
  const interests = interestIds
    .flatMap((id) => INTEREST_BY_ID.get(id) ?? [])
    .map((interest) => ({ ...interest, isShared: myInterestIds.includes(interest.id) }));
  return [...interests.filter(({ isShared }) => isShared), ...interests.filter(({ isShared }) => !isShared)];
}
