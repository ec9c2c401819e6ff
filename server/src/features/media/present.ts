import type { Intro, Media, Photo } from '@second-take/contract';
import type { MediaRow } from '../../db/tables/media';
import type { Context } from '../../platform/context';
import { linksTo } from './links';

/** The columns of `media` that a card needs. */
export type CardMediaRow = Pick<
  MediaRow,
  | 'id'
  | 'kind'
  | 'width'
  | 'height'
  | 'thumbhash'
  | 'focusX'
  | 'focusY'
  | 'durationSec'
  | 'prompt'
  | 'caption'
>;

// A deck calls these two for up to 140 items. Spreading their common fields would double their cost.
export function toPhoto(ctx: Context, row: CardMediaRow, viewerId: string): Photo {
  const link = linksTo(ctx, row.id, viewerId);
  return {
    id: row.id,
    width: row.width ?? 0,
    height: row.height ?? 0,
    thumbhash: row.thumbhash ?? '',
    url: link('large.webp'),
    smallUrl: link('small.webp'),
    focus: { x: row.focusX, y: row.focusY },
  };
}

export function toIntro(ctx: Context, row: CardMediaRow, viewerId: string): Intro {
  const link = linksTo(ctx, row.id, viewerId);
  return {
    id: row.id,
    width: row.width ?? 0,
    height: row.height ?? 0,
    thumbhash: row.thumbhash ?? '',
    url: link('intro.mp4'),
    posterUrl: link('poster.webp'),
    durationSec: row.durationSec ?? 0,
    prompt: row.prompt,
    caption: row.caption,
  };
}

export function toMedia(ctx: Context, row: MediaRow, viewerId: string): Media {
  const isProcessed = row.status === 'ready' || row.status === 'hidden';
  return {
    id: row.id,
    uploadId: row.uploadId,
    kind: row.kind,
    status: row.status,
    draft: row.draft,
    width: row.width,
    height: row.height,
    thumbhash: row.thumbhash,
    durationSec: row.durationSec,
    faceDetected: row.faceDetected,
    prompt: row.prompt,
    caption: row.caption,
    failure: row.failure,
    focus: { x: row.focusX, y: row.focusY },
    url: null,
    smallUrl: null,
    posterUrl: null,
    ...(isProcessed && (row.kind === 'photo' ? toPhoto : toIntro)(ctx, row, viewerId)),
  };
}
