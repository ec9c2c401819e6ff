import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Resolves to `requestedPort`, or to any free port for 0. Rejects if `requestedPort` is in use. */
export async function findFreePort(requestedPort = 0, host = '127.0.0.1'): Promise<number> {
  const probe = createServer().listen(requestedPort, host);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
