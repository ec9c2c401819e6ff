import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseError, type Pool } from 'pg';

/** After a batch of several calls, the next has this long to fill. A lone caller never waits. */
const MIN_INTERVAL_MS = 12;
/** The next batch starts after this long even if the previous one hangs on a dead connection. */
const MAX_INTERVAL_MS = 100;
const MAX_BATCH_SIZE = 500;
/** SQLSTATE classes 23 (constraint violation) and 40 (deadlock): one input can cause them, and nothing was committed. */
const INPUT_ERROR_CODE = /^(23|40)/;

export interface BatchStatement {
  name: string;
  /**
   * Each parameter is an array with one element per input. The statement locks rows with `lockClause`, and
   * returns at most one row per input, whose `ordinal` column is that input's 1-based index.
   */
  buildText(lockClause: string): string;
}

interface Call {
  lockKey: string;
  values: unknown[];
  resolve(row: unknown): void;
  reject(error: unknown): void;
}

/**
 * Executes concurrent calls of a statement as one query, so that they share its round trip, executor
 * start-up and commit. A call that finds no batch in progress runs at once.
 */
export class StatementBatcher {
  private readonly queues = new Map<BatchStatement, Set<Call>>();

  constructor(private readonly pool: Pool) {}

  /**
   * Resolves after commit to the row for `values`, if any. `lockKey` identifies the row that the call
   * updates: one query cannot update a row twice, so calls with equal keys never share a batch.
   */
  executeStatement<Row>(
    statement: BatchStatement,
    lockKey: string,
    values: unknown[],
  ): Promise<Row | undefined> {
    return new Promise((resolve, reject) => {
      const call: Call = { lockKey, values, resolve, reject };
      const queue = this.queues.get(statement);
      if (queue) queue.add(call);
      else void this.drainQueue(statement, new Set([call]));
    });
  }

  private async drainQueue(statement: BatchStatement, queue: Set<Call>): Promise<void> {
    this.queues.set(statement, queue);
    while (queue.size > 0) {
      const calls = takeBatch(queue);
      const minInterval = calls.length > 1 ? sleep(MIN_INTERVAL_MS) : undefined;
      await Promise.race([this.executeBatch(statement, calls), sleep(MAX_INTERVAL_MS)]);
      await minInterval;
    }
    this.queues.delete(statement);
  }

  /** A batch skips locked rows, so that no call waits for another's lock. Calls left without a row then run alone. */
  private async executeBatch(statement: BatchStatement, calls: Call[]): Promise<void> {
    try {
      const { rows } = await this.pool.query<{ ordinal: number }>({
        name: statement.name,
        text: statement.buildText('for no key update skip locked'),
        values: transposeValues(calls),
      });
      const rowsByOrdinal = new Map(rows.map((row) => [row.ordinal, row]));
      for (const [index, call] of calls.entries()) {
        call.resolve(rowsByOrdinal.get(index + 1) ?? this.executeSingleCall(statement, call));
      }
    } catch (error) {
      const isInputError = error instanceof DatabaseError && INPUT_ERROR_CODE.test(error.code ?? '');
      for (const call of calls) {
        if (isInputError) call.resolve(this.executeSingleCall(statement, call));
        else call.reject(error);
      }
    }
  }

  private async executeSingleCall(statement: BatchStatement, call: Call): Promise<unknown> {
    const { rows } = await this.pool.query({
      name: `${statement.name} (single)`,
      text: statement.buildText('for no key update'),
      values: transposeValues([call]),
    });
    return rows[0];
  }
}

/** Removes from `queue`, and returns, the oldest call of each lock key. */
function takeBatch(queue: Set<Call>): Call[] {
  const callsByKey = new Map<string, Call>();
  for (const call of queue) {
    if (callsByKey.size === MAX_BATCH_SIZE) break;
    if (callsByKey.has(call.lockKey)) continue;
    callsByKey.set(call.lockKey, call);
    queue.delete(call);
  }
  return [...callsByKey.values()];
}

/** One array per parameter, from one array per call. */
function transposeValues(calls: Call[]): unknown[][] {
  const parameterCount = calls[0]?.values.length ?? 0;
  return Array.from({ length: parameterCount }, (_, index) => calls.map(({ values }) => values[index]));
}
