import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { appStore } from '../../support/app-store';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { addMembers, block, deckOf, like, pass, pause } from './actions';

const store = appStore();
const server = await serverForFile({ adapters: { receiptVerifier: store.receiptVerifier } });
server.clock.set('2030-01-10T12:00Z');
const crowd = await addMembers(server, 44);

const savedBy = ({ id }) =>
  server.db.selectFrom('swipes').select(['toUserId', 'action']).where('fromUserId', '=', id).execute();
const likesLeft = async (member) => (await member.api.getMe()).likesLeft;

describe('a swipe', () => {
  test('makes a match only when both like', async () => {
    const [ana, ben, cy] = await addMembers(server, 3);
    expect(await like(ana, ben)).toEqual({ match: null, likesLeft: 24 });
    await like(ana, cy);
    expect(await pass(cy, ana)).toEqual({ match: null, likesLeft: 25 });
    expect((await like(ben, ana)).match.profile.userId).toBe(ana.id);
    expect((await ana.api.listMatches({ query: {} })).items).toMatchObject([{ profile: { userId: ben.id } }]);
  });

  test('that is resent answers as the first did and costs nothing', async () => {
    const [ana, ben, cy] = await addMembers(server, 3);
    const [first, twin] = await Promise.all([like(ana, ben), like(ana, ben)]);
    const matching = await like(ben, ana);
    expect([first, twin, await like(ana, ben)]).toEqual(Array(3).fill({ match: null, likesLeft: 24 }));
    expect(await like(ben, ana)).toEqual(matching);

    await like(cy, ana);
    await block(server, ana, cy);
    expect(await like(cy, ana)).toEqual({ match: null, likesLeft: 24 });
  });

  test('that passes on an existing match returns no match', async () => {
    const [ana, ben] = await addMembers(server, 2);
    await like(ana, ben);
    await like(ben, ana);
    expect((await pass(ben, ana)).match).toBeNull();
  });

  test('at the same moment as theirs makes exactly one match', async () => {
    const [ones, others] = await Promise.all([addMembers(server, 5), addMembers(server, 5)]);
    const answers = await Promise.all(
      ones.flatMap((one) => others.map((other) => Promise.all([like(one, other), like(other, one)]))),
    );
    expect(answers.map((pair) => pair.filter(({ match }) => match).length)).toEqual(Array(25).fill(1));
  });

  test('is refused, at no cost, on myself, on anyone hidden and while I am not browsing', async () => {
    const [ana, paused, blocker] = await addMembers(server, 3);
    const newcomer = await addMember(server, { live: false });
    await pause(paused);
    await block(server, blocker, ana);

    await expect(like(ana, ana)).rejects.toMatchObject({ status: 422 });
    for (const hidden of [paused, blocker, newcomer, { id: randomUUID() }])
      await expect(like(ana, hidden)).rejects.toMatchObject({ status: 404 });
    for (const idle of [paused, newcomer])
      await expect(like(idle, ana)).rejects.toMatchObject({ code: 'not_browsing' });
    expect(await savedBy(ana)).toEqual([]);
    expect(await likesLeft(ana)).toBe(25);
  });

  test('turns a pass into a like only with Plus, and never a like into a pass', async () => {
    const [ana, ben] = await addMembers(server, 2);
    await pass(ana, ben);
    await like(ben, ana);
    expect(await like(ana, ben)).toEqual({ match: null, likesLeft: 25 });

    await store.subscribe(ana);
    expect((await like(ana, ben)).match).not.toBeNull();
    await pass(ana, ben);
    expect(await savedBy(ana)).toEqual([{ toUserId: ben.id, action: 'like' }]);
  });

  test('beyond 300 in a minute is told to wait', async () => {
    const ana = await addMember(server);
    const answers = await Promise.allSettled(Array.from({ length: 301 }, () => pass(ana, crowd[0])));
    expect(answers.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 429, retryAfter: expect.stringMatching(/^\d+$/) } },
    ]);
  });
});

describe('rewind', () => {
  test('needs Plus, and undoes only a latest swipe that was a pass', async () => {
    const [ana, ben, cy] = await addMembers(server, 3, { position: { lat: 10, lng: 10 } });
    await pass(ana, ben);
    await expect(ana.api.rewind()).rejects.toMatchObject({ status: 402, code: 'subscription_required' });

    await store.subscribe(ana);
    expect((await ana.api.rewind()).userId).toBe(ben.id);
    expect(await deckOf(ana)).toContain(ben.id);
    await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'nothing_to_rewind' });

    await pass(ana, ben);
    await like(ana, cy);
    await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'nothing_to_rewind' });
    expect(await deckOf(ana)).toEqual([]);
  });

  test('that names its member leaves an earlier pass alone when it is resent', async () => {
    const [ana, ben, cy] = await addMembers(server, 3, { position: { lat: 20, lng: 20 } });
    await store.subscribe(ana);
    for (const other of [ben, cy]) await pass(ana, other);
    const request = { query: { userId: cy.id } };
    await ana.api.rewind(request);
    await expect(ana.api.rewind(request)).rejects.toMatchObject({ code: 'nothing_to_rewind' });
    expect(await deckOf(ana)).toEqual([cy.id]);
  });

  test('is refused while I am paused', async () => {
    const [ana, ben] = await addMembers(server, 2);
    await store.subscribe(ana);
    await pass(ana, ben);
    await pause(ana);
    await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'not_browsing' });
  });

  test('does not bring back someone who has since blocked me', async () => {
    const [ana, ben] = await addMembers(server, 2);
    await store.subscribe(ana);
    await pass(ana, ben);
    await block(server, ben, ana);
    await expect(ana.api.rewind()).rejects.toMatchObject({ status: 404 });
  });
});

