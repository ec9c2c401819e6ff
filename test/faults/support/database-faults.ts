import { BUS_APPLICATION_NAME } from '../../../server/src/platform/bus-connection';
import { onDatabaseServer } from '../../support/database';

interface TestDatabase {
  name: string;
}

const TERMINATE_CONNECTIONS = 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1';

/** Affects only `database`; other tests share the PostgreSQL server. */
export const terminateAllConnections = (database: TestDatabase) =>
  onDatabaseServer(TERMINATE_CONNECTIONS, [database.name]);

export const terminateListeners = (database: TestDatabase) =>
  onDatabaseServer(`${TERMINATE_CONNECTIONS} and application_name = $2`, [
    database.name,
    BUS_APPLICATION_NAME,
  ]);

/** `database` refuses new connections while `work` runs. */
export async function runWithConnectionsRefused(database: TestDatabase, work: () => Promise<void>) {
  await onDatabaseServer(`alter database ${database.name} allow_connections false`);
  try {
    await work();
  } finally {
    await onDatabaseServer(`alter database ${database.name} allow_connections true`);
  }
}
