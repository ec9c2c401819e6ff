import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { copyFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, type MediaKind } from '@second-take/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  clipFile,
  facelessPhotoFile,
  facePhotoFile,
  ffmpegFile,
  fileOf,
  truncatedFile,
} from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { upload, uploadAndWait } from '../../support/uploads';
import { createPatternHeic } from './support/heic-fixture';
import { startPartialUpload } from './support/partial-upload';
import { listFiles } from './support/served-files';
import { stubTempDirectory, listScratchDirectories } from './support/temp-directory';
import { BROWSER_MP4, BROWSER_WEBM, createPatternClip } from './support/video-fixtures';

const server = await serverForFile();
const tempDirectory = await stubTempDirectory();

/** Uploads `path`, checks that it leaves no file and no change to the profile, and returns the HTTP error or the job's failure. */
async function uploadUnusableFile(kind: MediaKind, path: string) {
  const member = await addMember(server);
  const filesBefore = await listFiles(server.mediaDir);
  const refusal = await uploadAndWait(server, member, path, { kind }).then(
    ({ failure }) => failure,
    (error) => error,
  );

  const listNewFiles = async () =>
    (await listFiles(server.mediaDir)).filter((name) => !filesBefore.includes(name));
  await expect.poll(listNewFiles).toEqual([]);
  expect(await listScratchDirectories(tempDirectory)).toEqual([]);
  expect(await member.api.getMe()).toMatchObject({
    isLive: true,
    profile: { video: { id: member.videoId }, photos: [{ id: member.photoId }] },
  });
  return refusal;
}

const createTextFile = (content: string) => fileOf(Buffer.from(content));

/** A copy of `source` that is extended with zeros to `byteCount`. */
async function createPaddedFile(source: string, byteCount: number) {
  const path = join(tempDirectory, randomUUID());
  await copyFile(source, path);
  await truncate(path, byteCount);
  return path;
}

/** A small JPEG whose frame header declares the given size. */
async function createJpegHeader(width: number, height: number) {
  const bytes = await sharp(await facelessPhotoFile()).toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameHeaderOffset + 5);
  bytes.writeUInt16BE(width, frameHeaderOffset + 7);
  return fileOf(bytes);
}

const createSingleFrameClip = (size: string) =>
  ffmpegFile(
    'mp4',
    `-f lavfi -i color=size=${size} -frames:v 1 -c:v libx264 -preset ultrafast -threads 1`.split(' '),
  );

describe('size', () => {
  const SIZE_LIMITS = [
    { kind: 'video', byteLimit: LIMITS.videoBytes, cause: 'over 50 MB', createFile: () => clipFile(15) },
    { kind: 'photo', byteLimit: LIMITS.photoBytes, cause: 'over 25 MB', createFile: facelessPhotoFile },
  ] as const;

  test.each(SIZE_LIMITS)(
    'a $kind of exactly $byteLimit bytes is accepted',
    async ({ kind, byteLimit, createFile }) => {
      const path = await createPaddedFile(await createFile(), byteLimit);
      expect(await uploadAndWait(server, await addMember(server), path, { kind })).toMatchObject({
        status: 'ready',
      });
    },
  );

  test.each(SIZE_LIMITS)(
    'a $kind of one byte more is refused as $cause',
    async ({ kind, byteLimit, cause, createFile }) => {
      const path = await createPaddedFile(await createFile(), byteLimit + 1);
      expect(await uploadUnusableFile(kind, path)).toMatchObject({
        status: 413,
        message: expect.stringContaining(cause),
      });
    },
  );

  test('a 120 MB video gets its 413 response although the client is still sending', async () => {
    const path = await createPaddedFile(await clipFile(15), 120 * 1024 * 1024);
    expect(await uploadUnusableFile('video', path)).toMatchObject({ status: 413 });
  });

  test('an oversized upload without Content-Length is refused before it ends', async () => {
    const path = await createPaddedFile(await facelessPhotoFile(), 2.1 * LIMITS.photoBytes);
    const pending = await startPartialUpload(server, await addMember(server), path, { kind: 'photo' });
    expect(await pending.reply).toMatchObject({ error: { code: 'too_large' } });
    pending.abort();
  });

  test.each(['4112x2160', '7680x4320'])('a video of %s pixels is refused as over 4K', async (size) => {
    expect(await uploadUnusableFile('video', await createSingleFrameClip(size))).toMatchObject({
      status: 422,
      message: expect.stringContaining('over 4K'),
    });
  });

  test('a portrait DCI 4K video passes the resolution check', async () => {
    expect(await uploadUnusableFile('video', await createSingleFrameClip('2160x4096'))).toMatchObject({
      code: 'too_short',
    });
  });

  test('a photo of 111 megapixels is refused from its header', async () => {
    expect(await uploadUnusableFile('photo', await createJpegHeader(11_100, 10_000))).toMatchObject({
      status: 422,
      message: expect.stringContaining('over 110 megapixels'),
    });
  });
});

