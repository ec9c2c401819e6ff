import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { MediaKind } from '@second-take/contract';

const PHOTO = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avif))/s;
const QUICKTIME_OR_MP4 = /^.{4}(ftyp|moov|mdat|wide|free|skip)/s;
const MATROSKA = '\x1aE\xdf\xa3';

/** What a file's first bytes say it is. Nothing else reaches a decoder, whatever its name or declared type. */
export async function kindBySignature(file: string): Promise<MediaKind | null> {
  const head = (await buffer(createReadStream(file, { end: 11 }))).toString('latin1');
  if (PHOTO.test(head)) return 'photo';
  return QUICKTIME_OR_MP4.test(head) || head.startsWith(MATROSKA) ? 'video' : null;
}
