import { createSocketClient } from './socketClient';
import { createWebSocketTransport } from './webSocketTransport';

/** React Native's constructor has an `options` parameter that the DOM type lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

const openWebSocket = (url: string, accessToken: string) =>
  new (WebSocket as NativeWebSocket)(url, undefined, { headers: { Authorization: `Bearer ${accessToken}` } });

export const deviceRealtime = createSocketClient(createWebSocketTransport(openWebSocket));
