import { availableParallelism } from 'node:os';
import type { MediaKind } from '@second-take/contract';
import type { Queue } from '../../platform/jobs';

/** The pauses double from about 3 s, so the tries outlast an outage of half an hour. */
const PATIENT = { expireInSeconds: 45, retryLimit: 10, retryDelay: 2, retryBackoff: true };

const lanes = Math.ceil(availableParallelism() / 2);

/** Photos have a queue of their own, so that none waits behind a video. */
export const PROCESSING: Record<MediaKind, Queue> = {
  photo: { ...PATIENT, name: 'process-photo', concurrency: 2 },
  video: { ...PATIENT, name: 'process-video', concurrency: lanes },
};

export const PURGING: Queue = { ...PATIENT, name: 'purge-media', concurrency: 1 };
