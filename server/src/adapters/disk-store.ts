import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../platform/media-ports';

function nullIfMissing(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
  throw error;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(root: string): MediaStore {
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);
  const incoming = join(root, 'incoming');

  /** Also clears what a process that died while saving this key left behind. */
  async function removePartials(key: string): Promise<void> {
    const names = (await readdir(incoming).catch(nullIfMissing)) ?? [];
    for (const name of names) if (name.startsWith(`${key}~`)) await rm(join(incoming, name), { force: true });
  }

  return {
    async save(key, file) {
      const path = pathOf(key);
      const partial = join(incoming, `${key}~${randomUUID()}`);
      for (const folder of [incoming, dirname(path)]) await mkdir(folder, { recursive: true });
      try {
        await copyFile(file, partial);
        await flush(partial);
        await rename(partial, path);
        await flush(dirname(path));
      } finally {
        await removePartials(key);
      }
    },

    sizeOf: (key) => stat(pathOf(key)).then(({ size }) => size, nullIfMissing),

    read: (key, range) => open(pathOf(key)).then((handle) => handle.createReadStream(range), nullIfMissing),

    async remove(key) {
      await rm(pathOf(key), { force: true });
      await removePartials(key);
    },
  };
}
