import { SOCKET_CLOSE } from '@second-take/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../../dev/server/api-client';
import { addCouple } from '../support/couple';
import { addMember } from '../support/members';
import { serverForFile } from '../support/server-for-file';
import { spawnServer } from '../support/server-process';
import { newAddress, PASSWORD } from '../support/sign-up';
import { openSocket } from '../support/socket-client';
import {
  type Burst,
  disconnectClients,
  expectClientsHaveEveryMessage,
  expectEveryLikeChargedOnce,
  expectEveryLikeMatchedOnce,
  expectMessagesStoredOnceInOrder,
  runBurst,
} from './support/burst';
import {
  runWithConnectionsRefused,
  terminateAllConnections,
  terminateListeners,
} from './support/database-faults';
import { ReconnectingClient } from './support/reconnecting-client';

// Two API processes on one database: this one, and a child process.
const server = await serverForFile({ environment: { ROLE: 'api', DATABASE_POOL_SIZE: '4' } });
const apiProcess = await spawnServer(server.environment);
afterAll(() => apiProcess.stop());

const getHealthStatus = async ({ url }) => (await fetch(`${url}/health`)).status;

async function waitUntilHealthy() {
  for (const api of [server, apiProcess]) await expect.poll(() => getHealthStatus(api)).toBe(200);
}