describe('content', () => {
  test.each<[string, MediaKind, string, () => Promise<string>]>([
    ['an empty file', 'video', 'is empty', () => createTextFile('')],
    ['an empty file', 'photo', 'is empty', () => createTextFile('')],
    ['a PDF', 'video', 'isn’t a video', () => createTextFile('%PDF-1.7\n')],
    ['a PDF', 'photo', 'isn’t a photo', () => createTextFile('%PDF-1.7\n')],
    ['a photo', 'video', 'isn’t a video', facelessPhotoFile],
    ['a video', 'photo', 'isn’t a photo', () => clipFile(15)],
    ['an SVG', 'photo', 'isn’t a photo', () => createTextFile('<svg width="9" height="9"/>')],
    [
      'an audio recording',
      'video',
      'isn’t a video',
      () => ffmpegFile('m4a', ['-f', 'lavfi', '-i', 'sine=d=1']),
    ],
    [
      'a playlist of local files',
      'video',
      'isn’t a video',
      async () => createTextFile(`ffconcat version 1.0\nfile '${await clipFile(15)}'\n`),
    ],
  ])('%s sent as a %s is refused with "%s"', async (_name, kind, cause, createFile) => {
    expect(await uploadUnusableFile(kind, await createFile())).toMatchObject({
      status: 422,
      field: 'file',
      message: expect.stringContaining(cause),
    });
  });

  test.each([
    ['MOV with its index last', () => createPatternClip()],
    ['WebM', () => createPatternClip(BROWSER_WEBM)],
    ['fragmented MP4', () => createPatternClip(BROWSER_MP4)],
  ])('a truncated %s is reported as damaged', async (_name, createFile) => {
    const { message } = await uploadUnusableFile('video', await truncatedFile(await createFile()));
    expect(message).toContain('damaged or incomplete');
  });

  test.each(['jpeg', 'png', 'webp', 'avif', 'gif'] as const)(
    'a truncated %s is reported as damaged',
    async (format) => {
      const complete = await sharp(await facePhotoFile())
        .resize(128)
        .toFormat(format, { effort: 1 })
        .toBuffer();
      const { message } = await uploadUnusableFile('photo', await truncatedFile(await fileOf(complete)));
      expect(message).toContain('damaged or incomplete');
    },
  );

  test.each([
    ['HEIC', createPatternHeic],
    ['MP4 with its index first', () => clipFile(30)],
  ])('a %s without its last bytes is refused during the request', async (name, createFile) => {
    const path = await truncatedFile(await createFile(), 0.999);
    expect(await uploadUnusableFile(name === 'HEIC' ? 'photo' : 'video', path)).toMatchObject({
      status: 422,
      message: expect.stringContaining('damaged or incomplete'),
    });
  });
});

describe('request', () => {
  async function postBody(body: BodyInit) {
    const headers = { authorization: `Bearer ${await (await addMember(server)).token()}` };
    return (await (await fetch(`${server.url}/media`, { method: 'POST', headers, body })).json()).error;
  }

  test('a body that is not multipart is refused', async () => {
    expect(await postBody('text')).toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('multipart'),
    });
  });

  test('a form without a file is refused', async () => {
    const form = new FormData();
    form.append('kind', 'photo');
    expect(await postBody(form)).toMatchObject({ code: 'invalid', message: 'Attach a photo or a video.' });
  });

  test('a field that follows the file is refused instead of ignored', async () => {
    const form = new FormData();
    form.append('kind', 'video');
    form.append('file', await openAsBlob(await createPaddedFile(await clipFile(15), 2_000_000)));
    form.append('draft', 'true');
    expect(await postBody(form)).toMatchObject({ code: 'invalid', field: 'draft' });
  });

  test.each([
    ['kind', 'audio'],
    ['startSec', '-1'],
    ['endSec', '20,5'],
    ['draft', 'maybe'],
  ])('%s=%s is refused, and the field is named', async (field, value) => {
    const request = upload(server, await addMember(server), await clipFile(15), {
      kind: 'video',
      [field]: value,
    });
    await expect(request).rejects.toMatchObject({ status: 422, field });
  });

  test('a member’s 61st upload of a day is refused', async () => {
    const [member, path] = [await addMember(server), await createTextFile('text')];
    const sendUpload = () => upload(server, member, path, { kind: 'photo' }).catch((error) => error);
    for (let count = 0; count < 60; count++) expect(await sendUpload()).toMatchObject({ status: 422 });
    expect(await sendUpload()).toMatchObject({
      status: 429,
      message: expect.stringContaining('60 uploads a day'),
    });
  });
});
