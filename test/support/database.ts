import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../../server/src/db/connection';

const SERVER_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost/postgres';

/** Runs a statement outside any test's database. */
export async function onDatabaseServer(statement: string, values: unknown[] = []): Promise<void> {
  const client = new pg.Client(connectionOptions(SERVER_URL));
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

export async function createDatabase() {
  const name = `secondtake_test_${randomBytes(6).toString('hex')}`;
  await onDatabaseServer(`create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => onDatabaseServer(`drop database if exists ${name} with (force)`),
  };
}
