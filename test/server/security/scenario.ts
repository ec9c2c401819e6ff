import { randomUUID } from 'node:crypto';
import { endpoints, toRequest } from '@second-take/contract';
import { DAY } from '../../../server/src/platform/time';
import { addMatch } from '../../support/couple';
import { addMember } from '../../support/members';
import { someIp } from '../../support/server';
import { decideReport, fileReport } from '../safety/helpers';

async function addMatchWithDates(server, first, second) {
  const { matchId, conversationId } = await addMatch(server, first, second);
  async function logDate(offsetMs) {
    const scheduledAt = new Date(server.clock.now().getTime() + offsetMs).toISOString();
    return (await first.api.logDate({ params: { id: matchId }, body: { scheduledAt } })).id;
  }
  return { matchId, conversationId, pastDateId: await logDate(-DAY), futureDateId: await logDate(DAY) };
}

async function addSecondPhoto(server, member) {
  const firstPhoto = await server.db
    .selectFrom('media')
    .select(['userId', 'kind', 'status', 'width', 'height', 'thumbhash', 'faceDetected', 'createdAt'])
    .where('id', '=', member.photoId)
    .executeTakeFirstOrThrow();
  const id = randomUUID();
  await server.db
    .insertInto('media')
    .values({ ...firstPhoto, id, storageKey: id })
    .execute();
  return id;
}

/**
 * One caller for each role, and the ids of the owner's resources. `blocked` had a match with the owner
 * before the block, and `blockedIds` refers to that match.
 */
export async function createScenario(server) {
  const [owner, partner, stranger, blocked, suspended, unconfirmed, passed] = await Promise.all(
    Array.from({ length: 7 }, () => addMember(server)),
  );
  const moderator = await addMember(server, { role: 'moderator' });
  await server.db.updateTable('users').set({ confirmedAt: null }).where('id', '=', unconfirmed.id).execute();
  await owner.api.verifySubscription({ body: { receipt: `sample:monthly:${owner.id}` } });
  await owner.api.swipe({ body: { toUserId: passed.id, action: 'pass' } });
  const suspension = await decideReport(moderator, await fileReport(partner, suspended), 'suspend');

  const ids = {
    ...(await addMatchWithDates(server, owner, partner)),
    userId: owner.id,
    photoIds: [owner.photoId, await addSecondPhoto(server, owner)],
    videoId: owner.videoId,
    reportId: await fileReport(partner, passed),
    actionId: suspension.id,
  };
  const blockedIds = { ...ids, ...(await addMatchWithDates(server, owner, blocked)) };
  await owner.api.block({ body: { userId: blocked.id } });
  const callers = { signedOut: undefined, unconfirmed, suspended, stranger, blocked, moderator, owner };
  return { callers, ids, blockedIds };
}

/** Sends `input` without validating it. `input.body` is sent as JSON unless it is `FormData`. */
export async function sendRequest(server, caller, endpointName, input) {
  const { method, url, body } = toRequest(endpoints[endpointName], input);
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + url, {
    method,
    headers: {
      'x-forwarded-for': someIp(),
      ...(isJson && { 'content-type': 'application/json' }),
      ...(caller && { authorization: `Bearer ${await caller.token()}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, text: await response.text() };
}
