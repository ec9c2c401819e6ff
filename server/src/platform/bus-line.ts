import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../db/connection';

const CHANNEL = 'signals';
const APPLICATION_NAME = 'second-take signals';
// NOTIFY takes under 8,000 bytes. The pieces of a batch share a transaction, so they arrive together and in order.
const PIECE_LENGTH = 7900;
const PATIENCE_MS = 15_000;

interface Batch<Item> {
  from: string;
  items: Item[];
  leaving: boolean;
}

function toPieces(batch: Batch<unknown>): string[] {
  const text = Buffer.from(JSON.stringify(batch)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from(
    { length: count },
    (_, index) => `${count - 1 - index}:${text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`,
  );
}

/** One LISTEN/NOTIFY connection to the other server processes. Make one call on it at a time. */
export async function openLine<Item>(
  address: string,
  on: { item: (item: Item) => void; lost: (error: Error) => void },
) {
  const self = randomUUID();
  const client = new pg.Client({ ...connectionOptions(address), query_timeout: PATIENCE_MS });
  /** Every line, by its process id in the database. */
  const lines = new Map<number, { leaving: boolean }>();
  let received = '';

  client.on('error', on.lost);
  client.on('notification', ({ processId, payload = '' }) => {
    const [piecesLeft, piece = ''] = payload.split(':');
    received += piece;
    if (piecesLeft !== '0') return;
    const { from, items, leaving } = JSON.parse(Buffer.from(received, 'base64').toString()) as Batch<Item>;
    received = '';
    lines.set(processId, { leaving });
    if (from !== self) for (const item of items) on.item(item);
  });

  async function publish(items: Item[], { leaving }: { leaving: boolean }): Promise<void> {
    await client.query({
      name: 'publish',
      text: 'select count(pg_notify($1, piece)) from unnest($2::text[]) as piece',
      values: [CHANNEL, toPieces({ from: self, items, leaving })],
    });
  }

  /** Whether a line has gone since the last call without saying that it was leaving. */
  async function anyVanished(): Promise<boolean> {
    const expected = [...lines.keys()];
    const { rows } = await client.query<{ pid: number }>({
      name: 'roll call',
      text: 'select pid from pg_stat_activity where datname = current_database() and application_name = $1',
      values: [APPLICATION_NAME],
    });
    const present = rows.map(({ pid }) => pid);
    const gone = expected.filter((pid) => !present.includes(pid));
    const vanished = gone.some((pid) => !lines.get(pid)?.leaving);
    for (const pid of gone) lines.delete(pid);
    for (const pid of present) if (!lines.has(pid)) lines.set(pid, { leaving: false });
    return vanished;
  }

  try {
    await client.connect();
    await client.query(`set application_name = '${APPLICATION_NAME}'; listen ${CHANNEL}`);
    await anyVanished();
  } catch (error) {
    await client.end();
    throw error;
  }
  return { publish, anyVanished, close: () => client.end() };
}
