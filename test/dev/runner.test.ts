import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../dev/server/api-client';
import { findFreePort } from '../../dev/server/free-port';
import { inProject } from '../../dev/server/paths';
import { createDatabaseIfMissing } from '../../dev/server/runner/database';
import { requirePort } from '../../dev/server/runner/requirements';
import { connect } from '../../server/src/db/connection';
import { createDatabase } from '../support/database';

function spawnDevServer(environment) {
  const args = ['--import', 'tsx', inProject('dev/server/alone.ts'), '--throwaway', '--no-demo'];
  const child = spawn(process.execPath, args, { env: { ...process.env, SMTP_URL: '', ...environment } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, exitCode: once(child, 'close').then(([code]) => code), getOutput: () => output };
}

describe('a --throwaway server', () => {
  let database, devServer, port;

  beforeAll(async () => {
    [database, port] = await Promise.all([createDatabase(), findFreePort()]);
    devServer = spawnDevServer({ DATABASE_URL: database.url, PORT: port, PGAPPNAME: database.name });
    await vi.waitUntil(() => devServer.getOutput().includes('is ready'), { timeout: 110_000 });
  });

  afterAll(async () => {
    devServer.child.kill();
    await devServer.exitCode;
    await database.drop();
  });

  test('prints each mailed code', async () => {
    await createApiClient(`http://127.0.0.1:${port}`).requestCode({ body: { email: 'ana@example.com' } });
    await expect.poll(devServer.getOutput).toMatch(/Mail to ana@example.com: \d{6}/);
  });

  test('drops its database on SIGINT', async () => {
    const { pool } = connect(database.url, () => undefined);
    onTestFinished(() => pool.end());
    const selectDatabaseInUse = 'select distinct datname from pg_stat_activity where application_name = $1';
    const [{ datname }] = (await pool.query(selectDatabaseInUse, [database.name])).rows;

    devServer.child.kill('SIGINT');

    expect(await devServer.exitCode).toBe(0);
    expect((await pool.query('select from pg_database where datname = $1', [datname])).rowCount).toBe(0);
  });
});

test('a missing ffmpeg is reported in one line', async () => {
  const devServer = spawnDevServer({ PATH: inProject('docs') });
  expect(await devServer.exitCode).toBe(1);
  expect(devServer.getOutput()).toMatch(/^ffmpeg is not on your PATH\. Install it.*\n$/);
});

test('the error for an unreachable PostgreSQL names its host', async () => {
  const host = `localhost:${await findFreePort()}`;
  await expect(createDatabaseIfMissing(`postgres://${host}/secondtake_dev`)).rejects.toThrow(
    `PostgreSQL is not answering at ${host}. Start it`,
  );
});

test('the error for a port in use names the setting to change', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  await expect(requirePort(listener.address().port, '127.0.0.1', 'APP_PORT')).rejects.toThrow(
    /is taken.* set APP_PORT/,
  );
});
