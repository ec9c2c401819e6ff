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

/** Returns a function that stops the rounds, waiting for one under way. */
export function scheduleChores(ctx: Context, chores: Chore[]): () => Promise<void> {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= runChores(ctx, chores)
      .catch((err: unknown) => ctx.log.warn({ err }, 'chores skipped'))
      .finally(() => (round = undefined));
  }, MINUTE);
  return async () => {
    clearInterval(timer);
    await round;
  };
}
