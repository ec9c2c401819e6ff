import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { LIMITS, type MediaKind } from '@second-take/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { loopClip } from '../../support/real-media';
import { startTestServer, type TestServer } from '../../support/server';
import { uploadAndWait } from '../../support/uploads';
import referenceColours from './support/real-file-colours.json';
import {
  downloadFile,
  extractFrame,
  listImageMetadata,
  listVideoMetadata,
  probeVideo,
} from './support/served-files';
import { createTempDirectory } from './support/temp-directory';

const MAX_COLOUR_ERROR = 4;

const { REAL_MEDIA_DIR } = process.env;
if (!REAL_MEDIA_DIR) process.stderr.write('REAL_MEDIA_DIR is not set: skipping the real media tests.\n');

const tempDirectory = await createTempDirectory();

function listSamples(subdirectory: string) {
  if (!REAL_MEDIA_DIR) return [];
  const directory = resolve(REAL_MEDIA_DIR, subdirectory);
  return readdirSync(directory).map((name) => ({ name, path: join(directory, name) }));
}

/**
 * The reference is a 3 × 3 thumbnail in hexadecimal RGB, recorded from an output that was upright and in
 * true colour. A rotation, a mirroring or a lost colour conversion changes it.
 */
async function expectReferenceColours(name: string, image: Buffer) {
  const actual = await sharp(image).resize(3, 3, { fit: 'fill', fastShrinkOnLoad: false }).raw().toBuffer();
  const message = `Thumbnail of ${name}: ${actual.toString('hex')}`;
  expect(referenceColours, message).toHaveProperty([name]);
  const differences = Buffer.from(referenceColours[name], 'hex').map((value, index) =>
    Math.abs(value - actual[index]),
  );
  expect(Math.max(...differences), message).toBeLessThanOrEqual(MAX_COLOUR_ERROR);
}

describe.skipIf(!REAL_MEDIA_DIR)('real files', { timeout: 600_000 }, () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
    return () => server.stop();
  });

  async function uploadSample(kind: MediaKind, path: string) {
    const media = await uploadAndWait(server, await addMember(server), path, { kind });
    expect(media).toMatchObject({ status: 'ready', failure: null });
    return media;
  }

  async function listNamesByFaceResult(subdirectory: string, faceDetected: boolean) {
    const names: string[] = [];
    for (const { name, path } of listSamples(subdirectory))
      if ((await uploadSample('photo', path)).faceDetected === faceDetected) names.push(name);
    return names;
  }

  describe.each(listSamples('videos'))('$name', ({ name, path }) => {
    let intro: Awaited<ReturnType<typeof uploadSample>>;
    let report: Awaited<ReturnType<typeof probeVideo>>;
    beforeAll(async () => {
      const isShort = Number((await probeVideo(path)).format.duration) < LIMITS.introSeconds.min;
      intro = await uploadSample('video', isShort ? await loopClip(path, 15.3, tempDirectory) : path);
      report = await probeVideo(intro.url);
    }, 600_000);

    test('is upright and in true colour', async () => {
      await expectReferenceColours(name, await extractFrame(intro.url));
    });

    test('is 8-bit H.264', () => {
      expect(report.video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p' });
    });

    test('stays within 1.4 Mbit/s', () => {
      expect(Number(report.format.bit_rate)).toBeLessThanOrEqual(1_400_000);
    });

    test('has no metadata', async () => {
      expect(listVideoMetadata(report)).toEqual([]);
      expect(await listImageMetadata(await downloadFile(intro.posterUrl))).toEqual([]);
    });
  });

  describe.each(listSamples('photos'))('$name', ({ name, path }) => {
    let image: Buffer;
    beforeAll(async () => {
      image = await downloadFile((await uploadSample('photo', path)).url);
    });

    test('is upright and in true colour', () => expectReferenceColours(name, image));

    test('has no metadata', async () => {
      expect(await listImageMetadata(image)).toEqual([]);
    });
  });

  test.each(listSamples('photos'))('the first tenth of $name is reported as damaged', async ({ path }) => {
    const bytes = await readFile(path);
    const truncatedPath = join(tempDirectory, 'truncated');
    await writeFile(truncatedPath, bytes.subarray(0, bytes.length / 10));
    const request = uploadAndWait(server, await addMember(server), truncatedPath, { kind: 'photo' });
    const refusal = await request.then(
      ({ failure }) => failure,
      (error) => error,
    );
    expect(refusal?.message).toContain('damaged or incomplete');
  });

  test('at most one face in faces/ is missed', async () => {
    const missedNames = await listNamesByFaceResult('faces', false);
    expect(missedNames.length, missedNames.join()).toBeLessThanOrEqual(1);
  });

  test('no face is detected in nofaces/', async () => {
    expect(await listNamesByFaceResult('nofaces', true)).toEqual([]);
  });
});
