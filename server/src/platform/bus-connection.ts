import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../db/connection';

const CHANNEL = 'signals';
export const BUS_APPLICATION_NAME = 'second-take signals';
// A NOTIFY payload must be under 8,000 bytes. The chunks of a batch share a transaction, so they arrive together and in order.
const CHUNK_LENGTH = 7900;
const QUERY_TIMEOUT_MS = 15_000;

interface Batch<Item> {
  senderId: string;
  items: Item[];
  /** The sender is shutting down and has published everything. */
  isFinal: boolean;
}

/** Each chunk is `REMAINING_CHUNK_COUNT:BASE64`. */
function encodeChunks(batch: Batch<unknown>): string[] {
  const text = Buffer.from(JSON.stringify(batch)).toString('base64');
  const chunkCount = Math.ceil(text.length / CHUNK_LENGTH);
  return Array.from(
    { length: chunkCount },
    (_, index) => `${chunkCount - 1 - index}:${text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)}`,
  );
}

/** Call one method at a time. */
export interface BusConnection<Item> {
  publishItems(items: Item[], options: { isFinal: boolean }): Promise<void>;
  /** Whether another process has disconnected, without a final batch, since the last call. */
  detectLostPeer(): Promise<boolean>;
  close(): Promise<void>;
}

/** Opens one LISTEN/NOTIFY connection to the other server processes. */
export async function openBusConnection<Item>(
  databaseUrl: string,
  { onItem, onError }: { onItem: (item: Item) => void; onError: (error: Error) => void },
): Promise<BusConnection<Item>> {
  const ownId = randomUUID();
  const client = new pg.Client({ ...connectionOptions(databaseUrl), query_timeout: QUERY_TIMEOUT_MS });
  /** Every bus connection, by the process id of its PostgreSQL backend. */
  const peers = new Map<number, { sentFinalBatch: boolean }>();
  let receivedText = '';

  client.on('error', onError);
  client.on('notification', ({ processId, payload = '' }) => {
    const [remainingChunkCount, chunk = ''] = payload.split(':');
    receivedText += chunk;
    if (remainingChunkCount !== '0') return;
    const batch = JSON.parse(Buffer.from(receivedText, 'base64').toString()) as Batch<Item>;
    receivedText = '';
    peers.set(processId, { sentFinalBatch: batch.isFinal });
    if (batch.senderId !== ownId) for (const item of batch.items) onItem(item);
  });

  async function publishItems(items: Item[], { isFinal }: { isFinal: boolean }): Promise<void> {
    await client.query({
      name: 'publish',
      text: 'select count(pg_notify($1, chunk)) from unnest($2::text[]) as chunk',
      values: [CHANNEL, encodeChunks({ senderId: ownId, items, isFinal })],
    });
  }

  async function detectLostPeer(): Promise<boolean> {
    const expectedPids = [...peers.keys()];
    const { rows } = await client.query<{ pid: number }>({
      name: 'list peers',
      text: 'select pid from pg_stat_activity where datname = current_database() and application_name = $1',
      values: [BUS_APPLICATION_NAME],
    });
    const connectedPids = rows.map(({ pid }) => pid);
    const missingPids = expectedPids.filter((pid) => !connectedPids.includes(pid));
    const hasLostPeer = missingPids.some((pid) => !peers.get(pid)?.sentFinalBatch);
    for (const pid of missingPids) peers.delete(pid);
    for (const pid of connectedPids) if (!peers.has(pid)) peers.set(pid, { sentFinalBatch: false });
    return hasLostPeer;
  }

  try {
    await client.connect();
    await client.query(`set application_name = '${BUS_APPLICATION_NAME}'; listen ${CHANNEL}`);
    await detectLostPeer();
    // Registers with the peers now, so that they detect a crash that comes before their next check.
    await publishItems([], { isFinal: false });
  } catch (error) {
    await client.end();
    throw error;
  }
  return { publishItems, detectLostPeer, close: () => client.end() };
}
