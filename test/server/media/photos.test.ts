import sharp, { type Sharp } from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { mediaAdapters } from '../../../server/src/adapters/media-adapters';
import { facelessPhotoFile, facePhotoFile, fileOf } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { processed, uploadAndWait } from '../../support/uploads';
import { createPatternHeic } from './support/heic-fixture';
import { startPartialUpload } from './support/partial-upload';
import { createPattern, measurePatternError } from './support/pattern';
import { downloadFile, listFiles, listImageMetadata } from './support/served-files';

const MAX_COLOUR_ERROR = 8;

const server = await serverForFile();
const pattern = await createPattern();

async function uploadPhoto(image: Sharp) {
  const path = await fileOf(await image.toBuffer());
  return uploadAndWait(server, await addMember(server), path, { kind: 'photo' });
}

const createPlainImage = (width: number, height: number, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

const readImageHeader = async (url: string) => sharp(await downloadFile(url)).metadata();

/** How a camera stores an upright image under each EXIF orientation. sharp mirrors before it rotates. */
const ORIENTATIONS = [
  { orientation: 1, isMirrored: false, angle: 0 },
  { orientation: 2, isMirrored: true, angle: 0 },
  { orientation: 3, isMirrored: false, angle: 180 },
  { orientation: 4, isMirrored: true, angle: 180 },
  { orientation: 5, isMirrored: true, angle: 270 },
  { orientation: 6, isMirrored: false, angle: 270 },
  { orientation: 7, isMirrored: true, angle: 90 },
  { orientation: 8, isMirrored: false, angle: 90 },
];

const FORMATS = {
  'progressive JPEG': sharp(pattern).jpeg({ progressive: true }),
  'Display P3 JPEG': sharp(pattern).withIccProfile('p3').jpeg(),
  PNG: sharp(pattern).png(),
  '16-bit Display P3 PNG': sharp(pattern).toColourspace('rgb16').withIccProfile('p3').png(),
  WebP: sharp(pattern).webp(),
  AVIF: sharp(pattern).avif({ effort: 0 }),
  GIF: sharp(pattern).gif(),
};

describe('picture', () => {
  test.each(ORIENTATIONS)(
    'EXIF orientation $orientation is served upright',
    async ({ orientation, isMirrored, angle }) => {
      const stored = await sharp(pattern).flop(isMirrored).rotate(angle).toBuffer();
      const photo = await uploadPhoto(sharp(stored).withMetadata({ orientation }).jpeg());
      expect(photo).toMatchObject({ width: 96, height: 160 });
      expect(await measurePatternError(await downloadFile(photo.url))).toBeLessThan(MAX_COLOUR_ERROR);
    },
  );

  test.each(Object.entries(FORMATS))('%s input is served in true colour', async (_name, image) => {
    const photo = await uploadPhoto(image);
    expect(await measurePatternError(await downloadFile(photo.url))).toBeLessThan(MAX_COLOUR_ERROR);
  });

  test('a sideways Display P3 HEIC is served upright in true colour', async () => {
    const photo = await uploadAndWait(server, await addMember(server), await createPatternHeic(), {
      kind: 'photo',
    });
    expect(await measurePatternError(await downloadFile(photo.url))).toBeLessThan(MAX_COLOUR_ERROR);
  });

  test('CMYK input keeps its colours, within the gamut of print', async () => {
    const photo = await uploadPhoto(sharp(pattern).toColourspace('cmyk').jpeg());
    expect(await measurePatternError(await downloadFile(photo.url))).toBeLessThan(40);
  });

  test('transparency becomes white', async () => {
    const photo = await uploadPhoto(createPlainImage(40, 40, '#00000000').png());
    const { channels } = await sharp(await downloadFile(photo.url)).stats();
    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });

  test('16-bit greyscale with alpha keeps its brightness', async () => {
    const photo = await uploadPhoto(createPlainImage(40, 40, '#808080').toColourspace('grey16').png());
    const { channels } = await sharp(await downloadFile(photo.url)).stats();
    expect(Math.abs(channels[0].mean - 0x80)).toBeLessThan(MAX_COLOUR_ERROR);
  });

  test.each([
    [1, 1],
    [4000, 1],
    [2, 4000],
  ])('an image of %i × %i pixels is ready', async (width, height) => {
    expect(await uploadPhoto(createPlainImage(width, height).png())).toMatchObject({ status: 'ready' });
  });
});

describe('served files', () => {
  test('a photo is served in a large and a small size', async () => {
    const photo = await uploadPhoto(createPlainImage(1500, 2000).jpeg());
    expect(await readImageHeader(photo.url)).toMatchObject({ format: 'webp', width: 1200, height: 1600 });
    expect(await readImageHeader(photo.smallUrl)).toMatchObject({ format: 'webp', width: 360, height: 480 });
  });

  test('the thumbhash has the average colour of the photo', async () => {
    const { thumbhash } = await uploadPhoto(createPlainImage(300, 400, '#ff8000').jpeg());
    expect(thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'))).toMatchObject({
      r: expect.closeTo(1, 1),
      g: expect.closeTo(0.5, 1),
      b: expect.closeTo(0, 1),
    });
  });

  test('neither size of a geotagged photo keeps any metadata', async () => {
    const geotagged = sharp(pattern)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Paris</x:xmpmeta>')
      .jpeg();
    expect(await listImageMetadata(await geotagged.toBuffer())).toEqual(
      expect.arrayContaining(['exif', 'xmp']),
    );

    const photo = await uploadPhoto(geotagged);
    for (const url of [photo.url, photo.smallUrl])
      expect(await listImageMetadata(await downloadFile(url))).toEqual([]);
  });

  test('the original is deleted once the photo is ready', async () => {
    const { id } = await uploadPhoto(sharp(pattern));
    await expect.poll(() => listFiles(server.mediaDir, id)).toEqual([`${id}.large.webp`, `${id}.small.webp`]);
  });

  test.each([
    { fileName: 'clip.mp4', contentType: 'video/mp4' },
    { fileName: '../Férias "2024" 🌴.HEIC', contentType: 'application/json' },
  ])('a PNG named $fileName of type $contentType is identified by its content', async (labels) => {
    const member = await addMember(server);
    const pending = await startPartialUpload(
      server,
      member,
      await fileOf(pattern),
      { kind: 'photo' },
      labels,
    );
    expect(await processed(member, (await pending.finish()).id)).toMatchObject({ status: 'ready' });
  });
});

