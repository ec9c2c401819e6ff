import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { connectionOptions } from '../../server/src/db/connection';
import { createDatabase } from '../support/database';
import { startMailbox } from '../../dev/server/mailbox';
import { spawnServer } from '../support/server-process';

const database = await createDatabase();
const mailbox = await startMailbox();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'second-take-test-'));
const environment = {
  DATABASE_URL: database.url,
  APP_SECRET: randomBytes(24).toString('hex'),
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'hello@example.com',
  SUPPORT_EMAIL: 'support@example.com',
  MEDIA_DIR: mediaDirectory,
};

const startResults = await Promise.allSettled(
  ['api', 'worker', 'all'].map((ROLE) => spawnServer({ ...environment, ROLE })),
);
const processes = startResults.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await Promise.all([database.drop(), mailbox.stop(), rm(mediaDirectory, { recursive: true })]);
});

test('three processes that start together on an empty database all become healthy', () => {
  expect(startResults.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('none of them logs a warning or an error', () => {
  for (const serverProcess of processes) expect(serverProcess.output()).not.toMatch(/"level":[456]0/);
});

test('the cities are loaded once', async () => {
  const client = new pg.Client(connectionOptions(database.url));
  await client.connect();
  const { rowCount } = await client
    .query(`select from cities where name = 'Lisbon' and region_code like 'PT.%'`)
    .finally(() => client.end());
  expect(rowCount).toBe(1);
});
