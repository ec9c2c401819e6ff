import { exclusively } from '../db/locks';
import type { Context } from './context';
import { MINUTE } from './time';

/**
 * Work that falls due with time. A chore finds what is due in the database, by the handed-in clock, so
 * nothing is lost to a restart. Only one process runs chores at a time.
 */
export type Chore = (ctx: Context) => Promise<void>;

export function runChores(ctx: Context, chores: Chore[]): Promise<void> {
  return exclusively(ctx.db, 'chores', async () => {
    for (const chore of chores) {
      await chore(ctx).catch((err: unknown) => ctx.log.error({ err, chore: chore.name }, 'chore failed'));
    }
  });
}

/** Runs `tasks` now and then every minute. The returned function stops that, and waits for a run in progress. */
export function startTaskScheduler(ctx: Context, tasks: Chore[]): () => Promise<void> {
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun ??= runChores(ctx, tasks)
      .catch((err: unknown) => ctx.log.warn({ err }, 'scheduled tasks skipped'))
      .finally(() => (currentRun = undefined));
  }

  startRun();
  const timer = setInterval(startRun, MINUTE);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
