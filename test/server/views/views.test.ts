import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { DAY, later } from '../../../server/src/platform/time';
import { appStore } from '../../support/app-store';
import { addMember, matchUp } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { addMembers, block, pause, setAccount, setIntroStatus, unblock } from '../discovery/actions';

const store = appStore();
const server = await serverForFile({ adapters: { receiptVerifier: store.receiptVerifier } });
const signals = vi.spyOn(server.ctx, 'signal');

const view = (viewer, viewed) => viewer.api.recordView({ params: { userId: viewed.id } });
const viewsOf = (member, cursor?) => member.api.listViews({ query: { cursor } });
const viewerIds = ({ items }) => items.map(({ profile }) => profile.userId);
const noticesOf = async (member) => (await member.api.listNotices()).items;
const eventsFor = ({ id }) =>
  signals.mock.calls.flatMap(([{ to, event }]) => (to?.includes(id) ? event.type : []));

test('a free member gets only the count, and paying reveals exactly that many, until Plus ends', async () => {
  const [ana, ...viewers] = await addMembers(server, 4);
  for (const viewer of [...viewers, ana]) await view(viewer, ana);
  expect(await viewsOf(ana)).toEqual({ count: 3, items: [], nextCursor: null });
  expect([...eventsFor(ana), ...(await noticesOf(ana))]).toEqual([]);

  const expiresAt = later(server.clock.now(), DAY);
  await store.subscribe(ana, { expiresAt });
  expect(viewerIds(await viewsOf(ana))).toEqual(viewers.map(({ id }) => id).reverse());
  server.clock.set(expiresAt);
  expect(await viewsOf(ana)).toEqual({ count: 3, items: [], nextCursor: null });
});

test('a subscriber hears of a viewer once in each of the viewer’s days', async () => {
  server.clock.set('2030-01-01T16:00Z');
  const ana = await addMember(server);
  const ben = await addMember(server, { displayName: 'Ben', timeZone: 'Asia/Tokyo' });
  await store.subscribe(ana);
  signals.mockClear();

  await Promise.all([view(ben, ana), view(ben, ana)]);
  server.clock.set('2030-01-02T14:50Z');
  await view(ben, ana);
  expect(eventsFor(ana)).toEqual(['view.new', 'notice.new']);
  expect(await noticesOf(ana)).toMatchObject([{ kind: 'view', body: 'Ben viewed your profile.' }]);
  expect((await viewsOf(ana)).items[0].viewedAt).toMatch('2030-01-01T16');

  server.clock.set('2030-01-02T15:00Z');
  await ana.api.updateSettings({ body: { notifyViews: false } });
  signals.mockClear();
  await view(ben, ana);
  expect(eventsFor(ana)).toEqual(['view.new']);
  expect(await viewsOf(ana)).toMatchObject({
    count: 1,
    items: [{ viewedAt: expect.stringMatching('01-02T15') }],
  });
});

test('a free member gets one notice with the count, when their day ends', async () => {
  server.clock.set('2030-02-01T15:00Z');
  const ana = await addMember(server, { timeZone: 'America/New_York' });
  for (const viewer of await addMembers(server, 2)) await view(viewer, ana);

  server.clock.set('2030-02-02T04:50Z');
  await server.runChores();
  expect(eventsFor(ana)).toEqual([]);
  for (const time of ['2030-02-02T05:00Z', '2030-02-03T05:00Z']) {
    server.clock.set(time);
    await server.runChores();
    expect(eventsFor(ana)).toEqual(['notice.new']);
  }
  expect(await noticesOf(ana)).toMatchObject([
    { kind: 'views_daily', body: '2 people viewed your profile in the last 30 days.' },
  ]);
});

test('the daily notice waits for the end of a 25-hour day', async () => {
  server.clock.set('2030-11-03T04:30Z');
  const ana = await addMember(server, { timeZone: 'America/New_York' });
  await view(await addMember(server), ana);

  server.clock.set('2030-11-04T04:50Z');
  await server.runChores();
  expect(await noticesOf(ana)).toEqual([]);
  server.clock.set('2030-11-04T05:00Z');
  await server.runChores();
  expect(await noticesOf(ana)).toMatchObject([{ body: '1 person viewed your profile in the last 30 days.' }]);
});

test.each([
  ['switches view notices off', (ana) => ana.api.updateSettings({ body: { notifyViews: false } })],
  ['subscribes', (ana) => store.subscribe(ana)],
  ['blocks the only viewer', (ana, viewer) => ana.api.block({ body: { userId: viewer.id } })],
])('no daily notice is sent to a member who %s before their day ends', async (_, applyChange) => {
  const [ana, viewer] = await addMembers(server, 2);
  await view(viewer, ana);
  await applyChange(ana, viewer);

  server.clock.advance(DAY);
  await server.runChores();
  expect(eventsFor(ana)).not.toContain('notice.new');
});

