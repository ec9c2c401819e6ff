import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';

const FOLDER = fileURLToPath(new URL('../../.cache/media-fixtures', import.meta.url));

/** Named after its recipe, so that it is made once for all test files. */
async function fixture(
  recipe: string | Buffer,
  extension: string,
  write: (path: string) => Promise<unknown>,
) {
  const path = join(FOLDER, `${createHash('sha256').update(recipe).digest('hex').slice(0, 16)}.${extension}`);
  if (existsSync(path)) return path;
  await mkdir(FOLDER, { recursive: true });
  const partial = join(FOLDER, `${randomUUID()}.${extension}`);
  await write(partial);
  await rename(partial, path);
  return path;
}

export const fileOf = (bytes: Buffer, extension = 'bin') =>
  fixture(bytes, extension, (path) => writeFile(path, bytes));

export const ffmpegFile = (extension: string, args: string[]) =>
  fixture(args.join(' '), extension, (path) => promisify(execFile)('ffmpeg', ['-v', 'error', ...args, path]));

/** The path of a small, moving portrait clip with a tone, in H.264 so that a browser plays it too. */
export const clipFile = (seconds = 20, size = '90x160') =>
  ffmpegFile('mp4', [
    ...['-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=10`, '-f', 'lavfi', '-i', 'sine=440'],
    ...`-t ${seconds} -c:v libx264 -preset ultrafast -c:a aac -aac_coder fast -movflags +faststart`.split(
      ' ',
    ),
  ]);

/** The path of a JPEG that passes the real face check: a sample that ships with the detector's package. */
export async function facePhotoFile() {
  const builds = dirname(createRequire(import.meta.url).resolve('@vladmandic/human'));
  const samples = await readFile(join(builds, '../src/sample.ts'), 'utf8');
  return fileOf(Buffer.from(/const body = `([^`]+)`/.exec(samples)?.[1] ?? '', 'base64'), 'jpg');
}

/** The path of a JPEG of one colour. */
export async function facelessPhotoFile(background = 'teal') {
  return fileOf(
    await sharp({ create: { width: 300, height: 400, channels: 3, background } })
      .jpeg()
      .toBuffer(),
    'jpg',
  );
}

export async function truncatedFile(path: string, keptShare = 0.8) {
  const bytes = await readFile(path);
  return fileOf(bytes.subarray(0, bytes.length * keptShare), path.split('.').at(-1));
}
