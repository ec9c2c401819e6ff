import { GenderGroup, Position } from '@second-take/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CAST } from '../../dev/server/demo/cast';
import { chatAs } from '../../dev/server/demo/chatter';
import { playHistory } from '../../dev/server/demo/history';
import { actAs } from '../../dev/server/demo/member';
import { homeOf } from '../../dev/server/demo/neighbourhood';
import { ADMIRERS, hostNewcomers } from '../../dev/server/demo/newcomers';
import { sampleReceiptVerifier } from '../../dev/server/sample-receipts';
import { distanceKm } from '../../server/src/features/geo';
import { suspend } from '../support/endings';
import { addMember } from '../support/members';
import { serverForFile } from '../support/server-for-file';
import { openSocket } from '../support/socket-client';

const server = await serverForFile({
  adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => new Date() }) },
});
const members = await Promise.all(
  CAST.map(async (person) => {
    const { displayName, genderGroup, age, seeks } = person;
    const { id } = await addMember(server, {
      displayName,
      genderGroup,
      age,
      preferences: { genders: seeks },
    });
    return actAs(server.ctx, id, person);
  }),
);
const membersByName = Object.fromEntries(members.map((member) => [member.person.displayName, member]));
await playHistory(server.ctx, server.clock, members);
const processNewMembers = hostNewcomers(server.db, members);

describe.each(['Theo', 'Maya'])('the demo login %s', (name) => {
  const { api } = membersByName[name];

  test('has profile views', async () => {
    expect((await api.listViews({ query: {} })).count).toBeGreaterThan(1);
  });

  test('has three conversations, with one unread message', async () => {
    const conversations = await api.listMatches({ query: { only: 'chatting' } });
    expect(conversations).toMatchObject({ items: { length: 3 }, unreadTotal: 1 });
  });

  test('has an upcoming date', async () => {
    const [latestDate] = (await api.listDates({ query: {} })).items;
    expect(Date.parse(latestDate.scheduledAt)).toBeGreaterThan(Date.now());
  });

  test('has a past date that the other member rated yes', async () => {
    const [, { id }] = (await api.listDates({ query: {} })).items;
    expect(await api.rateDate({ params: { id }, body: { answer: 'yes' } })).toMatchObject({ mutual: true });
  });
});

test.each([
  ['Theo', 'none'],
  ['Maya', 'active'],
])('the subscription status of %s is %s', async (name, expectedStatus) => {
  expect((await membersByName[name].api.getMe()).subscription.status).toBe(expectedStatus);
});

test('the demo moderator has open reports', async () => {
  const { items } = await membersByName.Robin.api.listReports({ query: {} });
  expect(items.map(({ reason }) => reason)).toEqual(['underage', 'harassment', 'fake']);
});

test.each(GenderGroup.options.flatMap((group) => GenderGroup.options.map((preferred) => [group, preferred])))(
  'a new %s whose only preference is %s is liked by a candidate',
  (group, preferredGroup) => {
    const candidates = CAST.filter(
      ({ genderGroup, seeks }) => genderGroup === preferredGroup && seeks.includes(group),
    );
    expect(candidates.some(({ displayName }) => ADMIRERS.includes(displayName))).toBe(true);
  },
);

test('demo positions are within 14 km of any centre', () => {
  const createDegreesArbitrary = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const centres = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });
  const property = fc.property(centres, (centre) => {
    const distances = CAST.map((person) => distanceKm(centre, Position.parse(homeOf(person, centre))));
    expect(Math.max(...distances)).toBeLessThan(14);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  { position: { lat: -16.8, lng: 179.99 }, age: 88, genderGroup: 'nonbinary' },
  { position: { lat: 78.22, lng: 15.63 }, age: 18, genderGroup: 'man' },
])('a new member at $position gets a full deck', async (options) => {
  const { api } = await addMember(server, options);
  await processNewMembers();
  expect((await api.discover()).items).toHaveLength(20);
});

test('a new member matches with a demo member on the first like', async () => {
  const { api } = await addMember(server);
  await processNewMembers();
  const { match } = await api.swipe({ body: { toUserId: membersByName.Ama.id, action: 'like' } });
  expect(match.profile.displayName).toBe('Ama');
});

test('a demo login that changes location keeps a deck', async () => {
  const { api } = membersByName.Maya;
  await api.setLocation({ body: { lat: 35.68, lng: 139.69 } });
  await processNewMembers();
  expect((await api.discover()).items.length).toBeGreaterThan(15);
});

test('a demo member types and then replies', async () => {
  const { Theo, Priya } = membersByName;
  const [{ conversationId }] = (await Priya.api.listMatches({ query: {} })).items;
  const socket = await openSocket(server, Theo);
  await socket.say(conversationId, 'Hello');

  void chatAs(Priya, (userId) => userId === Theo.id);

  expect(await socket.next('typing')).toMatchObject({ conversationId });
  const reply = await socket.next('message.new', ({ message }) => message.senderId === Priya.id);
  expect(reply.message.conversationId).toBe(conversationId);
});

test('the socket of a suspended demo member fails with the HTTP status', async () => {
  const member = await addMember(server);
  const demoMember = actAs(server.ctx, member.id, CAST[0]);
  await suspend(server, member);

  await expect(chatAs(demoMember, () => true)).rejects.toMatchObject({ status: 403 });
});
