import websocket from '@fastify/websocket';
import { SOCKET_CLOSE, SOCKET_PATH } from '@second-take/contract';
import type { FastifyRequest } from 'fastify';
import { bearerToken, type Caller, requireAccess } from '../access';
import { Refusal } from '../errors';
import type { Api } from '../feature';
import { createHub } from './hub';
import { type FrameHandler, MemberSocket } from './member-socket';

const MAX_FRAME_BYTES = 64 * 1024;

/** A browser cannot set the header, so it offers the subprotocols `bearer, TOKEN`. */
const tokenOf = ({ headers }: FastifyRequest) =>
  bearerToken(headers.authorization ?? headers['sec-websocket-protocol']?.replace(',', ' '));

export async function serveSockets(
  { ctx, http, bus, authenticate }: Api,
  handle: FrameHandler,
): Promise<void> {
  const hub = createHub(ctx.clock);
  const admitted = new WeakMap<FastifyRequest, { caller: Caller; revocationsBefore: number }>();
  let revocations = 0;

  bus.subscribe((signal) => {
    if (signal.type === 'disconnect' || signal.type === 'gap') revocations++;
    hub.obey(signal);
  });

  async function requireMember(request: FastifyRequest): Promise<Caller> {
    const token = tokenOf(request);
    const caller = token ? await authenticate(token) : undefined;
    requireAccess('member', caller);
    return caller;
  }

  await http.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      clientTracking: false,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    // These are a client's breaches of the protocol, which `ws` has already answered with a close code.
    errorHandler: (err, _webSocket, request) => request.log.info({ err }, 'socket closed for a bad frame'),
    async preClose() {
      http.websocketServer.close();
      await hub.drain();
    },
  });

  // Left to the plugin, an upgrade at any other address is logged with its URL, a link's signature included.
  http.addHook('onRequest', (request, _reply, done) => {
    const misplaced = request.ws && request.routeOptions.url !== SOCKET_PATH;
    done(misplaced ? new Refusal('not_found', `The socket is at ${SOCKET_PATH}.`) : undefined);
  });

  http.route({
    method: 'GET',
    url: SOCKET_PATH,
    async onRequest(request) {
      const revocationsBefore = revocations;
      admitted.set(request, { caller: await requireMember(request), revocationsBefore });
    },
    handler() {
      throw new Refusal('invalid', 'This address takes WebSocket connections only.');
    },
    async wsHandler(webSocket, request) {
      const admission = admitted.get(request);
      if (!admission) {
        webSocket.terminate();
        return;
      }
      admitted.delete(request);
      const socket = new MemberSocket(webSocket, admission.caller, ctx.clock, handle);
      hub.add(socket);
      webSocket.once('close', () => hub.remove(socket));
      // A sign-out during the handshake found no socket to close.
      if (revocations !== admission.revocationsBefore) {
        await requireMember(request).catch((error: unknown) =>
          socket.close(error instanceof Refusal ? SOCKET_CLOSE.accessEnded : SOCKET_CLOSE.catchUp),
        );
      }
    },
  });
}
