import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { ServerEvent } from '@second-take/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from '../db/connection';

/** What one server process tells all of them, itself included. */
export type Signal =
  | { type: 'event'; to: string[]; event: ServerEvent }
  /** Close the member's sockets: all of them, or those of one sign-in. */
  | { type: 'disconnect'; userId: string; signInId?: string }
  | { type: 'job'; queue: string }
  /** Signals may have been lost, so whoever relies on them must catch up. */
  | { type: 'gap' };

export interface Bus {
  send: (signal: Signal) => void;
  subscribe(listener: (signal: Signal) => void): void;
  stop(): Promise<void>;
}

const CHANNEL = 'signals';
// NOTIFY takes under 8,000 bytes. The pieces of a batch share a transaction, so they arrive together and in order.
const PIECE_LENGTH = 7900;
const RETRY_MS = 500;

function toPieces(signals: Signal[]): string[] {
  const text = Buffer.from(JSON.stringify(signals)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from(
    { length: count },
    (_, index) => `${count - 1 - index}:${text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`,
  );
}

export async function startBus(address: string, log: Logger): Promise<Bus> {
  const listeners: ((signal: Signal) => void)[] = [];
  const deliver = (signal: Signal) => listeners.forEach((listener) => listener(signal));
  let waiting: Signal[] = [];
  let flushing: Promise<void> | undefined;
  let stopped = false;
  let client = await open();

  async function open(): Promise<pg.Client> {
    const opened = new pg.Client(connectionOptions(address));
    let received = '';
    opened.on('error', (err) => log.warn({ err }, 'signal connection lost'));
    opened.on('notification', ({ payload = '' }) => {
      const [piecesLeft, piece = ''] = payload.split(':');
      received += piece;
      if (piecesLeft !== '0') return;
      const signals = JSON.parse(Buffer.from(received, 'base64').toString()) as Signal[];
      received = '';
      signals.forEach(deliver);
    });
    await opened.connect();
    await opened.query(`listen ${CHANNEL}`);
    opened.once('end', () => void reopen());
    return opened;
  }

  async function reopen(): Promise<void> {
    await sleep(RETRY_MS, undefined, { ref: false });
    if (stopped) return;
    try {
      client = await open();
      send({ type: 'gap' });
    } catch (err) {
      log.warn({ err }, 'signal connection refused');
      void reopen();
    }
  }

  async function flush(): Promise<void> {
    await nextTurn();
    while (waiting.length > 0) {
      const pieces = toPieces(waiting);
      waiting = [];
      await client
        .query('select pg_notify($1, piece) from unnest($2::text[]) as piece', [CHANNEL, pieces])
        .catch((err: unknown) => log.warn({ err }, 'signals lost; a gap follows once reconnected'));
    }
    flushing = undefined;
  }

  function send(signal: Signal): void {
    waiting.push(signal);
    flushing ??= flush();
  }

  return {
    send,
    subscribe: (listener) => listeners.push(listener),
    async stop() {
      stopped = true;
      await flushing;
      await client.end();
    },
  };
}
