import { once } from 'node:events';
import { SOCKET_CLOSE } from '@second-take/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startSignIn } from '../../../server/src/features/accounts';
import { inTransaction } from '../../../server/src/platform/context';
import { MINUTE } from '../../../server/src/platform/time';
import { addCouple } from '../../support/couple';
import { suspend } from '../../support/endings';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { newAddress, signUp } from '../../support/sign-up';
import { openSocket, socketUrl } from '../../support/socket-client';

const server = await serverForFile();

test('the handshake takes a member’s token in the header or as a subprotocol, never in the address', async () => {
  const token = await (await addMember(server)).token();
  const browser = new WebSocket(socketUrl(server.url), ['bearer', token]);
  await once(browser, 'open');
  expect(browser.protocol).toBe('bearer');

  await expect(once(new WebSocket(`${socketUrl(server.url)}?token=${token}`), 'open')).rejects.toThrow('401');
  await expect(openSocket(server, 'nonsense')).rejects.toThrow('401');
  await expect(openSocket(server, (await signUp(server, newAddress())).accessToken)).rejects.toThrow('403');
  expect(server.logLines.join()).not.toContain(token);
});

test('an upgrade at a media link is refused without logging its signature', async () => {
  const { url } = (await (await addMember(server)).api.getMe()).profile.video;
  await expect(once(new WebSocket(url), 'open')).rejects.toThrow('404');
  expect(server.logLines.join()).not.toContain('signature=');
});

test('a socket closes when its token expires', async () => {
  const socket = await openSocket(server, await addMember(server));
  server.clock.advance(15 * MINUTE);
  expect(await socket.closed).toBe(SOCKET_CLOSE.tokenExpired);
});

test('signing out closes that sign-in’s socket, and a suspension closes the rest', async () => {
  const ana = await addMember(server);
  const phone = await openSocket(server, ana);
  const { accessToken } = await startSignIn(server.ctx, ana.id);
  const tablet = await openSocket(server, accessToken);
  await ana.api.logOut({ body: ana.tokens });
  expect(await phone.closed).toBe(SOCKET_CLOSE.accessEnded);
  await tablet.settle();

  await suspend(server, ana);
  expect(await tablet.closed).toBe(SOCKET_CLOSE.accessEnded);
  await expect(openSocket(server, accessToken)).rejects.toThrow('403');
});

test('an eleventh socket replaces the oldest', async () => {
  const ana = await addMember(server);
  const oldest = await openSocket(server, ana);
  const others = await Promise.all(Array.from({ length: 10 }, () => openSocket(server, ana)));
  expect(await oldest.closed).toBe(SOCKET_CLOSE.replaced);
  await Promise.all(others.map((socket) => socket.settle()));
});

test('the heartbeat drops a dead link and keeps a quiet one', async () => {
  const ana = await addMember(server);
  const [quiet, dead] = await Promise.all([
    openSocket(server, ana),
    openSocket(server, ana, { autoPong: false }),
  ]);
  server.clock.advance(MINUTE);
  await Promise.all([once(quiet.wire, 'ping'), once(dead.wire, 'ping')]);
  // The answer to this shows that the server has read the pong before it.
  quiet.wire.ping();
  await once(quiet.wire, 'pong');
  server.clock.advance(MINUTE);
  expect(await dead.closed).toBe(1006);
  await quiet.settle();
});

test('a malformed frame gets an error and the socket carries on; an oversized one closes it', async () => {
  const socket = await openSocket(server, await addMember(server));
  const frames = [
    '',
    '{',
    'null',
    '[]',
    '{"type":"match.new"}',
    '{"type":"message.send"}',
    '{"type":"read"}',
  ];
  for (const frame of [...frames, Buffer.from([255, 0]), '['.repeat(60_000)]) {
    socket.wire.send(frame);
    expect((await socket.next('error')).error.code).toBe('invalid');
  }
  socket.wire.send('x'.repeat(70_000));
  expect(await socket.closed).toBe(1009);
});

test('typing is passed on 120 times a minute at most', async () => {
  const { ana, ben, conversationId } = await addCouple(server);
  const [hers, his] = await Promise.all([openSocket(server, ana), openSocket(server, ben)]);
  for (let count = 0; count < 125; count++) hers.send({ type: 'typing', conversationId });
  await hers.say(conversationId, 'at last');
  await his.next('message.new');
  expect(his.received('typing')).toHaveLength(120);
});

test('the recipient of an event is told to catch up when the connection is lost at commit', async () => {
  const member = await addMember(server);
  const socket = await openSocket(server, member);
  const transaction = inTransaction(server.ctx, async (tx) => {
    tx.signal({ type: 'event', to: [member.id], event: { type: 'me.changed' } });
    const { rows } = await sql`select pg_backend_pid() as pid`.execute(tx.db);
    await server.ctx.pool.query('select pg_terminate_backend($1, 10000)', [rows[0].pid]);
  });
  await expect(transaction).rejects.toThrow();
  expect(await socket.closed).toBe(SOCKET_CLOSE.catchUp);
});

test('a transaction that rolls back sends no event', async () => {
  const member = await addMember(server);
  const socket = await openSocket(server, member);
  const transaction = inTransaction(server.ctx, async (tx) => {
    tx.signal({ type: 'event', to: [member.id], event: { type: 'me.changed' } });
    throw new Error('Rolled back');
  });
  await expect(transaction).rejects.toThrow('Rolled back');
  await socket.settle();
  expect(socket.events).toEqual([{ type: 'pong' }]);
});
