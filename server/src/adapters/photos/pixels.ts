import sharp, { type ResizeOptions } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

/** Bare sRGB pixels, which cannot carry metadata. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

export const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

export const imageOf = ({ data, info: { width, height, channels } }: Pixels) =>
  sharp(data, { raw: { width, height, channels } });

export async function writeWebp(pixels: Pixels, longSide: number, file: string): Promise<void> {
  await imageOf(pixels).resize(within(longSide)).webp({ quality: 80, effort: 2 }).toFile(file);
}

export async function thumbhashOf(pixels: Pixels): Promise<string> {
  const { data, info } = await imageOf(pixels)
    .resize(within(48))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
