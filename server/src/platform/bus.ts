import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerEvent } from '@second-take/contract';
import type { Logger } from 'pino';
import { type BusConnection, openBusConnection } from './bus-connection';

/** What one server process tells all of them, itself included. */
export type Signal =
  | { type: 'event'; to: string[]; event: ServerEvent; exceptSocket?: string }
  /** Close the member's sockets: all of them, or those of one sign-in. */
  | { type: 'disconnect'; userId: string; signInId?: string }
  | { type: 'job'; queue: string }
  /** Signals may have been lost, so the members in `to` (by default, all) must catch up. */
  | { type: 'gap'; to?: string[] };

export interface Bus {
  send: (signal: Signal) => void;
  subscribe(listener: (signal: Signal) => void): void;
  isConnected(): boolean;
  stop(): Promise<void>;
}

const RECONNECT_DELAY_MS = 500;
const PEER_CHECK_INTERVAL_MS = 2000;
// A NOTIFY costs about the same for one signal as for fifty, so a busy process batches them.
const MIN_PUBLISH_INTERVAL_MS = 8;

export async function startBus(databaseUrl: string, log: Logger): Promise<Bus> {
  const listeners: ((signal: Signal) => void)[] = [];
  const pendingSignals: Signal[] = [];
  const workEvents = new EventEmitter();
  let isPeerCheckDue = false;
  let isConnected = false;
  let isStopping = false;

  function notifyListeners(signal: Signal): void {
    for (const listener of listeners) listener(signal);
  }

  function sendSignal(signal: Signal): void {
    pendingSignals.push(signal);
    workEvents.emit('work');
    notifyListeners(signal);
  }

  function requestPeerCheck(): void {
    isPeerCheckDue = true;
    workEvents.emit('work');
  }

  // After a connection error the peer check fails, which starts the reconnect.
  const openConnection = () =>
    openBusConnection(databaseUrl, { onItem: notifyListeners, onError: requestPeerCheck });

  /** Resolves after `stop`, and rejects if the connection is lost. */
  async function runPublishLoop(connection: BusConnection<Signal>): Promise<void> {
    isConnected = true;
    try {
      while (!isStopping) {
        if (isPeerCheckDue) {
          isPeerCheckDue = false;
          // A process that crashes between a commit and its signal cannot report the loss itself.
          if (await connection.detectLostPeer()) notifyListeners({ type: 'gap' });
        } else if (pendingSignals.length > 0) {
          const publication = connection.publishItems(pendingSignals.splice(0), { isFinal: false });
          await Promise.all([publication, sleep(MIN_PUBLISH_INTERVAL_MS)]);
        } else await once(workEvents, 'work');
      }
      await connection.publishItems(pendingSignals.splice(0), { isFinal: true });
    } finally {
      isConnected = false;
      await connection.close();
    }
  }

  async function restartPublishLoop(): Promise<void> {
    await sleep(RECONNECT_DELAY_MS);
    pendingSignals.length = 0;
    const connection = await openConnection();
    sendSignal({ type: 'gap' });
    await runPublishLoop(connection);
  }

  async function supervisePublishLoop(firstConnection: BusConnection<Signal>): Promise<void> {
    const logError = (err: unknown) => log.warn({ err }, 'signal connection lost');
    await runPublishLoop(firstConnection).catch(logError);
    while (!isStopping) await restartPublishLoop().catch(logError);
  }

  const publishLoop = supervisePublishLoop(await openConnection());
  const peerCheckTimer = setInterval(requestPeerCheck, PEER_CHECK_INTERVAL_MS).unref();

  return {
    send: sendSignal,
    subscribe: (listener) => listeners.push(listener),
    isConnected: () => isConnected,
    async stop() {
      isStopping = true;
      clearInterval(peerCheckTimer);
      workEvents.emit('work');
      await publishLoop;
    },
  };
}
