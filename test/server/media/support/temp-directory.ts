import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';

/** For the top of a test file: a directory that is removed after the file's last test. */
export async function createTempDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'second-take-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** The scratch directories of the servers whose TMPDIR is `tempDirectory`. */
export async function listScratchDirectories(tempDirectory: string) {
  return (await readdir(tempDirectory)).filter((name) => name.startsWith('second-take-scratch-'));
}

/** Points `os.tmpdir()` at a new directory until the end of the test file. */
export async function stubTempDirectory() {
  const directory = await createTempDirectory();
  vi.stubEnv('TMPDIR', directory);
  afterAll(() => vi.unstubAllEnvs());
  return directory;
}
