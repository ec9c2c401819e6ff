import { ServerEvent, SOCKET_PATH } from '@second-take/contract';
import type { SocketTransport } from './types';

/** Returns undefined for a malformed frame, or for an event type that a newer server added. */
function parseFrame(frame: unknown): ServerEvent | undefined {
  try {
    return ServerEvent.parse(JSON.parse(String(frame)));
  } catch {
    return undefined;
  }
}

/** `openWebSocket` determines how the handshake carries `accessToken`. */
export const createWebSocketTransport =
  (openWebSocket: (url: string, accessToken: string) => WebSocket): SocketTransport =>
  ({ apiUrl, accessToken, onOpen, onEvent, onClose }) => {
    const url = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH;
    const socket = openWebSocket(url, accessToken);
    socket.onopen = onOpen;
    socket.onclose = ({ code }) => onClose(code);
    socket.onmessage = ({ data }) => {
      const event = parseFrame(data);
      if (event) onEvent(event);
    };

    return {
      sendEvent: (event) => socket.send(JSON.stringify(event)),
      close() {
        socket.onclose = null;
        socket.onmessage = null;
        // Android ignores `close` during the handshake, so the socket can still open.
        socket.onopen = () => socket.close();
        socket.close();
      },
    };
  };
