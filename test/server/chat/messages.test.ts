import { randomUUID } from 'node:crypto';
import { ServerEvent } from '@second-take/contract';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { insertMessage } from '../../../server/src/features/chat/store-message';
import { addCouple, addMatch } from '../../support/couple';
import { addMember } from '../../support/members';
import { lockRow, waitForBlockedQueries } from '../../support/row-locks';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const server = await serverForFile();
afterEach(() => vi.restoreAllMocks());

async function chatting() {
  const couple = await addCouple(server);
  const [hers, his] = await Promise.all([openSocket(server, couple.ana), openSocket(server, couple.ben)]);
  const history = (member = couple.ana, query = {}) =>
    member.api.listMessages({ params: { id: couple.conversationId }, query });
  return { ...couple, hers, his, history };
}

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a message goes from sent to delivered to read', async () => {
  const { ana, ben, hers, his, conversationId, history } = await chatting();
  const ack = await hers.trySay(conversationId, '  hi\r\nthere ', 'first');
  expect(ack).toMatchObject({
    state: 'sent',
    message: { id: ack.id, seq: 1, body: 'hi\nthere', senderId: ana.id },
  });
  expect((await his.next('message.new')).message).toEqual({ ...ack.message, tempId: undefined });
  expect(await ben.api.listMatches({ query: {} })).toMatchObject({
    unreadTotal: 1,
    items: [{ unreadCount: 1, lastMessage: { id: ack.id } }],
  });

  for (const state of ['delivered', 'read']) {
    his.send({ type: state, conversationId, upTo: 1 });
    expect(await hers.next('message.state')).toEqual({
      type: 'message.state',
      conversationId,
      upTo: 1,
      state,
    });
    expect((await history()).items).toMatchObject([{ state, tempId: 'first' }]);
  }
  expect((await ben.api.listMatches({ query: {} })).unreadTotal).toBe(0);
  for (const event of [...hers.events, ...his.events]) expect(ServerEvent.parse(event)).toEqual(event);
});

test('receipts never run backwards, nor ahead of what was sent', async () => {
  const { hers, his, conversationId, history } = await chatting();
  await hers.say(conversationId, 'one');
  his.send({ type: 'read', conversationId, upTo: 2 ** 31 - 1 });
  his.send({ type: 'delivered', conversationId, upTo: 1 });
  his.send({ type: 'read', conversationId, upTo: 0 });
  await his.settle();
  await hers.say(conversationId, 'two');
  expect(hers.received('message.state')).toMatchObject([{ upTo: 1, state: 'read' }]);
  expect(await history()).toMatchObject({
    items: [{ state: 'read' }, { state: 'sent' }],
    readUpTo: 1,
    deliveredUpTo: 1,
  });
});

test('every other device hears of a message and of its being read', async () => {
  const { ana, ben, hers, his, conversationId } = await chatting();
  const [herTablet, hisTablet] = await Promise.all([openSocket(server, ana), openSocket(server, ben)]);
  hers.send({ type: 'typing', conversationId });
  await hers.say(conversationId, 'hi', 'mine');
  his.send({ type: 'read', conversationId, upTo: 1 });
  expect(await hisTablet.next('conversation.read')).toMatchObject({ conversationId, upTo: 1 });
  expect(hisTablet.received('typing')).toEqual([{ type: 'typing', conversationId }]);
  expect(hisTablet.received('message.new')).toHaveLength(1);
  expect(await herTablet.next('message.new')).toMatchObject({ message: { tempId: 'mine' } });
  await hers.settle();
  expect([...hers.received('message.new'), ...herTablet.received('typing')]).toEqual([]);
});

