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
const HEARTBEAT_MS = 10_000;

export function createJobs(pool: Pool, bus: Bus, log: Logger) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 15,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue fault'));

  const wakeUps = new EventEmitter().setMaxListeners(0);
  const worked = new Set<string>();
  const wakeAll = () => worked.forEach((queue) => wakeUps.emit(queue));
  const poll = setInterval(wakeAll, POLL_MS).unref();
  bus.subscribe((signal) => signal.type === 'job' && wakeUps.emit(signal.queue));
  const loops: Promise<void>[] = [];
  let stopping = false;

  // pg-boss 10 expires a job by when it started. Moving that forward makes a queue's expiry mean "its worker
  // has been silent this long", so a dead worker's job comes back soon and a slow one's is not run twice.
  function beatFor({ name, id }: PgBoss.Job): void {
    pool
      .query(`update pgboss.job set started_on = now() where name = $1 and id = $2 and state = 'active'`, [
        name,
        id,
      ])
      .catch((err: unknown) => log.warn({ err, queue: name, jobId: id }, 'job heartbeat missed'));
  }

  async function workOne({ name }: Queue, handle: JobHandler): Promise<boolean> {
    const [job] = await boss.fetch<object>(name, { includeMetadata: true });
    if (!job) return false;
    const heartbeat = setInterval(beatFor, HEARTBEAT_MS, job);
    await handle(job)
      .finally(() => clearInterval(heartbeat))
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
      const woken = once(wakeUps, queue.name);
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
      worked.add(queue.name);
      for (let lane = 0; lane < queue.concurrency; lane++) loops.push(loop(queue, handle));
    },
    /** Lets running jobs finish. */
    async stop() {
      stopping = true;
      clearInterval(poll);
      wakeAll();
      await Promise.all(loops);
      await boss.stop({ graceful: false });
    },
  };
}
