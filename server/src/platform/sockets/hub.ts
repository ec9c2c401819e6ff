import { SOCKET_CLOSE } from '@second-take/contract';
import type { Signal } from '../bus';
import type { Clock } from '../ports';
import type { MemberSocket } from './member-socket';

const SOCKETS_PER_MEMBER = 10;
const CHECK_EVERY_MS = 1000;
// Everyone told to catch up reconnects and refetches, so they are told at a pace that the server can serve.
const CATCH_UP_SPACING_MS = 2;

/** The sockets that this process holds. */
export function createHub(clock: Clock) {
  const byMember = new Map<string, MemberSocket[]>();
  const socketsOf = (userId: string) => byMember.get(userId) ?? [];
  const all = () => [...byMember.values()].flat();

  const checks = setInterval(() => {
    const now = clock.now();
    for (const sockets of byMember.values()) for (const socket of sockets) socket.checkHealth(now);
  }, CHECK_EVERY_MS).unref();

  function forward({ to, event, exceptSocket }: Extract<Signal, { type: 'event' }>): void {
    let frame: string | undefined;
    for (const socket of to.flatMap(socketsOf)) {
      if (socket.id !== exceptSocket) socket.sendText((frame ??= JSON.stringify(event)));
    }
  }

  function disconnect({ userId, signInId }: Extract<Signal, { type: 'disconnect' }>): void {
    for (const socket of socketsOf(userId)) {
      if (!signInId || socket.signInId === signInId) socket.close(SOCKET_CLOSE.accessEnded);
    }
  }

  function requestCatchUp({ to }: Extract<Signal, { type: 'gap' }>): void {
    const sockets = to ? to.flatMap(socketsOf) : all();
    for (const [index, socket] of sockets.entries()) {
      setTimeout(() => socket.close(SOCKET_CLOSE.catchUp), index * CATCH_UP_SPACING_MS).unref();
    }
  }

  return {
    add(socket: MemberSocket) {
      const sockets = [...socketsOf(socket.userId), socket];
      if (sockets.length > SOCKETS_PER_MEMBER) sockets.shift()?.close(SOCKET_CLOSE.replaced);
      byMember.set(socket.userId, sockets);
    },
    remove(socket: MemberSocket) {
      const others = socketsOf(socket.userId).filter((other) => other !== socket);
      if (others.length > 0) byMember.set(socket.userId, others);
      else byMember.delete(socket.userId);
    },
    obey(signal: Signal) {
      if (signal.type === 'event') forward(signal);
      else if (signal.type === 'disconnect') disconnect(signal);
      else if (signal.type === 'gap') requestCatchUp(signal);
    },
    async drain() {
      clearInterval(checks);
      await Promise.all(all().map((socket) => socket.drain()));
    },
  };
}
