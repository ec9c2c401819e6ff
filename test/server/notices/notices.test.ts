import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { notify } from '../../../server/src/features/notices';
import { mailUnreadActivity } from '../../../server/src/features/notices/activity-mail';
import { DAY, HOUR, later } from '../../../server/src/platform/time';
import { appStore } from '../../support/app-store';
import { addCouple, addMatch } from '../../support/couple';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const store = appStore();
const server = await serverForFile({ adapters: { receiptVerifier: store.receiptVerifier } });

const listNotices = async (member) => (await member.api.listNotices()).items;
const sendMessageToBen = async ({ ana, conversationId }) =>
  (await openSocket(server, ana)).say(conversationId, 'a secret');

async function listMailsAfter(milliseconds, member) {
  server.clock.advance(milliseconds);
  await server.runChores();
  return server.mailbox.mailFor(member.email);
}

test('messages to someone offline leave one notice, until it is seen or the chat is read', async () => {
  const couple = await addCouple(server);
  const { ana, ben, matchId, conversationId } = couple;
  await sendMessageToBen(couple);
  await sendMessageToBen(couple);
  const ids = (await listNotices(ben)).map(({ id }) => id);
  await ana.api.markNoticesSeen({ body: { ids } });
  expect(await listNotices(ben)).toMatchObject([{ kind: 'message', title: 'Ana Sofia', matchId }]);
  await ben.api.markNoticesSeen({ body: { ids } });
  expect(await listNotices(ben)).toEqual([]);

  const his = await openSocket(server, ben);
  await sendMessageToBen(couple);
  const { notice } = await his.next('notice.new');
  for (const [upTo, left] of [
    [2, [notice]],
    [3, []],
  ]) {
    his.send({ type: 'read', conversationId, upTo });
    await his.settle();
    expect(await listNotices(ben)).toEqual(left);
  }
});

test.each([
  ['notifyMessages', ['message']],
  ['notifyMatches', ['match']],
  ['notifyViews', ['view', 'views_daily']],
])('switching off %s silences %s and nothing else', async (toggle, silenced) => {
  const couple = await addCouple(server);
  const { ben } = couple;
  await store.subscribe(ben);
  await ben.api.updateSettings({ body: { [toggle]: false } });
  const his = await openSocket(server, ben);
  await sendMessageToBen(couple);
  await addMatch(server, ben, await addMember(server));
  const others = ['view', 'views_daily', 'moderation'];
  for (const kind of others) await notify(server.ctx, { userId: ben.id, kind, title: kind, body: '' });

  await ben.api.updateSettings({ body: { [toggle]: true } });
  await his.settle();
  const expected = ['message', 'match', ...others].filter((kind) => !silenced.includes(kind));
  expect(his.received('notice.new').map(({ notice }) => notice.kind)).toEqual(expected);
  expect((await listNotices(ben)).map(({ kind }) => kind).sort()).toEqual(expected.sort());
  expect(his.received('message.new')).toHaveLength(1);
});

test('a repeat replaces an unseen notice, but no word from a moderator replaces another', async () => {
  const ana = await addMember(server);
  for (const kind of ['views_daily', 'moderation']) {
    for (const body of ['first', 'second']) {
      server.clock.advance(1000);
      await notify(server.ctx, { userId: ana.id, kind, title: '', body });
    }
  }
  expect((await listNotices(ana)).map(({ kind, body }) => `${kind} ${body}`)).toEqual([
    'moderation second',
    'moderation first',
    'views_daily second',
  ]);
});

test('a device token follows the latest sign-in, and ends with it', async () => {
  const { ana, ben } = await addCouple(server);
  const stored = () => server.db.selectFrom('deviceTokens').select(['token', 'userId']).execute();
  for (const [member, token] of [
    [ana, 'old'],
    [ana, 'new'],
    [ben, 'new'],
  ]) {
    await member.api.registerDevice({ body: { token, platform: 'ios' } });
    expect(await stored()).toEqual([{ token, userId: member.id }]);
  }
  await ben.api.logOut({ body: ben.tokens });
  expect(await stored()).toEqual([]);
});

