import {
  CompiledQuery,
  createQueryId,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type RawBuilder,
  sql,
} from 'kysely';
import type { Pool } from 'pg';

// Kysely passes only a query's text and values to the driver, so the statement's name travels in a comment.
const NAME_COMMENT = /^-- prepared: (.+)\n/;

/** `$position` in a query for `definePreparedQuery`. */
export const referToParameter = (position: number) => sql.raw<string>(`$${position}`);

/**
 * For a hot query: it is compiled once per process and planned once per connection. Unlike a query on the pool,
 * it joins the caller's transaction. Every value in `query` must come from `referToParameter`.
 */
export function definePreparedQuery<Row>(name: string, query: RawBuilder<Row>) {
  const compiled = new PostgresQueryCompiler().compileQuery(query.toOperationNode(), createQueryId());
  const text = `-- prepared: ${name}\n${compiled.sql}`;
  return async <Tables>(db: Kysely<Tables>, values: unknown[]): Promise<Row[]> =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Adapts `pool` for Kysely, so that the queries from `definePreparedQuery` run as named statements. */
export const enablePreparedQueries = (pool: Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ name: NAME_COMMENT.exec(text)?.[1], text, values });
    // The interface's other overload takes a cursor, which the server never uses.
    return { query, release: client.release.bind(client) } as unknown as PostgresPoolClient;
  },
  end: () => pool.end(),
});