describe('SMTP is down', () => {
  async function runWithSmtpDown(work) {
    server.mailbox.setDown(true);
    return work().finally(() => server.mailbox.setDown(false));
  }

  test('a code request is refused as unavailable', async () => {
    const requestCode = () => createApiClient(apiProcess.url).requestCode({ body: { email: newAddress() } });
    await expect(runWithSmtpDown(requestCode)).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('an account created during the outage can be confirmed after it', async () => {
    const email = newAddress();
    const { accessToken } = await runWithSmtpDown(() =>
      createApiClient(apiProcess.url).signUp({ body: { email, password: PASSWORD, dob: '1995-06-15' } }),
    );
    const api = createApiClient(apiProcess.url, { token: accessToken });
    await api.requestCode({ body: { email } });
    const tokens = await api.verifyCode({ body: { email, code: server.mailbox.latestCode(email) } });
    expect(await server.client(tokens.accessToken).listNotices()).toEqual({ items: [] });
  });
});

describe('a client never reads its socket', () => {
  const MAX_FRAME_COUNT = 2000;
  let couple, anaSocket, benSocket;

  beforeAll(async () => {
    couple = await addCouple(server);
    anaSocket = await openSocket(apiProcess, couple.ana);
    benSocket = await openSocket(apiProcess, couple.ben);
    benSocket.wire.pause();
    await anaSocket.say(couple.conversationId, 'before');
    // The refusal of this frame echoes its 60 KB tempId, which soon fills the kernel's socket buffers.
    const frame = JSON.stringify({ type: 'message.send', tempId: 'x'.repeat(60_000) });
    for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
      const writeError = await new Promise((resolve) => benSocket.wire.send(frame, resolve));
      if (writeError) break;
    }
    await anaSocket.say(couple.conversationId, 'after');
  });

  test('the server disconnects it', () => {
    expect(benSocket.wire.readyState).not.toBe(benSocket.wire.OPEN);
  });

  test('the messages that it did not read are in its history', async () => {
    const { items } = await couple.ben.api.listMessages({ params: { id: couple.conversationId }, query: {} });
    expect(items).toMatchObject([
      { body: 'before', state: 'sent' },
      { body: 'after', state: 'sent' },
    ]);
  });
});

describe('an API process is killed during a burst of messages and swipes', () => {
  let burst: Burst;

  beforeAll(async () => {
    const killedProcess = await spawnServer(server.environment);
    burst = await runBurst(server, {
      getAnaUrl: () => (killedProcess.child.killed ? apiProcess.url : killedProcess.url),
      getBenUrl: () => apiProcess.url,
      injectFault: () => killedProcess.stop('SIGKILL'),
    }).finally(() => killedProcess.stop('SIGKILL'));
    return () => disconnectClients(burst);
  });

  test('every message is stored once, in order', () => expectMessagesStoredOnceInOrder(burst));
  test('both clients get every message', () => expectClientsHaveEveryMessage(burst));
  test('every like makes one match', () => expectEveryLikeMatchedOnce(burst));
  test('every like is charged once', () => expectEveryLikeChargedOnce(burst));
  test('clients of the other processes are told to catch up', async () => {
    await expect.poll(() => burst.benClient.closeCodes).toContain(SOCKET_CLOSE.catchUp);
  });
});

describe('every database connection is cut during a burst of messages and swipes', () => {
  let burst: Burst;

  beforeAll(async () => {
    burst = await runBurst(server, {
      getAnaUrl: () => apiProcess.url,
      getBenUrl: () => server.url,
      injectFault: () => terminateAllConnections(server.database),
    });
    return () => disconnectClients(burst);
  });

  test('every message is stored once, in order', () => expectMessagesStoredOnceInOrder(burst));
  test('both clients get every message', () => expectClientsHaveEveryMessage(burst));
  test('every like makes one match', () => expectEveryLikeMatchedOnce(burst));
  test('every like is charged once', () => expectEveryLikeChargedOnce(burst));
  test('both processes become healthy again', waitUntilHealthy);
});

describe('Discover in one process shows a member who unpaused through another', () => {
  // Pausing would prove nothing: a paused member's card is withheld even if the candidate index is stale.
  const setPaused = (member, paused) => member.api.updateSettings({ body: { paused } });

  async function listDeckIds(member) {
    const { items } = await createApiClient(apiProcess.url, member).discover();
    return items.map(({ userId }) => userId);
  }

  /** `position` must be out of range of every other member. */
  async function addViewerAndPausedMember(position) {
    const [viewer, member] = await Promise.all([
      addMember(server, { position }),
      addMember(server, { position }),
    ]);
    await setPaused(member, true);
    expect(await listDeckIds(viewer)).toEqual([]);
    return { viewer, member };
  }

  test('in the next request', async () => {
    const { viewer, member } = await addViewerAndPausedMember({ lat: 0, lng: 60 });
    await setPaused(member, false);
    expect(await listDeckIds(viewer)).toEqual([member.id]);
  });

  test('after every database connection was cut', async () => {
    const { viewer, member } = await addViewerAndPausedMember({ lat: 0, lng: 120 });
    const countFailedSyncs = () => apiProcess.output().split('candidate index not synced').length - 1;
    const initialCount = countFailedSyncs();
    await runWithConnectionsRefused(server.database, async () => {
      await terminateAllConnections(server.database);
      await expect.poll(countFailedSyncs).toBeGreaterThan(initialCount);
    });
    await setPaused(member, false);
    expect(await listDeckIds(viewer)).toEqual([member.id]);
  });
});

describe('the listeners cannot reconnect for a while', () => {
  test('/health is 503 until they do, although pooled connections still work', async () => {
    await waitUntilHealthy();
    await runWithConnectionsRefused(server.database, async () => {
      await terminateListeners(server.database);
      await expect.poll(() => getHealthStatus(apiProcess)).toBe(503);
    });
    await expect.poll(() => getHealthStatus(apiProcess)).toBe(200);
  });

  test('a message sent meanwhile reaches a client of another process', async () => {
    const { ana, ben, conversationId } = await addCouple(server);
    const anaClient = new ReconnectingClient(() => server.url, ana, conversationId);
    const benClient = new ReconnectingClient(() => apiProcess.url, ben, conversationId);
    await waitUntilHealthy();
    await Promise.all([anaClient.connect(), benClient.connect()]);

    await runWithConnectionsRefused(server.database, async () => {
      await terminateListeners(server.database);
      await anaClient.sendMessages(['unpublished']);
    });
    await expect.poll(() => benClient.listMessages()).toMatchObject([{ body: 'unpublished' }]);
    await Promise.all([anaClient.disconnect(), benClient.disconnect()]);
  });
});

test('/health is 503 while the database is unreachable, and 200 afterwards', async () => {
  await waitUntilHealthy();
  await runWithConnectionsRefused(server.database, async () => {
    await terminateAllConnections(server.database);
    await expect.poll(() => getHealthStatus(apiProcess)).toBe(503);
  });
  await expect.poll(() => getHealthStatus(apiProcess)).toBe(200);
});