test('a resend after a lost ack leaves one copy, in order', async () => {
  const { ana, hers, his, conversationId, history } = await chatting();
  hers.wire.pause();
  hers.send({ type: 'message.send', conversationId, tempId: 'a', body: 'one' });
  const { message } = await his.next('message.new');
  hers.wire.terminate();
  his.send({ type: 'read', conversationId, upTo: 1 });
  await his.settle();

  const again = await openSocket(server, ana);
  expect(await again.trySay(conversationId, 'one', 'a')).toMatchObject({ id: message.id, state: 'read' });
  await again.say(conversationId, 'two', 'b');
  await his.settle();
  expect(his.received('message.new').map((event) => event.message.body)).toEqual(['one', 'two']);
  expect((await history()).items).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test('the same queue sent on three sockets at once is stored once, without gaps', async () => {
  const { ana, conversationId, history } = await chatting();
  const sockets = await Promise.all([1, 2, 3].map(() => openSocket(server, ana)));
  await Promise.all(
    sockets.flatMap((socket) => numbers(1, 30).map((n) => socket.say(conversationId, `${n}`, `t${n}`))),
  );
  expect((await history()).items).toMatchObject(numbers(1, 30).map((seq) => ({ seq, body: `${seq}` })));
});

test('a tempId already used in another chat is refused, not swallowed', async () => {
  const { ana, hers, conversationId } = await chatting();
  const second = await addMatch(server, ana, await addMember(server));
  await hers.say(conversationId, 'hi', 'same');
  await expect(hers.say(second.conversationId, 'hello', 'same')).rejects.toMatchObject({ field: 'tempId' });
});

test('unread counts agree with the messages under any mix of sending and reading', async () => {
  const step = fc.record({ who: fc.nat(1), readUpTo: fc.option(fc.nat(20), { freq: 2 }) });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const { ana, ben, hers, his, conversationId, history } = await chatting();
      for (const { who, readUpTo } of steps) {
        [hers, his][who].send(
          readUpTo === null
            ? { type: 'message.send', conversationId, tempId: randomUUID(), body: 'x' }
            : { type: 'read', conversationId, upTo: readUpTo },
        );
      }
      await Promise.all([hers.settle(), his.settle()]);
      for (const member of [ana, ben]) {
        const { items } = await history(member);
        expect(items).toHaveLength(steps.filter(({ readUpTo }) => readUpTo === null).length);
        const unread = items.filter(({ senderId, state }) => senderId !== member.id && state !== 'read');
        expect((await member.api.listMatches({ query: {} })).unreadTotal).toBe(unread.length);
      }
    }),
    { seed: 5, numRuns: 10 },
  );
});

test('history comes in pages, in both directions', async () => {
  const { ana, hers, conversationId, history } = await chatting();
  await Promise.all(numbers(1, 110).map((n) => hers.say(conversationId, `${n}`)));
  for (const [query, from, to, hasMore] of [
    [{}, 61, 110, true],
    [{ before: 61 }, 11, 60, true],
    [{ before: 51 }, 1, 50, false],
    [{ before: 0 }, 1, 0, false],
    [{ after: 0 }, 1, 50, true],
    [{ after: 60 }, 61, 110, false],
    [{ after: 2 ** 31 - 1 }, 1, 0, false],
    [{ after: 3, before: 7 }, 4, 6, false],
  ]) {
    const page = await history(ana, query);
    expect([page.items.map(({ seq }) => seq), page.hasMore]).toEqual([numbers(from, to), hasMore]);
  }
});

test('a bad message is refused with its reason, and the queue behind it carries on', async () => {
  const { hers, conversationId } = await chatting();
  const strangers = await addCouple(server);
  const acks = await Promise.all([
    hers.trySay(conversationId, ' \n '),
    hers.trySay(conversationId, 'a'.repeat(1001)),
    hers.trySay(conversationId, 'nul\0'),
    hers.trySay('nonsense', 'hi'),
    hers.trySay(conversationId, 'hi', ''),
    hers.trySay(strangers.conversationId, 'hi'),
    hers.trySay(conversationId, '😀'.repeat(1000)),
  ]);
  expect(acks).toMatchObject([
    { state: 'failed', id: null, error: { code: 'invalid', message: 'Write a message first.' } },
    { error: { message: 'Keep it to 1,000 characters.' } },
    { error: { field: 'body' } },
    { error: { field: 'conversationId' } },
    { error: { field: 'tempId' } },
    { error: { code: 'not_found' } },
    { state: 'sent', message: { seq: 1 } },
  ]);
});

test('a stranger can neither read, mark nor type in a conversation', async () => {
  const { hers, conversationId, history } = await chatting();
  await hers.say(conversationId, 'private');
  const stranger = await addMember(server);
  const theirs = await openSocket(server, stranger);
  for (const type of ['typing', 'delivered', 'read']) {
    theirs.send({ type, conversationId, upTo: 1 });
    expect((await theirs.next('error')).error.code).toBe('not_found');
  }
  await expect(history(stranger)).rejects.toMatchObject({ status: 404 });
  expect((await history()).items).toMatchObject([{ state: 'sent' }]);
});

