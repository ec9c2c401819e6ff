import { type Migration, Migrator, sql } from 'kysely';
import type { Db } from './connection';
import accounts from './migrations/001-accounts';
import profiles from './migrations/002-profiles';
import media from './migrations/003-media';
import cities from './migrations/004-cities';
import matchesAndChat from './migrations/005-matches-and-chat';
import dates from './migrations/006-dates';
import notices from './migrations/007-notices';
import safety from './migrations/008-safety';
import viewsAndPlus from './migrations/009-views-and-plus';
import discovery from './migrations/010-discovery';
import candidateIndex from './migrations/011-candidate-index';
import namesAtEnd from './migrations/012-names-at-end';

const STATEMENTS = {
  '001-accounts': accounts,
  '002-profiles': profiles,
  '003-media': media,
  '004-cities': cities,
  '005-matches-and-chat': matchesAndChat,
  '006-dates': dates,
  '007-notices': notices,
  '008-safety': safety,
  '009-views-and-plus': viewsAndPlus,
  '010-discovery': discovery,
  '011-candidate-index': candidateIndex,
  '012-names-at-end': namesAtEnd,
};

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

export function createMigrator(db: Db): Migrator {
  const migrations = Object.fromEntries(
    Object.entries(STATEMENTS).map(([name, text]) => [name, toMigration(text)]),
  );
  return new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
}

export async function migrate(db: Db): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
