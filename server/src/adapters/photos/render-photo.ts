import { join } from 'node:path';
import sharp from 'sharp';
import type { Rendition } from '../../platform/media-ports';
import { heicToJpeg } from './heic';
import { inspectPhoto, refuseAsDamaged } from './inspect';
import { thumbhashOf, within, writeWebp } from './pixels';

const LONG_SIDE = { large: 1600, small: 480 };

export async function renderPhoto(file: string, outputFolder: string): Promise<Rendition> {
  const { isHeic, profile } = await inspectPhoto(file);
  const source = isHeic ? await heicToJpeg(file, LONG_SIDE.large, profile) : file;
  // Some phones write JPEGs that draw a harmless warning, which sharp's default would refuse.
  const pixels = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(within(LONG_SIDE.large))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);

  const mainFile = join(outputFolder, 'large.webp');
  const previewFile = join(outputFolder, 'small.webp');
  const [thumbhash] = await Promise.all([
    thumbhashOf(pixels),
    writeWebp(pixels, LONG_SIDE.large, mainFile),
    writeWebp(pixels, LONG_SIDE.small, previewFile),
  ]);
  const { width, height } = pixels.info;
  return { mainFile, previewFile, width, height, thumbhash, durationSec: null };
}
