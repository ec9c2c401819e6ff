import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../server/src/db/connection';
import { createMigrator, migrate } from '../../../server/src/db/migrate';
import { startCandidateIndex } from '../../../server/src/features/discovery/candidate-index';
import { loadDeck } from '../../../server/src/features/discovery/deck';
import { assignInterestBits } from '../../../server/src/features/discovery/interest-bits';
import { listPastMatches } from '../../../server/src/features/matches/past-matches';
import { createLog } from '../../../server/src/platform/log';
import { createDatabase } from '../../support/database';
import { addMember } from '../../support/members';

async function createContextAt(migrationName) {
  const database = await createDatabase();
  const log = createLog('warn');
  const { pool, db } = connect(database.url, () => undefined);
  onTestFinished(() => pool.end().then(database.drop));
  expect((await createMigrator(db).migrateTo(migrationName)).error).toBeUndefined();
  return { pool, db, log, clock: { now: () => new Date() }, settings: { APP_SECRET: 'secret' } };
}

test('profiles and swipes stored before 011-candidate-index produce the same deck after it', async () => {
  const ctx = await createContextAt('010-discovery');
  await assignInterestBits(ctx);
  const addStoredMember = (interests) => addMember({ ctx, url: '' }, { interests });
  const [ana, hiker, passed, other] = await Promise.all(
    [['hiking'], ['hiking'], [], []].map(addStoredMember),
  );
  const swipe = { fromUserId: ana.id, toUserId: passed.id, action: 'pass', createdAt: ctx.clock.now() };
  await ctx.db.insertInto('swipes').values(swipe).execute();

  await migrate(ctx.db);
  const index = await startCandidateIndex(ctx);
  const cards = await loadDeck(ctx, index, ana).finally(() => index.stop());
  expect(cards.map(({ userId }) => userId)).toEqual([hiker.id, other.id]);
});

test('a match that ended before 012-names-at-end keeps the names that it had then', async () => {
  const ctx = await createContextAt('011-candidate-index');
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => addMember({ ctx, url: '' }, { displayName })),
  );
  const [userA, userB] = [ana.id, ben.id].sort();
  const now = ctx.clock.now();
  await ctx.db
    .insertInto('matches')
    .values({ userA, userB, status: 'unmatched', createdAt: now, endedAt: now })
    .execute();

  await migrate(ctx.db);
  await ctx.db.updateTable('profiles').set({ displayName: 'Zoe' }).execute();
  expect((await listPastMatches(ctx, ben.id)).items).toMatchObject([{ displayName: 'Ana' }]);
});