describe('the 25 likes', () => {
  test('hold against 44 at once, and leave passing and resending free', async () => {
    const ana = await addMember(server);
    const answers = await Promise.allSettled(crowd.map((other) => like(ana, other)));
    const refused = crowd.filter((_, index) => answers[index].reason?.code === 'like_limit_reached');
    expect(refused).toHaveLength(19);
    const saved = await savedBy(ana);
    expect(saved).toHaveLength(25);

    expect(await like(ana, { id: saved[0].toUserId })).toEqual({ match: null, likesLeft: 0 });
    expect(await pass(ana, refused[0])).toEqual({ match: null, likesLeft: 0 });
    await store.subscribe(ana);
    expect(await like(ana, refused[1])).toEqual({ match: null, likesLeft: null });
  });

  test('let only one of two parallel likes create a match when one is left', async () => {
    const [ana, ...admirers] = await addMembers(server, 3);
    await Promise.all(crowd.slice(0, 24).map((other) => like(ana, other)));
    await Promise.all(admirers.map((admirer) => like(admirer, ana)));

    await Promise.allSettled(admirers.map((admirer) => like(ana, admirer)));
    expect((await ana.api.listMatches({ query: {} })).items).toHaveLength(1);
  });

  test('are not renewed by changing zone back and forth within one day', async () => {
    server.clock.set('2030-02-01T10:30Z');
    const ana = await addMember(server);
    await like(ana, crowd[0]);
    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Pacific/Kiritimati', 'UTC'])
      expect((await ana.api.updateSettings({ body: { timeZone } })).likesLeft).toBe(24);
  });

  test('are not lifted by restoring a purchase that expired yesterday', async () => {
    server.clock.set('2030-02-10T00:30Z');
    const ana = await addMember(server);
    await store.subscribe(ana, { expiresAt: new Date('2030-02-09T23:30Z') });
    expect(await likesLeft(ana)).toBe(25);
  });

  test('do not apply during grace', async () => {
    server.clock.set('2030-02-15T12:00Z');
    const ana = await addMember(server);
    await store.subscribe(ana, { expiresAt: new Date('2030-02-12'), graceEndsAt: new Date('2030-02-20') });
    await Promise.all(crowd.slice(0, 26).map((other) => like(ana, other)));
    expect(await savedBy(ana)).toHaveLength(26);
  });

  test.each([
    ['a 23-hour day', 'America/New_York', '2030-03-10T05:00Z', '2030-03-11T04:00Z'],
    ['a 25-hour day', 'America/New_York', '2030-11-03T04:00Z', '2030-11-04T05:00Z'],
    ['a day whose midnight is skipped', 'America/Santiago', '2030-09-07T04:00Z', '2030-09-08T04:00Z'],
    ['a day at UTC+14', 'Pacific/Kiritimati', '2030-05-01T10:00Z', '2030-05-02T10:00Z'],
  ])('return at local midnight after %s', async (_, timeZone, start, end) => {
    server.clock.set(start);
    const ana = await addMember(server, { timeZone });
    await like(ana, crowd[0]);
    server.clock.set(new Date(Date.parse(end) - 120_000));
    await server.runChores();
    expect((await like(ana, crowd[1])).likesLeft).toBe(23);
    server.clock.set(end);
    expect((await like(ana, crowd[2])).likesLeft).toBe(24);
  });

  test.each([
    ['Pacific/Kiritimati', '2030-06-02T00:00Z'],
    ['Pacific/Pago_Pago', '2030-06-02T11:00Z'],
  ])('are not earned by moving to %s', async (timeZone, nextDay) => {
    server.clock.set('2030-06-01T10:30Z');
    const ana = await addMember(server);
    await like(ana, crowd[0]);
    await ana.api.updateSettings({ body: { timeZone } });
    expect((await like(ana, crowd[1])).likesLeft).toBe(23);
    server.clock.set(new Date(Date.parse(nextDay) - 120_000));
    expect(await likesLeft(ana)).toBe(23);
    server.clock.set(nextDay);
    expect(await likesLeft(ana)).toBe(25);
  });

  test('return the local day after Plus ends, though rewind ends at once', async () => {
    server.clock.set('2030-07-01T00:00Z');
    const ana = await addMember(server, { timeZone: 'Asia/Tokyo' });
    await store.subscribe(ana, { expiresAt: new Date('2030-07-01T03:00Z') });

    server.clock.set('2030-07-01T14:50Z');
    await server.runChores();
    expect((await like(ana, crowd[0])).likesLeft).toBeNull();
    await pass(ana, crowd[1]);
    await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'subscription_required' });

    server.clock.set('2030-07-01T15:00Z');
    expect((await like(ana, crowd[2])).likesLeft).toBe(24);
    // In London it is still the day on which Plus ended.
    expect((await ana.api.updateSettings({ body: { timeZone: 'Europe/London' } })).likesLeft).toBe(24);
  });
});
