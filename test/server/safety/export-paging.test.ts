import { collectExport } from '@second-take/contract';
import { expect, test } from 'vitest';
import { EXPORT_PAGE_SIZE } from '../../../server/src/features/privacy/export';
import { addReadMessages } from '../../support/chat-history';
import { addMatch } from '../../support/couple';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const MATCH_COUNT = 3;

/** Her messages are spread over several chats, each with a reply. One block follows them in the export. */
async function addSender(messageCount) {
  const ana = await addMember(server);
  const bodies = Array.from({ length: messageCount }, (_, index) => `Message ${index}`);
  for (let matchIndex = 0; matchIndex < MATCH_COUNT; matchIndex++) {
    const other = await addMember(server);
    const entries = bodies
      .filter((_, index) => index % MATCH_COUNT === matchIndex)
      .flatMap((body) => [
        [ana, body],
        [other, 'Reply'],
      ]);
    await addReadMessages(server, await addMatch(server, ana, other), entries);
  }
  await ana.api.block({ body: { userId: (await addMember(server)).id } });
  return { ana, bodies };
}

const fetchExport = (member) => collectExport((cursor) => member.api.exportAccount({ query: { cursor } }));

test.each([
  { boundary: 'at the last row of the export', messageCount: EXPORT_PAGE_SIZE - MATCH_COUNT - 1 },
  { boundary: 'between two lists', messageCount: EXPORT_PAGE_SIZE - MATCH_COUNT },
  { boundary: 'inside a conversation', messageCount: 2.5 * EXPORT_PAGE_SIZE },
])('every row is exported once when a page ends $boundary', async ({ messageCount }) => {
  const { ana, bodies } = await addSender(messageCount);
  const { matches, messagesSent, blocks } = await fetchExport(ana);
  expect(messagesSent.map(({ body }) => body).sort()).toEqual(bodies.sort());
  expect([matches.length, blocks.length]).toEqual([MATCH_COUNT, 1]);
});

test('every swipe is exported once when they fill several pages', async () => {
  const ana = await addMember(server);
  const { rows } = await server.ctx.pool.query(`
    with added as (
      insert into users (dob, confirmed_at, last_active_at, created_at)
      select '1990-01-01', now(), now(), now() from generate_series(1, ${1.5 * EXPORT_PAGE_SIZE}) returning id
    )
    insert into profiles (user_id) select id from added returning user_id`);
  const targetIds = rows.map((row) => row.user_id);
  const swipe = { fromUserId: ana.id, action: 'pass', createdAt: server.clock.now() };
  await server.db
    .insertInto('swipes')
    .values(targetIds.map((toUserId) => ({ ...swipe, toUserId })))
    .execute();
  const { swipes } = await fetchExport(ana);
  expect(swipes.map(({ toUserId }) => toUserId)).toEqual(targetIds.sort());
});

test('a page of a long history is full and has a cursor', async () => {
  const { ana } = await addSender(EXPORT_PAGE_SIZE);
  const { matches, messagesSent, blocks, nextCursor } = await ana.api.exportAccount({ query: {} });
  expect([...matches, ...messagesSent, ...blocks]).toHaveLength(EXPORT_PAGE_SIZE);
  expect(nextCursor).toEqual(expect.any(String));
});
