import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { type ClientEvent, type Message, type ServerEvent, SOCKET_PATH } from '@second-take/contract';
import { type ClientOptions, WebSocket } from 'ws';

const PATIENCE_MS = 30_000;

type EventOf<Type> = Extract<ServerEvent, { type: Type }>;

export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

export const socketUrl = (serverUrl: string) => serverUrl.replace('http', 'ws') + SOCKET_PATH;

/** A refused handshake rejects with "Unexpected server response: STATUS". */
export async function openSocket(
  server: { url: string },
  who: string | { token: () => Promise<string> },
  options?: ClientOptions,
) {
  const token = typeof who === 'string' ? who : await who.token();
  const wire = new WebSocket(socketUrl(server.url), {
    headers: { authorization: `Bearer ${token}` },
    ...options,
  });
  const events: ServerEvent[] = [];
  const taken = new Set<ServerEvent>();
  const changes = new EventEmitter().setMaxListeners(0);
  wire.on('message', (data: Buffer) => {
    events.push(JSON.parse(data.toString()) as ServerEvent);
    changes.emit('change');
  });
  for (const ending of ['error', 'close']) wire.on(ending, () => changes.emit('change'));
  const closed = new Promise<number>((resolve) => wire.once('close', resolve));
  await once(wire, 'open');

  const send = (event: ClientEvent) => wire.send(JSON.stringify(event));
  const received = <Type extends ServerEvent['type']>(type: Type) =>
    events.filter((event): event is EventOf<Type> => event.type === type);

  /** The first such event that no earlier call returned, whether it has arrived yet or not. */
  async function next<Type extends ServerEvent['type']>(
    type: Type,
    fits: (event: EventOf<Type>) => boolean = () => true,
  ): Promise<EventOf<Type>> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const found = received(type).find((event) => !taken.has(event) && fits(event));
      if (found) {
        taken.add(found);
        return found;
      }
      if (wire.readyState === WebSocket.CLOSED) throw new Error(`The socket closed before ${type}`);
      await once(changes, 'change', { signal }).catch(() => Promise.reject(new Error(`No ${type} arrived`)));
    }
  }

  function trySay(conversationId: string, body: string, tempId: string = randomUUID()) {
    send({ type: 'message.send', tempId, conversationId, body });
    return next('message.ack', (ack) => ack.tempId === tempId);
  }

  return {
    wire,
    /** Everything received, in order. */
    events,
    /** Resolves to the close code. */
    closed,
    send,
    received,
    next,
    /** Resolves to the ack, a refusal included. */
    trySay,
    /** Resolves to the stored message. A refusal rejects with `{code, message}`. */
    async say(conversationId: string, body: string, tempId?: string): Promise<Message> {
      const ack = await trySay(conversationId, body, tempId);
      if (ack.state === 'failed') throw Object.assign(new Error(), ack.error);
      return ack.message;
    },
    /** Once this resolves, earlier frames have been handled, and all that this server process sent before has arrived. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
    async close() {
      wire.close();
      await closed;
    },
  };
}
