import sharp from 'sharp';
import { isMediaDataTruncated } from '../iso-boxes';
import { createRefusal } from '../refusals';
import { kindBySignature } from '../signature';

const MAX_PIXELS = 110_000_000;

export function requireSaneSize({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_PIXELS) throw createRefusal('too_many_pixels');
}

export function refuseAsDamaged(cause?: unknown): never {
  throw createRefusal('damaged', cause);
}

export async function inspectPhoto(file: string): Promise<{ isHeic: boolean; profile?: Buffer }> {
  if ((await kindBySignature(file)) !== 'photo') throw createRefusal('not_a_photo');
  if (await isMediaDataTruncated(file)) throw createRefusal('damaged');
  const header = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsDamaged);
  requireSaneSize(header);
  return { isHeic: header.compression === 'hevc', profile: header.icc };
}
