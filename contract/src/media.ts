import { z } from 'zod';
import { ById, Id, ResendKey } from './common';
import type { Endpoints } from './endpoint';
import { LIMITS } from './limits';
import { line, paragraph } from './text';

export const INTRO_PROMPTS = [
  'My perfect Sunday',
  'The last thing that made me laugh',
  'I could talk for hours about',
  'A tour of my favourite corner',
  'The meal I’d cook for you',
  'My most useless talent',
  'What my friends tease me about',
  'A small thing that makes my day',
  'The trip I still think about',
  'Our first date, if I planned it',
  'An opinion I’ll defend',
  'What I’m learning right now',
  'The song I never skip',
  'Two truths and a lie',
  'What I’m hoping to find',
] as const;

export const toTenths = (seconds: number): number => Math.round(seconds * 10) / 10;

export const MediaFailure = z.object({ code: z.string(), message: z.string() });
export type MediaFailure = z.infer<typeof MediaFailure>;

/** Why a cut of this length cannot be an intro, or null when it can. */
export function introLengthFailure(seconds: number): MediaFailure | null {
  const { min, max } = LIMITS.introSeconds;
  const length = toTenths(seconds);
  if (length >= min && length <= max) return null;
  return {
    code: length < min ? 'too_short' : 'too_long',
    message: `That clip is ${length.toFixed(1)} s long. Your intro needs ${min}–${max} seconds.`,
  };
}

export const MediaKind = z.enum(['photo', 'video'], 'Say whether this is a photo or a video.');
export type MediaKind = z.infer<typeof MediaKind>;

export const MediaStatus = z.enum(['uploading', 'ready', 'hidden', 'failed']);
export type MediaStatus = z.infer<typeof MediaStatus>;

const FocalPoint = z.object({ x: z.number(), y: z.number() }).describe('What a crop must keep, from 0 to 1.');

const picture = { id: Id, url: z.string(), width: z.number(), height: z.number(), thumbhash: z.string() };

export const Photo = z.object({ ...picture, smallUrl: z.string(), focus: FocalPoint });
export type Photo = z.infer<typeof Photo>;

export const Intro = z.object({
  ...picture,
  posterUrl: z.string(),
  durationSec: z.number(),
  prompt: z.string().nullable(),
  caption: z.string().nullable(),
});
export type Intro = z.infer<typeof Intro>;

/** An upload as its owner, or a moderator, sees it. What processing finds out is null until then. */
export const Media = z.object({
  id: Id,
  uploadId: z.string().nullable(),
  kind: MediaKind,
  status: MediaStatus,
  draft: z.boolean(),
  url: z.string().nullable(),
  smallUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  thumbhash: z.string().nullable(),
  focus: FocalPoint,
  durationSec: z.number().nullable(),
  faceDetected: z.boolean(),
  prompt: z.string().nullable(),
  caption: z.string().nullable(),
  failure: MediaFailure.nullable(),
});
export type Media = z.infer<typeof Media>;

const CutPoint = z.coerce.number('Give the cut in seconds.').min(0).max(86_400);

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    access: 'member',
    summary: 'Upload a photo or a video. Once ready, and unless a draft, it joins the profile',
    form: z.object({
      kind: MediaKind,
      uploadId: ResendKey.optional(),
      startSec: CutPoint.optional(),
      endSec: CutPoint.optional(),
      draft: z.stringbool().optional(),
    }),
    reply: z.object({ id: Id, status: MediaStatus }),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    access: 'member',
    summary: 'One of my uploads',
    params: ById,
    reply: Media,
  },
  updateMedia: {
    method: 'PATCH',
    path: '/media/:id',
    access: 'member',
    summary: 'Set an intro’s prompt or caption, or publish a draft',
    params: ById,
    body: z
      .object({
        prompt: line({ max: 80 }).nullable(),
        caption: paragraph({ max: LIMITS.caption }).nullable(),
        draft: z.literal(false),
      })
      .partial(),
    reply: Media,
  },
  deleteMedia: {
    method: 'DELETE',
    path: '/media/:id',
    access: 'member',
    summary: 'Remove one of my uploads',
    params: ById,
  },
  orderPhotos: {
    method: 'PUT',
    path: '/me/photo-order',
    access: 'member',
    summary: 'Put my photos in this order',
    body: z.object({ ids: z.array(Id).min(1).max(LIMITS.photos) }),
  },
} as const satisfies Endpoints;
