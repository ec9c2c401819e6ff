import { SettingsError } from '../../../server/src/platform/settings';

/** Something for the developer to put right. Its message is all that they are shown. */
export class SetupError extends Error {}

export interface Run {
  /** Clean-ups run in reverse order, however the run ends. */
  onStop: (cleanUp: () => unknown) => void;
  stop: (error?: unknown) => void;
}

/** Starts something that stays up until a signal or a failure, and then leaves nothing behind. */
export function runUntilStopped(start: (run: Run) => Promise<void>): void {
  const cleanUps: (() => unknown)[] = [];
  let stopping: Promise<never> | undefined;

  async function windDown(error: unknown): Promise<never> {
    if (error)
      console.error(error instanceof SetupError || error instanceof SettingsError ? error.message : error);
    while (cleanUps.length > 0) await Promise.resolve().then(cleanUps.pop()).catch(console.error);
    process.exit(error ? 1 : 0);
  }

  // Only the first call counts: npm repeats Ctrl-C, and work in progress fails as its parts stop.
  function stop(error?: unknown) {
    stopping ??= windDown(error);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
  process.on('uncaughtException', stop);
  start({ onStop: (cleanUp) => cleanUps.push(cleanUp), stop }).catch(stop);
}
