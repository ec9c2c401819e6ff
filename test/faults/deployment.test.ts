import { SOCKET_CLOSE } from '@second-take/contract';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { earlier, HOUR } from '../../server/src/platform/time';
import { createApiClient } from '../../dev/server/api-client';
import { addCouple } from '../support/couple';
import { clipFile } from '../support/media-fixtures';
import { addMember } from '../support/members';
import { lockRow, waitForBlockedQueries } from '../support/row-locks';
import { someIp } from '../support/server';
import { serverForFile } from '../support/server-for-file';
import { spawnServer } from '../support/server-process';
import { newAddress, PASSWORD } from '../support/sign-up';
import { openSocket } from '../support/socket-client';
import { processed, upload } from '../support/uploads';

// No worker runs on this database unless a test starts one.
const server = await serverForFile({ environment: { ROLE: 'api', DATABASE_POOL_SIZE: '6' } });

const uploadIntro = async (api, member) => upload(api, member, await clipFile(), { kind: 'video' });

/** Alternates `limit` + 1 requests between `servers`, and expects status 429 for the last one only. */
async function expectSharedLimit(servers, limit, sendRequest) {
  const statuses = [];
  for (let index = 0; index <= limit; index++) {
    const result = await sendRequest(servers[index % servers.length]).catch((error) => error);
    statuses.push(result.status);
  }
  expect(statuses.indexOf(429)).toBe(limit);
}

describe('ROLE=api and ROLE=worker in separate processes', () => {
  let apiProcess, workers, couple, benSocket, intro, jobStatesWithoutWorker;

  beforeAll(async () => {
    apiProcess = await spawnServer(server.environment);
    return () => apiProcess.stop();
  });

  beforeAll(async () => {
    couple = await addCouple(server);
    intro = await uploadIntro(apiProcess, couple.ana);
    const scheduledAt = earlier(new Date(), 13 * HOUR).toISOString();
    await couple.ana.api.logDate({ params: { id: couple.matchId }, body: { scheduledAt } });
    benSocket = await openSocket(apiProcess, couple.ben);
    jobStatesWithoutWorker = (await server.ctx.pool.query('select distinct state from pgboss.job')).rows;

    const workerEnvironment = { ...server.environment, ROLE: 'worker' };
    workers = await Promise.all([spawnServer(workerEnvironment), spawnServer(workerEnvironment)]);
    return () => Promise.all(workers.map((worker) => worker.stop()));
  });

  test('an API process leaves jobs in the queue', () => {
    expect(jobStatesWithoutWorker).toEqual([{ state: 'created' }]);
  });

  test('a worker processes what an API process queued', async () => {
    expect(await processed(couple.ana, intro.id)).toMatchObject({ status: 'ready' });
  });

  test('a worker serves no member routes', async () => {
    await expect(createApiClient(workers[0].url, couple.ana).getMe()).rejects.toMatchObject({ status: 404 });
  });

  test('messages cross processes in order, even when a batch exceeds the NOTIFY payload limit', async () => {
    const { ana, ben, conversationId } = await addCouple(server);
    const [sender, recipient] = await Promise.all([openSocket(server, ana), openSocket(apiProcess, ben)]);
    const bodies = Array.from({ length: 10 }, (_, index) => index + '😀'.repeat(999));
    await Promise.all(bodies.map((body) => sender.say(conversationId, body)));
    await expect
      .poll(() => recipient.received('message.new').map(({ message }) => message.body))
      .toEqual(bodies);
  });

  test('a sign-out on one process closes the socket on another', async () => {
    const member = await addMember(server);
    const socket = await openSocket(apiProcess, member);
    await member.api.logOut({ body: member.tokens });
    expect(await socket.closed).toBe(SOCKET_CLOSE.accessEnded);
  });

  test.each([
    { action: 'wrong passwords', endpoint: 'logIn', limit: 10 },
    { action: 'mailed codes', endpoint: 'requestCode', limit: 5 },
    { action: 'wrong codes', endpoint: 'verifyCode', limit: 24 },
    { action: 'sign-ups', endpoint: 'signUp', limit: 20 },
  ])('the limit of $limit $action counts across processes', async ({ endpoint, limit }) => {
    const ip = someIp();
    const body = { email: newAddress(), password: PASSWORD, code: '000000', dob: '1995-06-15' };
    await expectSharedLimit([server, apiProcess], limit, ({ url }) =>
      createApiClient(url, { ip })[endpoint]({ body }),
    );
  });

  test('the limit of 60 uploads counts across processes', async () => {
    const member = await addMember(server);
    // A rejected file counts too, and queues no job.
    const textFile = import.meta.filename;
    await expectSharedLimit([server, apiProcess], 60, (api) =>
      upload(api, member, textFile, { kind: 'photo' }),
    );
  });

  // Last, because it stops the workers: only then is it certain that both have run their scheduled tasks.
  test('two workers that start together send a due reminder once', async () => {
    await Promise.all(workers.map((worker) => worker.stop()));
    // NOTIFY keeps commit order, so this message arrives after everything that the workers published.
    await (await openSocket(server, couple.ana)).say(couple.conversationId, 'marker');
    await benSocket.next('message.new');
    const reminders = benSocket
      .received('notice.new')
      .filter(({ notice }) => notice.kind === 'rating_reminder');
    expect(reminders).toHaveLength(1);
  });
});

