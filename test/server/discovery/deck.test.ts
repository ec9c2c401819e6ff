import { Card } from '@second-take/contract';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import {
  addMembers,
  addRating,
  block,
  createIsolatedPosition,
  deckOf,
  like,
  pause,
  setAccount,
} from './actions';

const server = await serverForFile();

test('a card holds exactly the fields of a Card, with the distance in whole km and never 0', async () => {
  const position = createIsolatedPosition();
  const [ana, neighbour, hider] = await addMembers(server, 3, { position });
  const further = await addMember(server, { position: { ...position, lat: 0.1 } });
  await hider.api.updateSettings({ body: { hideDistance: true } });
  await like(neighbour, ana);

  const { items } = await ana.api.discover();
  for (const card of items) expect(Object.keys(card).sort()).toEqual(Object.keys(Card.shape).sort());
  expect(Object.fromEntries(items.map(({ userId, distanceKm }) => [userId, distanceKm]))).toEqual({
    [neighbour.id]: 1,
    [hider.id]: null,
    [further.id]: 11,
  });
});

test('a non-binary member with a custom label and someone seeking women and non-binary people see each other', async () => {
  const position = createIsolatedPosition();
  const kit = await addMember(server, { position, gender: 'Demigirl', genderGroup: 'nonbinary' });
  const seeker = await addMember(server, { position, preferences: { genders: ['woman', 'nonbinary'] } });
  const man = await addMember(server, { position, gender: 'Man', genderGroup: 'man' });
  expect(await deckOf(seeker)).toEqual([kit.id]);
  expect(await deckOf(kit)).toContain(seeker.id);
  expect(await deckOf(man)).toEqual([kit.id]);
});

test('the deck is the best 20, and ties break by id', async () => {
  const position = createIsolatedPosition();
  const [ana, kindred] = await addMembers(server, 2, { position, interests: ['hiking'] });
  const alike = await addMembers(server, 22, { position });
  expect(await deckOf(ana)).toEqual([kindred.id, ...alike.map(({ id }) => id).sort()].slice(0, 20));
});

test('a "no" rating removes the ratee from the rater’s deck, and not the reverse', async () => {
  const [ana, ben] = await addMembers(server, 2, { position: createIsolatedPosition() });
  await addRating(server, ana, ben, 'no');
  expect(await deckOf(ana)).toEqual([]);
  expect(await deckOf(ben)).toEqual([ana.id]);
});

test('a recheck drops a card that was swiped on another device', async () => {
  const [ana, ben, cy] = await addMembers(server, 3, { position: createIsolatedPosition() });
  await like(ana, ben);
  const { items } = await ana.api.recheckCards({ body: { userIds: [ben.id, cy.id] } });
  expect(items.map(({ userId }) => userId)).toEqual([cy.id]);
});

test('members who are paused or not live do not browse', async () => {
  const paused = await addMember(server, { position: createIsolatedPosition() });
  await pause(paused);
  for (const member of [paused, await addMember(server, { live: false })])
    await expect(member.api.discover()).rejects.toMatchObject({ status: 409, code: 'not_browsing' });
});

test('someone who pauses or blocks me after my deck was cached is refused and dropped from it', async () => {
  const [ana, pauser, blocker, ...rest] = await addMembers(server, 5, { position: createIsolatedPosition() });
  const userIds = [pauser, ...rest, blocker].map(({ id }) => id);
  await pause(pauser);
  await block(server, blocker, ana);

  for (const { id } of [pauser, blocker])
    await expect(ana.api.getProfile({ params: { userId: id } })).rejects.toMatchObject({ status: 404 });
  const { items } = await ana.api.recheckCards({ body: { userIds } });
  expect(items.map(({ userId }) => userId)).toEqual(rest.map(({ id }) => id));
  expect(await ana.api.recheckCards({ body: { userIds: [] } })).toEqual({ items: [] });
});

test('99 means 99 and over, and someone born on 29 February ages on 1 March', async () => {
  server.clock.set('2030-02-28T12:00Z');
  const position = createIsolatedPosition();
  const ana = await addMember(server, { position, preferences: { ageMin: 30 } });
  const elder = await addMember(server, { position, age: 104 });
  const leapling = await addMember(server, { position, dob: '2000-02-29' });
  expect(await deckOf(ana)).toEqual([elder.id]);
  server.clock.set('2030-03-01T00:00Z');
  expect(await deckOf(ana)).toEqual([leapling.id, elder.id]);
});

test('two open transactions on one member, locking in opposite orders, both reach the deck', async () => {
  const position = createIsolatedPosition();
  const ana = await addMember(server, { position });
  const ben = await addMember(server, { position: createIsolatedPosition() });
  await pause(ben);

  const [moving, resuming] = await Promise.all([1, 2].map(() => server.db.startTransaction().execute()));
  await moving.updateTable('profiles').set(position).where('userId', '=', ben.id).execute();
  await setAccount({ db: resuming }, ben, { paused: false });
  const waitsForTheOther = setAccount({ db: moving }, ben, { notifyViews: false });
  await resuming.commit().execute();
  await waitsForTheOther;
  await moving.commit().execute();
  expect(await deckOf(ana)).toEqual([ben.id]);
});
