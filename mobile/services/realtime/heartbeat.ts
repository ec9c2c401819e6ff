import type { ClientEvent } from '@second-take/contract';
import type { ConnectionOptions, SocketTransport } from './types';

const HANDSHAKE_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 20_000;
const PONG_TIMEOUT_MS = 5000;

export type MonitoredConnection = ReturnType<typeof openMonitoredConnection>;

/** A connection that calls `onClose` when the handshake or a ping times out. */
export function openMonitoredConnection(openConnection: SocketTransport, options: ConnectionOptions) {
  let status: 'connecting' | 'open' | 'awaitingPong' = 'connecting';
  let timer = setTimeout(handleClose, HANDSHAKE_TIMEOUT_MS);

  const connection = openConnection({
    ...options,
    onOpen() {
      schedulePing();
      options.onOpen();
    },
    onEvent(event) {
      schedulePing();
      options.onEvent(event);
    },
    onClose: handleClose,
  });

  function schedulePing() {
    status = 'open';
    clearTimeout(timer);
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
  }

  function sendPing() {
    if (status !== 'open') return;
    status = 'awaitingPong';
    clearTimeout(timer);
    timer = setTimeout(handleClose, PONG_TIMEOUT_MS);
    connection.sendEvent({ type: 'ping' });
  }

  function sendEvent(event: ClientEvent) {
    if (status !== 'connecting') connection.sendEvent(event);
  }

  function close() {
    clearTimeout(timer);
    connection.close();
  }

  function handleClose(closeCode?: number) {
    close();
    options.onClose(closeCode);
  }

  return { sendEvent, sendPing, close };
}