test('the 121st message in a minute is delayed, and none overtakes it', async () => {
  const { ana, hers, conversationId, history } = await chatting();
  await Promise.all(numbers(1, 120).map((n) => hers.say(conversationId, `${n}`)));
  const { error } = await hers.trySay(conversationId, 'delayed', 'a');
  expect(error).toMatchObject({ code: 'too_fast', message: expect.stringContaining('Try again in') });
  expect(error.retryAfterSec).toBeGreaterThan(0);

  vi.spyOn(server.ctx.limits, 'spend').mockResolvedValue();
  await expect(hers.say(conversationId, 'behind it', 'b')).rejects.toMatchObject({ code: 'too_fast' });
  await Promise.all([hers.say(conversationId, 'delayed', 'a'), hers.say(conversationId, 'behind it', 'b')]);
  expect((await history(ana, { after: 120 })).items).toMatchObject([
    { body: 'delayed' },
    { body: 'behind it' },
  ]);
});

test('a delayed message that is never resent holds up only its own chat, and not for long', async () => {
  const { ana, hers, conversationId } = await chatting();
  const second = await addMatch(server, ana, await addMember(server));
  vi.spyOn(server.ctx.limits, 'spend').mockRejectedValueOnce(new Error('A passing fault'));
  await expect(hers.say(conversationId, 'discarded')).rejects.toMatchObject({ code: 'internal' });
  await expect(hers.say(conversationId, 'next', 'b')).rejects.toMatchObject({ code: 'too_fast' });
  await hers.say(second.conversationId, 'elsewhere');
  server.clock.advance(5000);
  expect(await hers.say(conversationId, 'next', 'b')).toMatchObject({ seq: 1 });
});

test('a message whose commit went unconfirmed reaches the other person on its resend, and stays out of the log', async () => {
  const { hers, his, conversationId } = await chatting();
  const query = server.ctx.pool.query.bind(server.ctx.pool);
  const cut = vi.spyOn(server.ctx.pool, 'query').mockImplementation(async (statement, values) => {
    const result = await query(statement, values);
    if (statement.name !== 'insert messages') return result;
    throw Object.assign(new Error('Connection terminated'), { detail: statement.values });
  });
  await expect(hers.say(conversationId, 'a secret', 'a')).rejects.toMatchObject({ code: 'internal' });
  cut.mockRestore();
  await hers.say(conversationId, 'a secret', 'a');
  expect((await his.next('message.new')).message).toMatchObject({ seq: 1, body: 'a secret' });
  expect(server.logLines.join()).toContain('frame failed');
  expect(server.logLines.join()).not.toContain('a secret');
});

test('a locked match delays only its own messages', async () => {
  const [lockedChat, otherChat] = await Promise.all([chatting(), chatting()]);
  const unlockRow = await lockRow(server, 'matches', lockedChat.matchId);
  const delayedMessage = lockedChat.hers.say(lockedChat.conversationId, 'delayed');
  await waitForBlockedQueries(server, 1);
  expect(await otherChat.hers.say(otherChat.conversationId, 'immediate')).toMatchObject({ seq: 1 });
  await unlockRow();
  expect(await delayedMessage).toMatchObject({ seq: 1 });
});

test('any concurrent drafts are stored once per sender and tempId, and each caller gets its own row', async () => {
  const { ana, ben, conversationId } = await addCouple(server);
  const cleo = await addMember(server);
  const secondConversationId = (await addMatch(server, ana, cleo)).conversationId;
  const authors = fc.constantFrom(
    { senderId: ana.id, conversationId },
    { senderId: ben.id, conversationId },
    { senderId: ana.id, conversationId: secondConversationId },
    { senderId: cleo.id, conversationId: secondConversationId },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(authors, fc.nat(2)), { minLength: 3, maxLength: 12 }),
      async (sends) => {
        const runId = randomUUID();
        const drafts = sends.map(([author, key], index) => ({
          ...author,
          tempId: `${runId} ${key}`,
          body: `{"${index}",\\}`,
        }));
        const results = await Promise.all(drafts.map((draft) => insertMessage(server.ctx, draft)));

        const rows = await server.db
          .selectFrom('messages')
          .selectAll()
          .where('tempId', 'like', `${runId}%`)
          .execute();
        expect(rows).toHaveLength(new Set(drafts.map(({ senderId, tempId }) => senderId + tempId)).size);
        expect(results.filter(Boolean)).toHaveLength(rows.length);
        for (const row of rows) expect(results).toContainEqual(expect.objectContaining(row));
      },
    ),
    { seed: 9, numRuns: 25 },
  );
});
