import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { spawnExpo } from '../../../dev/server/expo';
import { inProject } from '../../../dev/server/paths';

const CONTENT_TYPES: Partial<Record<string, string>> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

// The harness overrides the API URL on each page.
const UNUSED_API_URL = 'http://api.invalid';

async function exportWebApp(): Promise<string> {
  await mkdir(inProject('dev/.cache'), { recursive: true });
  const outputDirectory = await mkdtemp(inProject('dev/.cache/web-'));
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  const expo = spawnExpo(args, UNUSED_API_URL, ['ignore', 'ignore', 'inherit']);
  const [exitCode] = (await once(expo, 'exit')) as [number];
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  return outputDirectory;
}

/** Exports the dev app for the browser, and serves it on loopback. */
export async function serveWebApp(): Promise<{ url: string; stop: () => Promise<void> }> {
  const outputDirectory = await exportWebApp();
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const file = path.join(outputDirectory, path.extname(pathname) ? pathname : 'index.html');
    const headers = {
      'content-type': CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
      'cache-control': 'max-age=3600',
    };
    readFile(file).then(
      (bytes) => response.writeHead(200, headers).end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
