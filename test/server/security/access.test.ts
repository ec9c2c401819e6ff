import { subscribe } from 'node:diagnostics_channel';
import { ClientEvent, endpoints } from '@second-take/contract';
import { expect, test } from 'vitest';
import { sampleReceiptVerifier } from '../../../dev/server/sample-receipts';
import { linksTo } from '../../../server/src/features/media/links';
import { facelessPhotoFile } from '../../support/media-fixtures';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';
import { uploadAndWait } from '../../support/uploads';
import { fetchStatus } from '../safety/helpers';
import { ROLES, ROUTE_ACCESS, SOCKET_ACCESS } from './access-table';
import { createScenario, sendRequest } from './scenario';

const registeredRoutes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    registeredRoutes.push(...[method].flat().map((name) => `${name} ${url}`));
  }),
);

const server = await serverForFile({
  adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => new Date() }) },
});

const keyByRole = (values) => Object.fromEntries(ROLES.map((role, index) => [role, values[index]]));

test('the access table covers every registered route', () => {
  const tableRoutes = Object.keys(ROUTE_ACCESS).map(
    (name) => `${endpoints[name].method} ${endpoints[name].path}`,
  );
  const separatelyTestedRoutes = ['GET /ws', 'GET /files/:mediaId/:file'];
  const servedRoutes = registeredRoutes.filter((route) => !/^(HEAD|OPTIONS) /.test(route));
  expect(servedRoutes.sort()).toEqual([...tableRoutes, ...separatelyTestedRoutes].sort());
});

test('the access table covers every client event', () => {
  const eventTypes = ClientEvent.options.map(({ shape }) => shape.type.value);
  expect(Object.keys(SOCKET_ACCESS).sort()).toEqual(eventTypes.sort());
});

test.each(Object.entries(ROUTE_ACCESS))('route %s', async (name, [expectedStatuses, buildInput]) => {
  const { callers, ids, blockedIds } = await createScenario(server);
  const statuses = [];
  for (const role of ROLES) {
    const input = buildInput(role === 'blocked' ? blockedIds : ids);
    statuses.push((await sendRequest(server, callers[role], name, input)).status);
  }
  expect(keyByRole(statuses)).toEqual(keyByRole(expectedStatuses));
});

/** Returns the HTTP status of a rejected handshake, the error code of a rejected event, or `accepted`. */
async function sendEvent(caller, event) {
  let socket;
  try {
    socket = await openSocket(server, caller ?? '');
  } catch (error) {
    return Number(/\d{3}$/.exec(error.message)[0]);
  }
  socket.send(event);
  await socket.settle();
  await socket.close();
  return socket.events.find(({ error }) => error)?.error.code ?? 'accepted';
}

test.each(Object.entries(SOCKET_ACCESS))('socket event %s', async (type, [expectedResults, buildFields]) => {
  const { callers, ids, blockedIds } = await createScenario(server);
  const results = [];
  for (const role of ROLES) {
    results.push(
      await sendEvent(callers[role], { type, ...buildFields(role === 'blocked' ? blockedIds : ids) }),
    );
  }
  expect(keyByRole(results)).toEqual(keyByRole(expectedResults));
});

test('media links', async () => {
  const { callers } = await createScenario(server);
  const photo = await uploadAndWait(server, callers.owner, await facelessPhotoFile(), { kind: 'photo' });
  const fetchAs = (role) => fetchStatus(linksTo(server.ctx, photo.id, callers[role].id)('small.webp'));

  // Signed-out and unconfirmed callers cannot obtain a signature.
  expect({
    unsigned: await fetchStatus(photo.url.split('?')[0]),
    suspended: await fetchAs('suspended'),
    stranger: await fetchAs('stranger'),
    blocked: await fetchAs('blocked'),
    moderator: await fetchAs('moderator'),
    owner: await fetchAs('owner'),
  }).toEqual({ unsigned: 404, suspended: 404, stranger: 200, blocked: 404, moderator: 200, owner: 200 });
});
