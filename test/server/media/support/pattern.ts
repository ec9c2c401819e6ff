import sharp from 'sharp';

/** Top left, top right, bottom left, bottom right. Any rotation, mirroring or colour shift changes the list. */
const QUADRANT_COLOURS = [
  [180, 50, 50],
  [60, 160, 70],
  [50, 70, 180],
  [180, 140, 110],
];

/** An upright sRGB image with one of `QUADRANT_COLOURS` in each quadrant. */
export function createPattern(width = 96, height = 160) {
  const pixels = Buffer.from(QUADRANT_COLOURS.flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
}

/** The largest channel difference (0–255) between the centre of each quadrant of `image` and the pattern. */
export async function measurePatternError(image: Buffer) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const differences = QUADRANT_COLOURS.flatMap((expected, index) => {
    const x = Math.floor(info.width * (index % 2 === 0 ? 0.25 : 0.75));
    const y = Math.floor(info.height * (index < 2 ? 0.25 : 0.75));
    const offset = (y * info.width + x) * 3;
    return expected.map((value, channel) => Math.abs(data[offset + channel] - value));
  });
  return Math.max(...differences);
}
