import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { type ClientEvent, ServerEvent, SOCKET_PATH } from '@second-take/contract';
import WebSocket from 'ws';
import type { DemoMember } from './member';

type Caller = Pick<DemoMember, 'serverUrl' | 'token'>;

/** A refused handshake rejects with its HTTP `status`, as a failed API call does. */
const waitForOpen = (socket: WebSocket) =>
  new Promise<void>((resolve, reject) => {
    socket.once('open', resolve);
    socket.once('error', reject);
    socket.once('unexpected-response', (_request, { statusCode: status }) => {
      reject(Object.assign(new Error(`The WebSocket handshake failed with status ${status}.`), { status }));
      socket.terminate();
    });
  });

export async function openSocket({ serverUrl, token }: Caller) {
  const socket = new WebSocket(serverUrl + SOCKET_PATH, {
    headers: { authorization: `Bearer ${await token()}` },
  });
  const frames = on(socket, 'message', { close: ['close'] });
  await waitForOpen(socket);
  return {
    send: (event: ClientEvent) => socket.send(JSON.stringify(event)),
    close: () => socket.close(),
    /** Ends when the socket closes. */
    async *events() {
      for await (const [frame] of frames) yield ServerEvent.parse(JSON.parse(String(frame)));
    },
  };
}

/** Resolves once the server has handled the event, which it does in the order of sending. */
export async function sendOnce(caller: Caller, event: ClientEvent): Promise<void> {
  const socket = await openSocket(caller);
  socket.send(event);
  socket.send({ type: 'ping' });
  try {
    for await (const reply of socket.events()) {
      if ('error' in reply) throw new Error(reply.error.message);
      if (reply.type === 'pong') return;
    }
    throw new Error('The socket closed before the server answered.');
  } finally {
    socket.close();
  }
}

export const say = (caller: Caller, conversationId: string, body: string): Promise<void> =>
  sendOnce(caller, { type: 'message.send', tempId: randomUUID(), conversationId, body });
