import type { Intro, Media, Photo } from '@second-take/contract';
import type { MediaRow } from '../../db/tables/media';
import type { Context } from '../../platform/context';
import { linksTo } from './links';

const picture = ({ id, width, height, thumbhash }: MediaRow) => ({
  id,
  width: width ?? 0,
  height: height ?? 0,
  thumbhash: thumbhash ?? '',
});

export function toPhoto(ctx: Context, row: MediaRow, viewerId: string): Photo {
  const link = linksTo(ctx, row.id, viewerId);
  return {
    ...picture(row),
    url: link('large.webp'),
    smallUrl: link('small.webp'),
    focus: { x: row.focusX, y: row.focusY },
  };
}

export function toIntro(ctx: Context, row: MediaRow, viewerId: string): Intro {
  const link = linksTo(ctx, row.id, viewerId);
  return {
    ...picture(row),
    url: link('intro.mp4'),
    posterUrl: link('poster.webp'),
    durationSec: row.durationSec ?? 0,
    prompt: row.prompt,
    caption: row.caption,
  };
}

export function toMedia(ctx: Context, row: MediaRow, viewerId: string): Media {
  const {
    id,
    uploadId,
    kind,
    status,
    draft,
    width,
    height,
    thumbhash,
    durationSec,
    faceDetected,
    prompt,
    caption,
    failure,
  } = row;
  const processed = status === 'ready' || status === 'hidden';
  return {
    id,
    uploadId,
    kind,
    status,
    draft,
    width,
    height,
    thumbhash,
    durationSec,
    faceDetected,
    prompt,
    caption,
    failure,
    focus: { x: row.focusX, y: row.focusY },
    url: null,
    smallUrl: null,
    posterUrl: null,
    ...(processed && (kind === 'photo' ? toPhoto : toIntro)(ctx, row, viewerId)),
  };
}
