import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { memoryMediaStore } from '../../../dev/server/memory-media-store';
import { diskStore } from '../../../server/src/adapters/disk-store';
import { s3Store } from '../../../server/src/adapters/s3-store';
import type { ByteRange, MediaStore } from '../../../server/src/platform/media-ports';
import { clipFile } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { startTestServer } from '../../support/server';
import { uploadAndWait } from '../../support/uploads';
import { listFiles } from './support/served-files';
import { createTempDirectory } from './support/temp-directory';

const { TEST_S3_URL } = process.env;
if (!TEST_S3_URL) process.stderr.write('TEST_S3_URL is not set: skipping the S3 media store tests.\n');

const tempDirectory = await createTempDirectory();

async function writeTempFile(content: string | Buffer) {
  const path = join(tempDirectory, randomUUID());
  await writeFile(path, content);
  return path;
}

function defineStoreTests(createStore: () => MediaStore) {
  let store: MediaStore;
  const savedKeys: string[] = [];
  beforeAll(() => void (store = createStore()));
  afterAll(() => Promise.all(savedKeys.map((key) => store.remove(key))));

  async function saveContent(content: string | Buffer, key = `${randomUUID()}.original`) {
    savedKeys.push(key);
    await store.save(key, await writeTempFile(content));
    return key;
  }
  const readText = async (key: string, range?: ByteRange) =>
    (await buffer(await store.read(key, range))).toString();

  test('a 9 MB file is read back unchanged', async () => {
    const content = randomBytes(9 * 1024 * 1024);
    const stored = await buffer(await store.read(await saveContent(content)));
    expect(stored.equals(content)).toBe(true);
  });

  test('sizeOf returns the byte count', async () => {
    expect(await store.sizeOf(await saveContent('0123456789'))).toBe(10);
  });

  test.each([
    [0, 0, '0'],
    [3, 6, '3456'],
    [9, 9, '9'],
  ])('the range %i-%i includes both ends', async (start, end, expected) => {
    expect(await readText(await saveContent('0123456789'), { start, end })).toBe(expected);
  });

  test('saving to an existing key replaces its content', async () => {
    const key = await saveContent('first version');
    await saveContent('second', key);
    expect(await readText(key)).toBe('second');
  });

  test('a removed key has no size and no content', async () => {
    const key = await saveContent('content');
    await store.remove(key);
    expect([await store.sizeOf(key), await store.read(key)]).toEqual([null, null]);
  });

  test('removing an unknown key succeeds', async () => {
    await expect(store.remove(randomUUID())).resolves.toBeUndefined();
  });

  test('a failed save keeps the previous content', async () => {
    const key = await saveContent('content');
    await expect(store.save(key, join(tempDirectory, 'missing'))).rejects.toThrow('ENOENT');
    expect(await readText(key)).toBe('content');
  });

  test('a server answers "Range: bytes=0-1" on an uploaded intro with 206 and two bytes', async () => {
    const server = await startTestServer({ adapters: { mediaStore: store } });
    onTestFinished(() => server.stop());
    const { id, url } = await uploadAndWait(server, await addMember(server), await clipFile(15), {
      kind: 'video',
    });
    savedKeys.push(`${id}.intro.mp4`, `${id}.poster.webp`);

    const response = await fetch(url, { headers: { range: 'bytes=0-1' } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 0-1/${await store.sizeOf(`${id}.intro.mp4`)}`);
    expect((await response.arrayBuffer()).byteLength).toBe(2);
  });
}

describe('memory store', () => defineStoreTests(memoryMediaStore));

describe('disk store', () => {
  defineStoreTests(() => diskStore(join(tempDirectory, 'store')));

  test('saving a key removes the partial file that a killed process left for it', async () => {
    const root = join(tempDirectory, 'interrupted-store');
    await mkdir(join(root, 'incoming'), { recursive: true });
    await writeFile(join(root, 'incoming', `key~${randomUUID()}`), 'cont');
    await diskStore(root).save('key', await writeTempFile('content'));
    expect(await listFiles(root)).toEqual(['key']);
  });
});

describe.skipIf(!TEST_S3_URL)('S3 store', () => {
  defineStoreTests(() => s3Store(TEST_S3_URL));

  test('a wrong secret is an error, not a missing file', async () => {
    const url = new URL(TEST_S3_URL);
    url.password = 'wrong-secret';
    await expect(s3Store(url.href).sizeOf('key')).rejects.toMatchObject({
      $metadata: { httpStatusCode: 403 },
    });
  });
});

test('an S3 URL without a bucket is rejected', () => {
  expect(() => s3Store('https://key:secret@s3.example.com')).toThrow('names no bucket');
});
