import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../../server/src/platform/context';
import { MINUTE } from '../../../server/src/platform/time';
import type { Run } from '../runner/run';
import { CAST } from './cast';
import { chatAs, rateDatesYes } from './chatter';
import { isLogin } from './logins';
import { actAs, type DemoMember, emailOf, logUnexpectedError } from './member';
import { hostNewcomers } from './newcomers';

const REST_AFTER_FAILURE_MS = 5000;

function keepDoing(run: Run, restMs: number, task: () => Promise<void>): void {
  const stop = new AbortController();
  async function repeat() {
    while (!stop.signal.aborted) {
      await task().then(
        () => sleep(restMs),
        (error: unknown) => {
          if (!stop.signal.aborted) logUnexpectedError(error);
          return sleep(REST_AFTER_FAILURE_MS);
        },
      );
    }
  }
  void repeat();
  run.onStop(() => stop.abort());
}

/** Resolves to the demo members that this database holds. */
export async function bringDemoToLife(run: Run, ctx: Context): Promise<DemoMember[]> {
  const accounts = await ctx.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'in', CAST.map(emailOf))
    .where('confirmedAt', 'is not', null)
    .execute();
  const members = CAST.flatMap((person) =>
    accounts.filter(({ email }) => email === emailOf(person)).map(({ id }) => actAs(ctx, id, person)),
  );
  if (members.length > 0) keepDoing(run, 100, hostNewcomers(ctx.db, members));

  const extras = members.filter(({ person }) => !isLogin(person));
  const isPlayer = (userId: string) => extras.every(({ id }) => id !== userId);
  for (const member of extras) {
    keepDoing(run, 100, () => chatAs(member, isPlayer));
    keepDoing(run, MINUTE, () => rateDatesYes(member));
  }
  return members;
}
