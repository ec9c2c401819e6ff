import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { MediaStore } from '../../server/src/platform/media-ports';

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, { bytes: Buffer; savedAt: Date }>();
  return {
    async save(key, file) {
      files.set(key, { bytes: await readFile(file), savedAt: new Date() });
    },
    sizeOf: (key) => Promise.resolve(files.get(key)?.bytes.length ?? null),
    read(key, range) {
      const bytes = files.get(key)?.bytes.subarray(range?.start, range && range.end + 1);
      return Promise.resolve(bytes ? Readable.from(bytes, { objectMode: false }) : null);
    },
    remove(key) {
      files.delete(key);
      return Promise.resolve();
    },
    list: () => Readable.from([...files].map(([key, { savedAt }]) => ({ key, savedAt }))),
  };
}
