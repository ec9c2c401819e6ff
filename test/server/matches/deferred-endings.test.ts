import { describe, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../../dev/server/free-port';
import { MAX_INLINE_MATCHES } from '../../../server/src/features/matches/reconcile-matches';
import { DAY, later } from '../../../server/src/platform/time';
import { startServer } from '../../../server/src/server';
import { addCouple, addMatch } from '../../support/couple';
import { ENDINGS, suspend } from '../../support/endings';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

// Without a worker, a job stays queued until a test starts one.
const server = await serverForFile({ environment: { ROLE: 'api', DATABASE_POOL_SIZE: '4' } });

async function startWorker() {
  const settings = { ...server.ctx.settings, ROLE: 'worker', PORT: await findFreePort() };
  const worker = await startServer(settings, server.ctx);
  onTestFinished(() => worker.stop());
}

async function waitForJobs() {
  const query = `select from pgboss.job where name = 'reconcile-matches' and state < 'completed'`;
  await expect.poll(async () => (await server.ctx.pool.query(query)).rowCount).toBe(0);
}

/** Ana has one match more than a request updates. Ben has an unread message from her, and a date tomorrow. */
async function addCoupleWithManyMatches() {
  const couple = await addCouple(server);
  const { ana, matchId, conversationId } = couple;
  for (let count = 0; count < MAX_INLINE_MATCHES; count++)
    await addMatch(server, ana, await addMember(server));
  await (await openSocket(server, ana)).say(conversationId, 'hi');
  const scheduledAt = later(server.clock.now(), DAY).toISOString();
  const date = await ana.api.logDate({ params: { id: matchId }, body: { scheduledAt } });
  return { ...couple, date };
}

const listMatches = (member) => member.api.listMatches({ query: {} });

describe.each(['suspension', 'deletion'])('the %s of a member with many matches', (ending) => {
  async function addEndedCouple() {
    const couple = await addCoupleWithManyMatches();
    await ENDINGS[ending](couple, server);
    return couple;
  }

  test('hides the chat, its notices and its upcoming date before the job runs', async () => {
    const { ben } = await addEndedCouple();
    expect(await listMatches(ben)).toEqual({ items: [], nextCursor: null, unreadTotal: 0 });
    expect(await ben.api.listNotices()).toEqual({ items: [] });
    expect(await ben.api.listDates({ query: {} })).toMatchObject({ items: [] });
  });

  test('rejects every use of the match before the job runs', async () => {
    const { ben, matchId, conversationId, date } = await addEndedCouple();
    const socket = await openSocket(server, ben);
    const outcomes = await Promise.allSettled([
      socket.say(conversationId, 'wait'),
      ben.api.getMatch({ params: { id: matchId } }),
      ben.api.listMessages({ params: { id: conversationId }, query: {} }),
      ben.api.logDate({ params: { id: matchId }, body: { scheduledAt: date.scheduledAt } }),
      ben.api.cancelDate({ params: date }),
    ]);
    expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(5).fill('not_found'));
  });

  test('leaves the match and its messages out of the export before the job runs', async () => {
    const couple = await addCoupleWithManyMatches();
    await (await openSocket(server, couple.ben)).say(couple.conversationId, 'hello');
    await ENDINGS[ending](couple, server);
    expect(await couple.ben.api.exportAccount({ query: {} })).toMatchObject({
      matches: [],
      messagesSent: [],
    });
  });

  test('ends the match when the job runs', async () => {
    const { ben, matchId } = await addEndedCouple();
    const socket = await openSocket(server, ben);
    await startWorker();
    expect(await socket.next('match.ended')).toEqual({ type: 'match.ended', matchId });
    expect(await ben.api.listPastMatches({ query: {} })).toMatchObject({ items: [{ id: matchId }] });
  });
});

test('undoing the suspension of a member with many matches restores all of them', async () => {
  const { ana, ben } = await addCoupleWithManyMatches();
  const socket = await openSocket(server, ben);
  await startWorker();
  const undoSuspension = await suspend(server, ana);
  await socket.next('match.ended');
  await undoSuspension();
  await socket.next('matches.restored');
  expect((await listMatches(ana)).items).toHaveLength(MAX_INLINE_MATCHES + 1);
});

test('a suspension that is undone before its job runs ends no match', async () => {
  const { ana, ben } = await addCoupleWithManyMatches();
  const socket = await openSocket(server, ben);
  const undoSuspension = await suspend(server, ana);
  await undoSuspension();
  await startWorker();
  await waitForJobs();
  expect(socket.received('match.ended')).toEqual([]);
  expect((await listMatches(ana)).items).toHaveLength(MAX_INLINE_MATCHES + 1);
});
