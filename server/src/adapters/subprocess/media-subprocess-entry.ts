import { constants, getPriority, setPriority } from 'node:os';
import { inspect } from 'node:util';
import type { MediaFailure } from '@second-take/contract';
import sharp from 'sharp';
import { UnusableMedia } from '../../platform/media-ports';
import { renderIntro } from '../ffmpeg/render-intro';
import { killRunningTools } from '../ffmpeg/run';
import { findFace } from '../photos/find-face';
import { renderPhoto } from '../photos/render-photo';

const tasks = { findFace, renderIntro, renderPhoto };
export type Tasks = typeof tasks;

interface TaskRequest {
  id: number;
  name: keyof Tasks;
  args: unknown[];
}

export interface TaskResponse {
  id: number;
  value?: unknown;
  /** The thrown error as text, or its cause when `failure` is set. */
  error?: string;
  /** Set when the error was an `UnusableMedia`. */
  failure?: MediaFailure;
}

async function runTask({ id, name, args }: TaskRequest): Promise<TaskResponse> {
  try {
    return { id, value: await (tasks[name] as (...args: unknown[]) => Promise<unknown>)(...args) };
  } catch (error) {
    if (!(error instanceof UnusableMedia)) return { id, error: inspect(error) };
    return { id, failure: error.failure, error: error.cause ? inspect(error.cause) : undefined };
  }
}

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);

process.on('message', (request: TaskRequest) => {
  void runTask(request).then((response) => process.send?.(response));
});
// The channel closes however the server ends, even by SIGKILL.
process.on('disconnect', () => process.exit());
process.on('exit', killRunningTools);
// A signal to the whole process group must not interrupt the jobs that the server is draining.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
