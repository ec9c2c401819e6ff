import { createSocketClient } from '@/services/realtime/socketClient';
import { createWebSocketTransport } from '@/services/realtime/webSocketTransport';

// A browser cannot set handshake headers, so the token is sent as a subprotocol.
const openWebSocket = (url: string, accessToken: string) => new WebSocket(url, ['bearer', accessToken]);

export const browserRealtime = createSocketClient(createWebSocketTransport(openWebSocket));
