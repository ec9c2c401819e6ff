import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerEvent } from '@second-take/contract';
import type { Logger } from 'pino';
import { openLine } from './bus-line';

/** What one server process tells all of them, itself included. */
export type Signal =
  | { type: 'event'; to: string[]; event: ServerEvent; exceptSocket?: string }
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

const RETRY_MS = 500;
const ROLL_CALL_MS = 2000;
// A NOTIFY costs about the same for one signal as for fifty, so after each one the next gathers for a moment.
const GATHER_MS = 4;

export async function startBus(address: string, log: Logger): Promise<Bus> {
  const listeners: ((signal: Signal) => void)[] = [];
  const deliver = (signal: Signal) => listeners.forEach((listener) => listener(signal));
  const waiting: Signal[] = [];
  const alarm = new EventEmitter();
  let rollCallDue = false;
  let stopping = false;

  function send(signal: Signal): void {
    waiting.push(signal);
    alarm.emit('wake');
    deliver(signal);
  }

  function callRoll(): void {
    rollCallDue = true;
    alarm.emit('wake');
  }

  const open = () => openLine(address, { item: deliver, lost: callRoll });

  async function serve(line: Awaited<ReturnType<typeof open>>): Promise<void> {
    try {
      while (!stopping) {
        if (rollCallDue) {
          rollCallDue = false;
          // A process that dies between a commit and its signal cannot report the loss itself.
          if (await line.anyVanished()) deliver({ type: 'gap' });
        } else if (waiting.length > 0) {
          await Promise.all([line.publish(waiting.splice(0), { leaving: false }), sleep(GATHER_MS)]);
        } else await once(alarm, 'wake');
      }
      await line.publish(waiting.splice(0), { leaving: true });
    } finally {
      await line.close();
    }
  }

  async function reconnect(): Promise<void> {
    await sleep(RETRY_MS);
    waiting.length = 0;
    const line = await open();
    send({ type: 'gap' });
    await serve(line);
  }

  async function keepServing(first: Promise<void>): Promise<void> {
    const report = (err: unknown) => log.warn({ err }, 'signal connection lost');
    await first.catch(report);
    while (!stopping) await reconnect().catch(report);
  }

  const serving = keepServing(serve(await open()));
  const rollCalls = setInterval(callRoll, ROLL_CALL_MS).unref();

  return {
    send,
    subscribe: (listener) => listeners.push(listener),
    async stop() {
      stopping = true;
      clearInterval(rollCalls);
      alarm.emit('wake');
      await serving;
    },
  };
}