test('a viewer who is a match is listed with the match’s id', async () => {
  const [ana, viewer] = await addMembers(server, 2);
  await store.subscribe(ana);
  await view(viewer, ana);
  const match = await matchUp(ana, viewer);
  expect((await viewsOf(ana)).items).toMatchObject([{ matchId: match.id }]);
});

test('a viewer’s match with someone else is not listed', async () => {
  const [ana, viewer, other] = await addMembers(server, 3);
  await store.subscribe(ana);
  await view(viewer, ana);
  await matchUp(other, viewer);
  expect((await viewsOf(ana)).items).toMatchObject([{ matchId: null }]);
});

test('viewers stay listed during grace', async () => {
  const [ana, viewer] = await addMembers(server, 2);
  const now = server.clock.now();
  await store.subscribe(ana, { expiresAt: now, graceEndsAt: later(now, DAY) });
  await view(viewer, ana);
  expect(viewerIds(await viewsOf(ana))).toEqual([viewer.id]);
});

test('fetching a card records nothing, and a hidden profile cannot be viewed', async () => {
  const [ana, ben] = await addMembers(server, 2);
  await ben.api.getProfile({ params: { userId: ana.id } });
  await pause(ana);
  await expect(view(ben, ana)).rejects.toMatchObject({ status: 404 });
  expect((await viewsOf(ana)).count).toBe(0);
});

test('pages hold every viewer once', async () => {
  const [ana, ...viewers] = await addMembers(server, 33);
  await Promise.all(viewers.map((viewer) => view(viewer, ana)));
  await store.subscribe(ana);
  const first = await viewsOf(ana);
  const second = await viewsOf(ana, first.nextCursor);
  expect([...viewerIds(first), ...viewerIds(second)].sort()).toEqual(viewers.map(({ id }) => id).sort());
  expect(second).toMatchObject({ count: 32, nextCursor: null });
});

const unlessRefused = (call) =>
  call.catch((error) => (error.status < 500 ? undefined : Promise.reject(error)));

test('whatever happens, and whenever chores run, Views holds the still-visible viewers of 30 days', async () => {
  const changes = {
    async view(ana, other) {
      if (await unlessRefused(view(other, ana).then(() => true))) other.viewedAt = server.clock.now();
    },
    pause: (_, other) => setAccount(server, other, { paused: true }),
    suspend: (_, other) => setAccount(server, other, { suspensionReason: 'other' }),
    comeBack: (_, other) => setAccount(server, other, { paused: false, suspensionReason: null }),
    hideIntro: (_, other) => setIntroStatus(server, other, 'hidden'),
    showIntro: (_, other) => setIntroStatus(server, other, 'ready'),
    block: (ana, other) => block(server, ana, other),
    beBlocked: (ana, other) => block(server, other, ana),
    unblock: (ana, other) => Promise.all([unblock(server, ana, other), unblock(server, other, ana)]),
    match: async (ana, other) => (other.match ??= await matchUp(ana, other).catch(() => undefined)),
    unmatch: (ana, other) => other.match && ana.api.unmatch({ params: { id: other.match.id } }),
    async beErased(_, other) {
      await server.db.deleteFrom('users').where('id', '=', other.id).execute();
      Object.assign(other, await addMember(server), { viewedAt: undefined, match: undefined });
    },
    waitElevenDays: () => server.clock.advance(11 * DAY),
  };
  const step = fc.tuple(fc.constantFrom('view', ...Object.keys(changes)), fc.nat(2), fc.boolean());

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 20 }), async (steps) => {
      const [ana, ...others] = await addMembers(server, 4);
      await store.subscribe(ana);
      for (const other of others) await changes.view(ana, other);

      for (const [change, who, settle] of steps) {
        if (settle) await server.runChores();
        await changes[change](ana, others[who]);
        const recent = others.filter(({ viewedAt }) => server.clock.now() - viewedAt < 30 * DAY);
        const cards = await Promise.all(
          recent.map(({ id }) => unlessRefused(ana.api.getProfile({ params: { userId: id } }))),
        );
        const expected = cards.flatMap((card) => card?.userId ?? []).sort();
        const views = await viewsOf(ana);
        expect([views.count, viewerIds(views).sort()]).toEqual([expected.length, expected]);
      }
    }),
    { seed: 30, numRuns: 5, endOnFailure: true },
  );
});
