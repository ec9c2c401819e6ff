import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../../dev/server/free-port';

const MAIN = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));
const KEPT_OUTPUT = 100_000;
// Several test files run at once against a PostgreSQL server with max_connections = 100.
const DATABASE_POOL_SIZE = '4';

/** The release entry as a process of its own. Pass a test server's `environment` to share its database. */
export async function spawnServer(
  environment: Record<string, string>,
  port?: number,
  nodeArguments = ['--import', 'tsx', MAIN],
) {
  const PORT = String(port ?? (await findFreePort()));
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, DATABASE_POOL_SIZE, ...environment, PORT, PUBLIC_URL: url },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output = (output + chunk.toString()).slice(-KEPT_OUTPUT)));
  }
  const exited = once(child, 'close') as Promise<[code: number | null]>;

  const healthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await healthy())) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`The server did not start:\n${output}`);
    await sleep(100);
  }

  return {
    url,
    port: Number(PORT),
    child,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
