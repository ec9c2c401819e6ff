import pg from 'pg';
import { connectionOptions } from '../../../server/src/db/connection';
import { SetupError } from './run';

const NO_SUCH_DATABASE = '3D000';

export const databaseName = (address: string): string =>
  decodeURIComponent(URL.parse(address)?.pathname.slice(1) ?? '');

export function withDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = name;
  return url.href;
}

async function execute(address: string, statement: string): Promise<void> {
  const client = new pg.Client(connectionOptions(address));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (address: string, statement: (name: string) => string) =>
  execute(withDatabase(address, 'postgres'), statement(pg.escapeIdentifier(databaseName(address))));

export async function createDatabaseIfMissing(address: string): Promise<void> {
  try {
    await execute(address, 'select').catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      return administer(address, (name) => `create database ${name}`);
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code?.startsWith('E')
        ? `PostgreSQL is not answering at ${new URL(address).host}. Start it, or set DATABASE_URL to where it runs.`
        : `Cannot use PostgreSQL (${message}). Set DATABASE_URL=postgres://USER:PASSWORD@HOST/secondtake_dev, with a user who may create databases.`,
    );
  }
}

export const dropDatabase = (address: string): Promise<void> =>
  administer(address, (name) => `drop database if exists ${name} with (force)`);