describe('face check', () => {
  test('a photo without a face has its focal point in the centre', async () => {
    expect(await uploadPhoto(sharp(pattern))).toMatchObject({
      faceDetected: false,
      focus: { x: 0.5, y: 0.5 },
    });
  });

  test('the focal point follows the face', async () => {
    const square = await sharp(await facePhotoFile())
      .resize(600, 600)
      .toBuffer();
    const { focus } = await uploadPhoto(sharp(square));
    const wide = await uploadPhoto(sharp(square).extend({ left: 300 }));
    const tall = await uploadPhoto(sharp(square).extend({ top: 300 }));
    expect(wide.focus).toEqual({
      x: expect.closeTo((300 + focus.x * 600) / 900, 1),
      y: expect.closeTo(focus.y, 1),
    });
    expect(tall.focus).toEqual({
      x: expect.closeTo(focus.x, 1),
      y: expect.closeTo((300 + focus.y * 600) / 900, 1),
    });
  });

  test('a face that is stored sideways is detected', async () => {
    const sideways = await sharp(await facePhotoFile())
      .rotate(270)
      .toBuffer();
    expect(await uploadPhoto(sharp(sideways).withMetadata({ orientation: 6 }))).toMatchObject({
      faceDetected: true,
    });
  });

  test('photos that wait together for the model to load each get their own result', async () => {
    const { faceDetector } = mediaAdapters({ MEDIA_DIR: server.mediaDir });
    const [face, faceless] = [await facePhotoFile(), await facelessPhotoFile()];
    const results = await Promise.all(
      [face, faceless, face, faceless].map((path) => faceDetector.findFace(path)),
    );
    expect(results.map((focus) => focus !== null)).toEqual([true, false, true, false]);
  });
});
