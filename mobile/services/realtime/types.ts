import type { ClientEvent, ServerEvent } from '@second-take/contract';

export type SendMessageEvent = Extract<ClientEvent, { type: 'message.send' }>;

export interface SocketConnection {
  sendEvent: (event: ClientEvent) => void;
  /** No handler is called afterwards. */
  close: () => void;
}

export interface ConnectionOptions {
  apiUrl: string;
  accessToken: string;
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
  /** Also called when the handshake fails. */
  onClose: (closeCode?: number) => void;
}

/** Opens one connection. It neither reconnects nor detects a dead link. */
export type SocketTransport = (options: ConnectionOptions) => SocketConnection;

export interface SocketSession {
  apiUrl: string;
  /** Returns undefined after sign-out, which stops reconnection. */
  getAccessToken: () => string | undefined;
  refreshAccessToken: (rejectedToken: string) => Promise<unknown>;
  /** Makes an authenticated HTTP request, which refreshes an expired token or ends a revoked session. */
  verifyAccess: () => Promise<unknown>;
}

export interface RealtimeListener {
  /** Events from before this call may have been missed. */
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
}

/** The socket to the server. Between `connect` and `disconnect` it reconnects automatically. */
export interface Realtime {
  connect: (session: SocketSession) => void;
  disconnect: () => void;
  /** Pings an open socket, or reconnects a closed one without waiting for the backoff. */
  checkConnection: () => void;
  /** Returns the unsubscribe function. */
  subscribe: (listener: RealtimeListener) => () => void;
  /** Drops `event` if the socket is not open. */
  sendEvent: (event: ClientEvent) => void;
  /** Resolves on the ack. Rejects with an `ApiError` on a `failed` ack or a timeout. */
  sendMessage: (event: SendMessageEvent) => Promise<void>;
}
