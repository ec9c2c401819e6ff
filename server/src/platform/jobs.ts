import { EventEmitter, once } from 'node:events';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Db } from '../db/connection';
import type { Bus, Signal } from './bus';

export interface Queue extends PgBoss.Queue {
  /** How many of its jobs one process works at a time. */
  concurrency: number;
}

export interface Jobs {
  /** Inside a transaction, the job exists only if that commits. */
  enqueue(from: { db: Db; signal: (signal: Signal) => void }, queue: Queue, payload: object): Promise<void>;
}

export type JobHandler = (job: PgBoss.JobWithMetadata) => Promise<void>;

const POLL_MS = 2000;

export function createJobs(pool: Pool, bus: Bus, log: Logger) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 15,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue fault'));

  const wakeUps = new EventEmitter().setMaxListeners(0);
  const wake = () => wakeUps.emit('wake');
  const poll = setInterval(wake, POLL_MS).unref();
  bus.subscribe((signal) => signal.type === 'job' && wake());
  const loops: Promise<void>[] = [];
  let stopping = false;

  async function workOne({ name }: Queue, handle: JobHandler): Promise<boolean> {
    const [job] = await boss.fetch<object>(name, { includeMetadata: true });
    if (!job) return false;
    await handle(job)
      .then(
        () => boss.complete(name, job.id),
        (err: unknown) => {
          log.error({ err, queue: name, jobId: job.id }, 'job failed');
          return boss.fail(name, job.id);
        },
      )
      .catch((err: unknown) =>
        log.warn({ err, queue: name, jobId: job.id }, 'job outcome not saved; it will run again'),
      );
    return true;
  }

  // pg-boss's own workers rest between jobs even when more are waiting, and cannot be woken by another process.
  async function loop(queue: Queue, handle: JobHandler): Promise<void> {
    while (!stopping) {
      const woken = once(wakeUps, 'wake');
      if (!(await workOne(queue, handle))) await woken;
    }
  }

  const jobs: Jobs = {
    async enqueue({ db, signal }, { name }, payload) {
      const executeSql = (text: string, values: unknown[]) =>
        db.executeQuery(CompiledQuery.raw(text, values));
      await boss.send(name, payload, { db: { executeSql } });
      signal({ type: 'job', queue: name });
    },
  };

  return {
    ...jobs,
    async install(queues: Queue[]) {
      await boss.start();
      for (const queue of queues) {
        await boss.createQueue(queue.name, queue);
        await boss.updateQueue(queue.name, queue);
      }
    },
    work(queue: Queue, handle: JobHandler) {
      for (let lane = 0; lane < queue.concurrency; lane++) loops.push(loop(queue, handle));
    },
    /** Lets running jobs finish. */
    async stop() {
      stopping = true;
      clearInterval(poll);
      wake();
      await Promise.all(loops);
      await boss.stop({ graceful: false });
    },
  };
}
