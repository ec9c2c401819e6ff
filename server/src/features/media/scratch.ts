import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FOLDER_NAME = /^second-take-scratch-(\d+)-(\w+)-/;
/** In a container, a restarted server gets the process id of the one that died. */
const THIS_RUN = randomBytes(4).toString('hex');

const removeFolder = (path: string) => rm(path, { recursive: true, force: true });

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

function isAbandoned(name: string): boolean {
  const [, pid, run] = FOLDER_NAME.exec(name) ?? [];
  if (!pid) return false;
  return Number(pid) === process.pid ? run !== THIS_RUN : !isRunning(Number(pid));
}

/** Removes what killed server processes left on this machine. Another user's folders are not ours to remove. */
export async function sweepScratchFolders(): Promise<void> {
  const abandoned = (await readdir(tmpdir())).filter(isAbandoned);
  await Promise.allSettled(abandoned.map((name) => removeFolder(join(tmpdir(), name))));
}

export async function withScratchFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  await sweepScratchFolders();
  const folder = await mkdtemp(join(tmpdir(), `second-take-scratch-${process.pid}-${THIS_RUN}-`));
  return work(folder).finally(() => removeFolder(folder));
}