describe('SIGTERM with a request, a socket frame and a job in progress', () => {
  let socket, uploader, intro, responseStatus, exitCode;

  const isAcceptingRequests = ({ url }) =>
    fetch(`${url}/support`).then(
      ({ ok }) => ok,
      () => false,
    );

  beforeAll(async () => {
    const [chatCouple, unmatchCouple] = await Promise.all([addCouple(server), addCouple(server)]);
    uploader = await addMember(server);
    intro = await uploadIntro(server, uploader);
    // The locks keep all three operations in progress until the process has begun to shut down.
    const unlockFunctions = await Promise.all([
      lockRow(server, 'media', intro.id),
      lockRow(server, 'matches', chatCouple.matchId),
      lockRow(server, 'matches', unmatchCouple.matchId),
    ]);
    const serverProcess = await spawnServer({ ...server.environment, ROLE: 'all' });
    try {
      socket = await openSocket(serverProcess, chatCouple.ana);
      socket.send({
        type: 'message.send',
        tempId: 'last',
        conversationId: chatCouple.conversationId,
        body: 'hi',
      });
      const response = fetch(`${serverProcess.url}/matches/${unmatchCouple.matchId}`, {
        method: 'DELETE',
        headers: { authorization: `Bearer ${await unmatchCouple.ana.token()}` },
      });
      await waitForBlockedQueries(server, 3);

      serverProcess.child.kill('SIGTERM');
      await vi.waitUntil(async () => !(await isAcceptingRequests(serverProcess)), 30_000);
      await Promise.all(unlockFunctions.map((unlockRow) => unlockRow()));
      responseStatus = (await response).status;
      // Shorter than the keep-alive timeout, so that a connection left open fails the test.
      await vi.waitUntil(() => serverProcess.child.exitCode !== null, 30_000);
    } finally {
      exitCode = await serverProcess.stop('SIGKILL');
    }
  });

  test('the request is answered', () => {
    expect(responseStatus).toBe(204);
  });

  test('the message is acknowledged', () => {
    expect(socket.received('message.ack')).toMatchObject([{ tempId: 'last', state: 'sent' }]);
  });

  test('the socket is told to reconnect', async () => {
    expect(await socket.closed).toBe(SOCKET_CLOSE.restarting);
  });

  test('the job is finished', async () => {
    expect(await uploader.api.getMedia({ params: { id: intro.id } })).toMatchObject({ status: 'ready' });
  });

  test('the process exits with code 0', () => {
    expect(exitCode).toBe(0);
  });
});
