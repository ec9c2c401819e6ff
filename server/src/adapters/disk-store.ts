import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../platform/media-ports';

const SHARD_LENGTH = 2;

function nullIfMissing(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
  throw error;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(root: string): MediaStore {
  const pathOf = (key: string) => join(root, key.slice(0, SHARD_LENGTH), key);
  const statOf = (key: string) => stat(pathOf(key)).catch(nullIfMissing);

  return {
    async save(key, file) {
      const path = pathOf(key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await copyFile(file, partial);
        await flush(partial);
        await rename(partial, path);
        await flush(dirname(path));
      } finally {
        await rm(partial, { force: true });
      }
    },

    sizeOf: async (key) => (await statOf(key))?.size ?? null,

    async read(key, range) {
      const handle = await open(pathOf(key)).catch(nullIfMissing);
      return handle?.createReadStream(range) ?? null;
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    async *list() {
      for (const shard of (await readdir(root, { withFileTypes: true }).catch(nullIfMissing)) ?? []) {
        if (!shard.isDirectory() || shard.name.length !== SHARD_LENGTH) continue;
        for (const key of await readdir(join(root, shard.name))) {
          const stats = await statOf(key);
          if (stats?.isFile()) yield { key, savedAt: stats.mtime };
        }
      }
    },
  };
}
