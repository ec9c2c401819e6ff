import { SOCKET_CLOSE, type ServerEvent } from '@second-take/contract';
import { getBackoffMs } from '@/utils/backoff';
import { openMonitoredConnection, type MonitoredConnection } from './heartbeat';
import { createPendingAcks } from './pendingAcks';
import type { Realtime, RealtimeListener, SocketSession, SocketTransport } from './types';

/** A shorter connection does not reset the backoff, which prevents a tight open-close loop. */
const STABLE_CONNECTION_MS = 20_000;

export function createSocketClient(transport: SocketTransport): Realtime {
  const listeners = new Set<RealtimeListener>();
  const pendingAcks = createPendingAcks();
  let currentSession: SocketSession | undefined;
  let connection: MonitoredConnection | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openConnection() {
    const session = currentSession;
    const accessToken = session?.getAccessToken();
    if (!session || !accessToken || connection) return;
    clearTimeout(reconnectTimer);
    const startedAt = Date.now();
    connection = openMonitoredConnection(transport, {
      apiUrl: session.apiUrl,
      accessToken,
      onOpen: handleOpen,
      onEvent: handleEvent,
      onClose(closeCode) {
        connection = undefined;
        if (Date.now() - startedAt >= STABLE_CONNECTION_MS) failureCount = 0;
        // WebSocket hides the status of a failed handshake, so only HTTP can tell a 401 from an outage.
        const accessCheck =
          closeCode === SOCKET_CLOSE.tokenExpired
            ? session.refreshAccessToken(accessToken)
            : session.verifyAccess();
        accessCheck.then(scheduleReconnect, scheduleReconnect);
      },
    });
  }

  function scheduleReconnect() {
    if (!currentSession || connection) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(openConnection, failureCount === 0 ? 0 : getBackoffMs(failureCount));
    failureCount++;
  }

  function handleOpen() {
    for (const event of pendingAcks.getEvents()) connection?.sendEvent(event);
    for (const listener of listeners) listener.onOpen();
  }

  function handleEvent(event: ServerEvent) {
    for (const listener of listeners) listener.onEvent(event);
    if (event.type === 'message.ack') {
      pendingAcks.completeAck(event.tempId, event.state === 'failed' ? event.error : undefined);
    }
  }

  return {
    connect(session) {
      currentSession = session;
      failureCount = 0;
      openConnection();
    },
    disconnect() {
      currentSession = undefined;
      clearTimeout(reconnectTimer);
      connection?.close();
      connection = undefined;
      pendingAcks.rejectAll();
    },
    checkConnection() {
      failureCount = 0;
      if (connection) connection.sendPing();
      else openConnection();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sendEvent: (event) => connection?.sendEvent(event),
    sendMessage(event) {
      const ack = pendingAcks.waitForAck(event);
      connection?.sendEvent(event);
      return ack;
    },
  };
}
