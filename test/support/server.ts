import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { realAdapters } from '../../server/src/adapters/real-adapters';
import { createLog } from '../../server/src/platform/log';
import type { Adapters } from '../../server/src/platform/ports';
import { readSettings } from '../../server/src/platform/settings';
import { startServer } from '../../server/src/server';
import { createApiClient } from '../../dev/server/api-client';
import { createAdjustableClock } from '../../dev/server/adjustable-clock';
import { createDatabase } from './database';
import { findFreePort } from '../../dev/server/free-port';
import { startMailbox } from '../../dev/server/mailbox';
import { fewPlaces } from './places';

export interface TestServerOptions {
  adapters?: Partial<Adapters>;
  environment?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A label for the forwarded-for header, from the range that is set aside for documentation. */
export const someIp = () => `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;

/** The real server in this process, with a database, a media folder and an SMTP server of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const [database, mailbox, mediaDir, port] = await Promise.all([
    createDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'second-take-test-')),
    findFreePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: url,
    APP_SECRET: randomBytes(24).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Second Take <hello@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    MEDIA_DIR: mediaDir,
    TRUST_PROXY: '1',
    ...options.environment,
  };
  const settings = readSettings(environment);
  const clock = createAdjustableClock();
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (process.env.SHOW_SERVER_ERRORS && line.startsWith('{"level":50')) process.stderr.write(line);
    },
  });
  const running = await startServer(settings, {
    ...realAdapters(settings),
    clock,
    log,
    gazetteer: fewPlaces,
    ...options.adapters,
  });

  return {
    url,
    environment,
    database,
    mailbox,
    mediaDir,
    clock,
    logLines,
    ctx: running.ctx,
    db: running.ctx.db,
    runChores: () => running.runChores(),
    /** A client with an IP address of its own, signed out unless given a token. */
    client: (token?: string, ip = someIp()) => createApiClient(url, { token, ip }),
    async stop() {
      await running.stop();
      await Promise.all([mailbox.stop(), database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