test('the daily e-mail is opt-in, names nobody, and needs something new each time', async () => {
  const couple = await addCouple(server);
  const { ana, ben } = couple;
  await ben.api.updateSettings({ body: { notifyByEmail: true } });
  await sendMessageToBen(couple);
  expect(await listMailsAfter(0, ben)).toEqual([]);
  const [{ subject, text }] = await listMailsAfter(HOUR, ben);
  expect(subject + text).not.toMatch(/Ana|Ben|secret/);
  expect(await listMailsAfter(2 * DAY, ben)).toHaveLength(1);

  await addMatch(server, ben, await addMember(server));
  expect(await listMailsAfter(HOUR, ben)).toHaveLength(2);
  await addMatch(server, ben, await addMember(server));
  expect(await listMailsAfter(23 * HOUR, ben)).toHaveLength(2);
  expect(await listMailsAfter(HOUR, ben)).toHaveLength(3);
  expect(server.mailbox.mailFor(ana.email)).toEqual([]);
});

test('with the mail server down, the daily e-mail goes out later, once', async () => {
  const { ana } = await addCouple(server);
  await ana.api.updateSettings({ body: { notifyByEmail: true } });
  server.mailbox.setDown(true);
  expect(await listMailsAfter(HOUR, ana)).toEqual([]);
  server.mailbox.setDown(false);
  expect(await listMailsAfter(HOUR, ana)).toHaveLength(1);
  expect(await listMailsAfter(DAY, ana)).toHaveLength(1);
});

test('a later message in a chat that is still unread leads to another daily e-mail', async () => {
  const couple = await addCouple(server);
  await couple.ben.api.updateSettings({ body: { notifyByEmail: true } });
  await sendMessageToBen(couple);
  expect(await listMailsAfter(HOUR, couple.ben)).toHaveLength(1);
  server.clock.advance(DAY);
  await sendMessageToBen(couple);
  expect(await listMailsAfter(HOUR, couple.ben)).toHaveLength(2);
});

test('two concurrent runs send one daily e-mail', async () => {
  const { ana } = await addCouple(server);
  await ana.api.updateSettings({ body: { notifyByEmail: true } });
  server.clock.advance(HOUR);
  await Promise.all([mailUnreadActivity(server.ctx), mailUnreadActivity(server.ctx)]);
  expect(server.mailbox.mailFor(ana.email)).toHaveLength(1);
});

test('no daily e-mail is sent about a message that has been read', async () => {
  const couple = await addCouple(server);
  const { ben, conversationId } = couple;
  await ben.api.updateSettings({ body: { notifyByEmail: true } });
  await sendMessageToBen(couple);
  const socket = await openSocket(server, ben);
  socket.send({ type: 'read', conversationId, upTo: 1 });
  await socket.settle();
  expect(await listMailsAfter(HOUR, ben)).toEqual([]);
});

test('a stored view notice is hidden once the subscription expires', async () => {
  const [subscriber, viewer] = await Promise.all([addMember(server), addMember(server)]);
  await store.subscribe(subscriber, { expiresAt: later(server.clock.now(), DAY) });
  await viewer.api.recordView({ params: { userId: subscriber.id } });
  expect(await listNotices(subscriber)).toMatchObject([{ kind: 'view' }]);
  server.clock.advance(DAY);
  expect(await listNotices(subscriber)).toEqual([]);
});

test('a page of newer hidden notices does not displace a visible one', async () => {
  const member = await addMember(server);
  const notice = { userId: member.id, title: 'Title', body: 'Body' };
  await notify(server.ctx, { ...notice, kind: 'moderation' });
  server.clock.advance(HOUR);
  // A distinct dateId keeps each notice from replacing the previous one.
  for (let count = 0; count < 50; count++)
    await notify(server.ctx, { ...notice, kind: 'match', dateId: randomUUID() });
  await member.api.updateSettings({ body: { notifyMatches: false } });
  expect(await listNotices(member)).toMatchObject([{ kind: 'moderation' }]);
});
