import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { MediaStore } from '../../server/src/platform/media-ports';

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    async save(key, file) {
      files.set(key, await readFile(file));
    },
    sizeOf: (key) => Promise.resolve(files.get(key)?.length ?? null),
    read(key, range) {
      const bytes = files.get(key)?.subarray(range?.start, range && range.end + 1);
      return Promise.resolve(bytes ? Readable.from(bytes, { objectMode: false }) : null);
    },
    remove(key) {
      files.delete(key);
      return Promise.resolve();
    },
  };
}
