import { realAdapters } from '../../../server/src/adapters/real-adapters';
import { createLog } from '../../../server/src/platform/log';
import type { Adapters } from '../../../server/src/platform/ports';
import type { Settings } from '../../../server/src/platform/settings';
import { startServer } from '../../../server/src/server';
import { bringDemoToLife } from '../demo/life';
import { describeLogins } from '../demo/logins';
import { seedIfEmpty } from '../demo/seed';
import { startMailbox } from '../mailbox';
import { memoryMediaStore } from '../memory-media-store';
import { sampleReceiptVerifier } from '../sample-receipts';
import { createDatabaseIfMissing, dropDatabase } from './database';
import type { Options } from './options';
import { requireFfmpeg, requirePort } from './requirements';
import type { Run } from './run';
import { devSettings, given } from './settings';

async function catchMail(run: Run): Promise<string> {
  const mailbox = await startMailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  run.onStop(mailbox.stop);
  return mailbox.url;
}

/** Finds everything that the developer must put right, before anything slow begins. */
export async function prepareDevServer(run: Run, options: Options): Promise<Settings> {
  requireFfmpeg();
  const settings = devSettings(options, given.SMTP_URL ?? (await catchMail(run)));
  await requirePort(settings.PORT, settings.HOST, 'PORT');
  const created = createDatabaseIfMissing(settings.DATABASE_URL);
  if (options.throwaway) {
    run.onStop(() =>
      created.then(
        () => dropDatabase(settings.DATABASE_URL),
        () => undefined,
      ),
    );
  }
  await created;
  return settings;
}

/** Resolves to the lines that tell the developer how to use it. */
export async function startDevServer(run: Run, options: Options, settings: Settings): Promise<string[]> {
  const real = realAdapters(settings);
  const adapters: Adapters = {
    ...real,
    log: createLog('warn'),
    receiptVerifier: sampleReceiptVerifier(real.clock),
    mediaStore: options.throwaway ? memoryMediaStore() : real.mediaStore,
  };
  if (options.demo) await seedIfEmpty(run, settings, adapters);

  const server = await startServer(settings, adapters);
  run.onStop(() => server.stop());
  const demoMembers = options.demo ? await bringDemoToLife(run, server.ctx) : [];

  return [
    `API   ${settings.PUBLIC_URL}`,
    `Mail  ${given.SMTP_URL ? 'goes to SMTP_URL' : 'is printed here, with each code'}`,
    ...describeLogins(demoMembers),
  ];
}

export function announce(lines: string[]): void {
  const body = lines.map((line) => `  ${line}`.trimEnd()).join('\n');
  console.log(`\nSecond Take is ready. Ctrl-C stops it.\n\n${body}\n`);
}
