import { Card } from '@second-take/contract';
import { describe, expect, test } from 'vitest';
import { sampleReceiptVerifier } from '../../../dev/server/sample-receipts';
import { HOUR } from '../../../server/src/platform/time';
import { facelessPhotoFile } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { join, PASSWORD } from '../../support/sign-up';
import { openSocket } from '../../support/socket-client';
import { uploadAndWait } from '../../support/uploads';
import { createMarker, fetchStatus, fileReport } from '../safety/helpers';

const server = await serverForFile({
  adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => server.clock.now() }) },
});

const EXACT_POSITION = { lat: 38.761234, lng: -9.194321 };
const MESSAGE_TEXT = createMarker();
const REPORT_NOTE = createMarker();

/** Ana uses every feature with Ben and Cy. Returns all responses and socket events that she received. */
async function recordJourney() {
  const privateFields = { dob: '1991-07-23', preferences: { ageMin: 21, ageMax: 77, maxKm: 233 } };
  const [ben, cy] = [await addMember(server, privateFields), await addMember(server, privateFields)];
  const ana = await addMember(server);
  const responses = [];
  async function callAsAna(name, input?) {
    const response = await ana.api[name](input).catch((error) => ({ ...error, message: error.message }));
    responses.push(response);
    return response;
  }
  async function readAllLists() {
    const names = [
      'getMe',
      'discover',
      'listMatches',
      'listPastMatches',
      'listDates',
      'listViews',
      'listNotices',
      'listBlocks',
      'exportAccount',
    ];
    for (const name of names) await callAsAna(name);
  }
  const [anaSocket, benSocket] = [await openSocket(server, ana), await openSocket(server, ben)];

  for (const other of [ben, cy]) {
    await other.api.setLocation({ body: EXACT_POSITION });
    await other.api.recordView({ params: { userId: ana.id } });
  }
  await uploadAndWait(server, ben, await facelessPhotoFile(), { kind: 'photo' });
  await ben.api.swipe({ body: { toUserId: ana.id, action: 'like' } });
  await cy.api.swipe({ body: { toUserId: ana.id, action: 'pass' } });
  await readAllLists();

  await callAsAna('verifySubscription', { body: { receipt: 'sample:monthly:ana' } });
  const card = await callAsAna('getProfile', { params: { userId: ben.id } });
  await fetchStatus(card.photos[1].url);
  await callAsAna('swipe', { body: { toUserId: cy.id, action: 'like' } });
  const { match } = await callAsAna('swipe', { body: { toUserId: ben.id, action: 'like' } });
  await benSocket.say(match.conversationId, MESSAGE_TEXT);
  await anaSocket.trySay(match.conversationId, MESSAGE_TEXT.repeat(100));
  await callAsAna('listMessages', { params: { id: match.conversationId } });

  const scheduledAt = new Date(server.clock.now().getTime() - 13 * HOUR).toISOString();
  const date = await ben.api.logDate({ params: { id: match.id }, body: { scheduledAt } });
  await ben.api.rateDate({ params: { id: date.id }, body: { answer: 'maybe' } });
  await server.runChores();
  await callAsAna('rateDate', { params: { id: date.id }, body: { answer: 'yes' } });
  await readAllLists();

  await fileReport(ben, ana, 'harassment', REPORT_NOTE);
  await ben.api.block({ body: { userId: ana.id } });
  await anaSocket.next('match.ended');
  await callAsAna('getProfile', { params: { userId: ben.id } });
  await readAllLists();
  return { ana, ben, cy, mediaUrl: card.photos[1].url, received: [...responses, ...anaSocket.events] };
}

const collectObjects = (value) =>
  value !== null && typeof value === 'object' ? [value, ...Object.values(value).flatMap(collectObjects)] : [];

const { ana, ben, cy, mediaUrl, received } = await recordJourney();

describe('the data that one member receives', () => {
  const json = JSON.stringify(received);
  const objects = collectObjects(received);

  test('describes other members with exactly the fields of a Card', () => {
    const cards = objects.filter((object) => [ben.id, cy.id].includes(object.userId) && 'age' in object);
    expect(cards.length).toBeGreaterThan(8);
    for (const card of cards) expect(Object.keys(card).sort()).toEqual(Object.keys(Card.shape).sort());
  });

  test.each([
    ['e-mail address', new RegExp(`${ben.email}|${cy.email}`)],
    ['date of birth', /1991-07-23/],
    ['position', /"(lat|lng)"|[:,[](38\.7|-9\.[12])/],
    ['preferences', /"(ageMin":21|ageMax":77|maxKm":233)/],
    ['swipe', new RegExp(`"pass"|"toUserId":"${ana.id}"|fromUserId`)],
    ['rating', /maybe/],
    ['ranking score', /"score"/],
    ['report', new RegExp(`${REPORT_NOTE}|harassment`)],
    ['block', /blocked/i],
  ])('contains no %s of another member', (_, pattern) => {
    expect(json).not.toMatch(pattern);
  });
});

describe('the server log', async () => {
  const { email, tokens } = await join(server);
  await server.client().logIn({ body: { email, password: PASSWORD } });
  await server.client().refresh({ body: tokens });
  // JSON.parse quotes its input in the error message.
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: PASSWORD,
  });
  const log = server.logLines.join('');

  test('records the requests', () => {
    expect(log).toContain('"route":"/files/:mediaId/:file"');
  });

  test.each([
    ['password', PASSWORD],
    ['code', new RegExp(`\\b${server.mailbox.latestCode(email)}\\b`)],
    ['access token', /eyJ[\w-]+\.eyJ/],
    ['refresh token', tokens.refreshToken],
    ['link signature', new URL(mediaUrl).searchParams.get('signature')],
    ['message text', MESSAGE_TEXT],
    ['position', /38\.7|-9\.[12]/],
    ['e-mail address', '@example.com'],
  ])('contains no %s', (_, secret) => {
    expect(log).not.toMatch(secret);
  });
});
