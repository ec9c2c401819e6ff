import { expect, test } from 'vitest';
import { addCouple, addMatch } from '../../support/couple';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const server = await serverForFile();

async function idsInAllPages(list, query = {}) {
  const { items, nextCursor: cursor } = await list({ query });
  return [...items.map(({ id }) => id), ...(cursor ? await idsInAllPages(list, { ...query, cursor }) : [])];
}

test('a match is announced once to both, each with the other’s card, and the earlier liker gets a notice', async () => {
  const [ana, ben] = await Promise.all([addMember(server), addMember(server, { displayName: 'Ben' })]);
  const [hers, his] = await Promise.all([openSocket(server, ana), openSocket(server, ben)]);
  const { matchId } = await addMatch(server, ana, ben);
  expect(await addMatch(server, ben, ana)).toMatchObject({ matchId });

  await Promise.all([hers.settle(), his.settle()]);
  expect(hers.events).toMatchObject([
    { match: { id: matchId, profile: { userId: ben.id }, lastMessage: null, unreadCount: 0 } },
    { notice: { kind: 'match', matchId, body: 'Ben likes you too. Say hello.' } },
    { type: 'pong' },
  ]);
  expect(his.events).toMatchObject([
    { match: { id: matchId, profile: { userId: ana.id } } },
    { type: 'pong' },
  ]);
});

test('matches come in pages by latest activity, and the unread total counts every page', async () => {
  const ana = await addMember(server);
  const all = [];
  for (let count = 0; count < 33; count++) {
    const other = await addMember(server);
    const match = await addMatch(server, ana, other);
    if (count === 1) await (await openSocket(server, other)).say(match.conversationId, 'on the second page');
    all.push(match);
  }
  await (await openSocket(server, ana)).say(all[0].conversationId, 'to the top');

  const [top, bottom, ...silent] = all.map(({ matchId }) => matchId);
  silent.reverse();
  expect(await ana.api.listMatches({ query: {} })).toMatchObject({ items: { length: 30 }, unreadTotal: 1 });
  expect(await idsInAllPages(ana.api.listMatches)).toEqual([top, ...silent, bottom]);
  expect(await idsInAllPages(ana.api.listMatches, { only: 'new' })).toEqual(silent);
  expect(await idsInAllPages(ana.api.listMatches, { only: 'chatting' })).toEqual([top, bottom]);

  for (const id of silent) await ana.api.unmatch({ params: { id } });
  expect(await idsInAllPages(ana.api.listPastMatches)).toEqual(silent.toReversed());
});

test('a paused member keeps their chats', async () => {
  const { ana, ben, matchId, conversationId } = await addCouple(server);
  await ana.api.updateSettings({ body: { paused: true } });
  await (await openSocket(server, ana)).say(conversationId, 'still here');
  expect(await ben.api.getMatch({ params: { id: matchId } })).toMatchObject({
    profile: { userId: ana.id },
    unreadCount: 1,
  });
});
