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

interface Order {
  id: number;
  name: keyof Tasks;
  args: unknown[];
}

export interface Outcome {
  id: number;
  value?: unknown;
  failure?: MediaFailure;
  fault?: string;
}

async function perform({ id, name, args }: Order): Promise<Outcome> {
  try {
    return { id, value: await (tasks[name] as (...args: unknown[]) => Promise<unknown>)(...args) };
  } catch (error) {
    return error instanceof UnusableMedia ? { id, failure: error.failure } : { id, fault: inspect(error) };
  }
}

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);

process.on('message', (order: Order) => void perform(order).then((outcome) => process.send?.(outcome)));
// The channel closes however the server ends, even by SIGKILL.
process.on('disconnect', () => process.exit());
process.on('exit', killRunningTools);
// A signal to the whole group must not cut short the jobs that the server is draining.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
