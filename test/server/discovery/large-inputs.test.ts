import { expect, test } from 'vitest';
import { startCandidateIndex } from '../../../server/src/features/discovery/candidate-index';
import { isEligible } from '../../../server/src/features/discovery/ranking';
import { loadSearcher } from '../../../server/src/features/discovery/searcher';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';

// More than one page of the index's initial load.
const NEIGHBOUR_COUNT = 10_100;
const MAN = 1;

const server = await serverForFile({ environment: { ROLE: 'api' } });
const ana = await addMember(server);

/** Live members at the position of `member`. Returns their ids, sorted. */
async function insertNeighbours(member) {
  const { rows } = await server.ctx.pool.query(
    `with accounts as (
       insert into users (dob, confirmed_at, last_active_at, created_at)
       select '1990-01-01', now(), now(), now() from generate_series(1, $2) returning id
     ), default_preferences as (insert into preferences (user_id) select id from accounts)
     insert into profiles (user_id, gender_group, intent, lat, lng, setup_finished_at, has_face_photo, has_intro)
     select id, 'man', 'either', lat, lng, now(), true, true from accounts, profiles where user_id = $1
     returning user_id`,
    [member.id, NEIGHBOUR_COUNT],
  );
  return rows.map((row) => row.user_id).sort();
}

const neighbourIds = await insertNeighbours(ana);

async function listAllCandidateIds(member) {
  const index = await startCandidateIndex(server.ctx);
  const grid = await index.getCurrentGrid().finally(() => index.stop());
  const searcher = await loadSearcher(server.ctx, member);
  const userIds = [];
  grid.visitRecordsNear(searcher.record, [MAN], (record) => {
    if (isEligible(searcher, record)) userIds.push(record.userId);
  });
  return userIds.sort();
}

test('a new index loads every candidate exactly once', async () => {
  expect(await listAllCandidateIds(ana)).toEqual(neighbourIds);
});

test('a history of several chunks excludes exactly the members whose swipes remain', async () => {
  const ben = await addMember(server, { preferences: { genders: ['man'] } });
  const swipe = { fromUserId: ben.id, action: 'pass', createdAt: server.clock.now() };
  await server.db
    .insertInto('swipes')
    .values(neighbourIds.slice(0, 600).map((toUserId) => ({ ...swipe, toUserId })))
    .execute();
  const rewoundIds = [0, 254, 255, 256, 599].map((index) => neighbourIds[index]);
  await server.db.deleteFrom('swipes').where('toUserId', 'in', rewoundIds).execute();
  expect(await listAllCandidateIds(ben)).toEqual([...rewoundIds, ...neighbourIds.slice(600)]);
});
