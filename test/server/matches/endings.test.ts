import { expect, test } from 'vitest';
import { DAY, earlier } from '../../../server/src/platform/time';
import { addCouple, addMatch } from '../../support/couple';
import { ENDINGS, suspend } from '../../support/endings';
import { addMember, matchUp } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const server = await serverForFile();

const matchesOf = async (member) => (await member.api.listMatches({ query: {} })).items;
const pastOf = async (member) => (await member.api.listPastMatches({ query: {} })).items;

/** Matched by swipes, as in production, because the recipients of `deck.stale` depend on them. */
async function addSwipedCouple() {
  const ana = await addMember(server, { displayName: 'Ana Sofia' });
  const ben = await addMember(server, { displayName: 'Ben' });
  const { id: matchId, conversationId } = await matchUp(ana, ben);
  return { ana, ben, matchId, conversationId };
}

test.each(Object.keys(ENDINGS))('%s looks like every other ending to the other person', async (ending) => {
  const couple = await addSwipedCouple();
  const { ana, ben, matchId, conversationId } = couple;
  await (await openSocket(server, ana)).say(conversationId, 'hi');
  const his = await openSocket(server, ben);

  await ENDINGS[ending](couple, server);
  await his.settle();
  expect(his.events).toEqual([{ type: 'match.ended', matchId }, { type: 'pong' }]);
  expect(await ben.api.listMatches({ query: {} })).toEqual({ items: [], nextCursor: null, unreadTotal: 0 });
  expect(await ben.api.listNotices()).toEqual({ items: [] });
  expect(await pastOf(ben)).toEqual([
    {
      id: matchId,
      userId: ana.id,
      displayName: ending === 'deletion' ? null : 'Ana',
      endedAt: expect.any(String),
    },
  ]);
  const gone = { code: 'not_found', message: 'This chat isn’t available any more.' };
  await expect(his.say(conversationId, 'wait')).rejects.toMatchObject(gone);
  await expect(ben.api.getMatch({ params: { id: matchId } })).rejects.toMatchObject(gone);
  await expect(ben.api.listMessages({ params: { id: conversationId }, query: {} })).rejects.toMatchObject(
    gone,
  );
});

test.each(['unmatch', 'block'])('a rename after the %s does not reach the other person', async (ending) => {
  const couple = await addCouple(server);
  const { ana, ben, matchId } = couple;
  const scheduledAt = earlier(server.clock.now(), DAY).toISOString();
  await ben.api.logDate({ params: { id: matchId }, body: { scheduledAt } });
  await ENDINGS[ending](couple);
  await ana.api.updateProfile({ body: { displayName: 'Zoe' } });
  await ben.api.block({ body: { userId: ana.id } });

  expect(await pastOf(ben)).toMatchObject([{ displayName: 'Ana' }]);
  expect((await ben.api.listDates({ query: {} })).items).toMatchObject([{ withName: 'Ana' }]);
  expect((await ben.api.listBlocks({ query: {} })).items).toMatchObject([{ displayName: 'Ana' }]);
});

test('a match that a block ended keeps the profile hidden after the unblock, as an unmatch does', async () => {
  const { ana, ben } = await addSwipedCouple();
  await ana.api.block({ body: { userId: ben.id } });
  await ana.api.unblock({ params: { userId: ben.id } });
  await expect(ben.api.getProfile({ params: { userId: ana.id } })).rejects.toMatchObject({ status: 404 });
});

test('only its two members can end a match, a repeat tells nobody anything, and it is listed for 30 days', async () => {
  const { ana, ben, matchId } = await addSwipedCouple();
  const input = { params: { id: matchId } };
  await expect((await addMember(server)).api.unmatch(input)).rejects.toMatchObject({ status: 404 });
  await ana.api.unmatch(input);
  const past = await pastOf(ben);

  server.clock.advance(29 * DAY);
  const his = await openSocket(server, ben);
  await ana.api.unmatch(input);
  await ana.api.block({ body: { userId: ben.id } });
  await his.settle();
  expect(his.events).toEqual([{ type: 'pong' }]);
  expect(await pastOf(ben)).toEqual(past);
  server.clock.advance(DAY);
  expect(await pastOf(ben)).toEqual([]);
});

test('undoing a suspension brings back the chats that nothing else has ended', async () => {
  const { ana, ben, conversationId } = await addCouple(server);
  const [blocker, leaver] = await Promise.all([addMember(server), addMember(server)]);
  for (const other of [blocker, leaver]) await addMatch(server, ana, other);
  await (await openSocket(server, ana)).say(conversationId, 'hi');
  const his = await openSocket(server, ben);

  const undo = await suspend(server, ana);
  await blocker.api.block({ body: { userId: ana.id } });
  await blocker.api.unblock({ params: { userId: ana.id } });
  await leaver.api.deleteAccount();
  await undo();

  await his.next('matches.restored');
  expect(await matchesOf(ben)).toMatchObject([{ unreadCount: 1, lastMessage: { body: 'hi' } }]);
  expect(await matchesOf(ana)).toMatchObject([{ conversationId }]);
  expect(await pastOf(ben)).toEqual([]);
});

test('a match between two suspended members returns only with the second of them', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const undos = [await suspend(server, ana), await suspend(server, ben)];
  await undos[0]();
  expect(await pastOf(ana)).toMatchObject([{ id: matchId }]);
  await undos[1]();
  expect(await matchesOf(ana)).toMatchObject([{ id: matchId }]);
});

test('a match made at the moment of a deletion does not outlive it', async () => {
  const ben = await addMember(server);
  for (let round = 0; round < 10; round++) {
    const ana = await addMember(server);
    await Promise.allSettled([
      ana.api.deleteAccount(),
      ben.api.getMe().then(() => addMatch(server, ben, ana)),
    ]);
  }
  const active = server.db.selectFrom('matchSides').select('id').where('status', '=', 'active');
  expect(await active.where('userId', '=', ben.id).execute()).toEqual([]);
});
