import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './server';

/** For the top of a test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
