import { describe, expect, test } from 'vitest';
import { DAY, earlier } from '../../../server/src/platform/time';
import { addCouple } from '../../support/couple';
import { ENDINGS } from '../../support/endings';
import { facelessPhotoFile } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { lockRow, waitForBlockedQueries } from '../../support/row-locks';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';
import { uploadAndWait } from '../../support/uploads';
import { decideReport, fetchStatus, fileReport, isInDeck, listMatchIds } from './helpers';

const server = await serverForFile();
const moderator = await addMember(server, { role: 'moderator' });

const addMembers = (count) => Promise.all(Array.from({ length: count }, () => addMember(server)));
const blockMember = (blocker, blocked) => blocker.api.block({ body: { userId: blocked.id } });
const getReport = (id) => moderator.api.getReport({ params: { id } });

describe('a block', () => {
  test('removes each member from the deck of the other', async () => {
    const [ana, ben] = await addMembers(2);
    expect(await isInDeck(ben, ana)).toBe(true);
    await blockMember(ana, ben);
    expect([await isInDeck(ana, ben), await isInDeck(ben, ana)]).toEqual([false, false]);
  });

  test('tells both members to recheck their cached decks', async () => {
    const [ana, ben] = await addMembers(2);
    const sockets = await Promise.all([openSocket(server, ana), openSocket(server, ben)]);
    await blockMember(ana, ben);
    for (const socket of sockets) expect(await socket.next('deck.stale')).toEqual({ type: 'deck.stale' });
  });

  test('sends no event to a blocked member who has swiped on the blocker', async () => {
    const [ana, ben] = await addMembers(2);
    await ben.api.swipe({ body: { toUserId: ana.id, action: 'like' } });
    const socket = await openSocket(server, ben);
    await blockMember(ana, ben);
    await socket.settle();
    expect(socket.events).toEqual([{ type: 'pong' }]);
  });

  test('keeps no name of a member who deletes their account concurrently', async () => {
    const { ana, ben, matchId } = await addCouple(server);
    const unlockMatch = await lockRow(server, 'matches', matchId);
    const block = blockMember(ana, ben);
    await waitForBlockedQueries(server, 1);
    const deletion = ben.api.deleteAccount();
    await waitForBlockedQueries(server, 2);
    await Promise.all([unlockMatch(), block, deletion]);
    expect((await ana.api.listBlocks({ query: {} })).items).toMatchObject([{ displayName: null }]);
  });

  test('removes the blocked member from the view count', async () => {
    const [ana, ben] = await addMembers(2);
    await ben.api.recordView({ params: { userId: ana.id } });
    await blockMember(ana, ben);
    expect((await ana.api.listViews({ query: {} })).count).toBe(0);
  });

  test('removes stored notices about the match', async () => {
    const { ana, ben } = await addCouple(server);
    expect((await ana.api.listNotices()).items).toHaveLength(1);
    await blockMember(ben, ana);
    expect((await ana.api.listNotices()).items).toEqual([]);
  });

  test('is listed once when it is sent twice', async () => {
    const { ana, ben } = await addCouple(server);
    await Promise.all([blockMember(ana, ben), blockMember(ana, ben)]);
    expect((await ana.api.listBlocks({ query: {} })).items).toMatchObject([
      { userId: ben.id, displayName: 'Ben' },
    ]);
  });

  test('cannot be removed by the blocked member', async () => {
    const [ana, ben] = await addMembers(2);
    await blockMember(ana, ben);
    await ben.api.unblock({ params: { userId: ana.id } });
    expect(await isInDeck(ben, ana)).toBe(false);
  });

  test('returns an unswiped member to the deck when it is removed', async () => {
    const [ana, ben] = await addMembers(2);
    await blockMember(ana, ben);
    await ana.api.unblock({ params: { userId: ben.id } });
    expect(await isInDeck(ana, ben)).toBe(true);
  });

  test('does not restore the match when it is removed', async () => {
    const { ana, ben } = await addCouple(server);
    await blockMember(ana, ben);
    await ana.api.unblock({ params: { userId: ben.id } });
    expect([await listMatchIds(ana), await listMatchIds(ben)]).toEqual([[], []]);
  });
});

describe('the name in the blocked list', () => {
  const renameMember = ({ id }, displayName) =>
    server.db.updateTable('profiles').set({ displayName }).where('userId', '=', id).execute();

  async function blockAndGetListedName(blocker, blocked) {
    await blockMember(blocker, blocked);
    return (await blocker.api.listBlocks({ query: {} })).items[0].displayName;
  }

  test('is the full name of a visible member', async () => {
    const [ana, ben] = await addMembers(2);
    await renameMember(ana, 'Ana Silva');
    expect(await blockAndGetListedName(ben, ana)).toBe('Ana Silva');
  });

  test.each([
    ['block', ENDINGS.block],
    ['suspension', ENDINGS.suspension],
    ['deletion', ENDINGS.deletion],
    ['pause', ({ ana }) => ana.api.updateSettings({ body: { paused: true } })],
  ])('is null for a member who never matched and is hidden by a %s', async (_reason, hideAna) => {
    const [ana, ben] = await addMembers(2);
    await hideAna({ ana, ben }, server);
    expect(await blockAndGetListedName(ben, ana)).toBeNull();
  });

  test.each(['unmatch', 'block', 'suspension'])(
    'is the first name of a match ended by %s',
    async (ending) => {
      const couple = await addCouple(server);
      await ENDINGS[ending](couple, server);
      await renameMember(couple.ana, 'Ana Silva');
      expect(await blockAndGetListedName(couple.ben, couple.ana)).toBe('Ana');
    },
  );

  test('is null for a match that Past matches no longer lists', async () => {
    const couple = await addCouple(server);
    await ENDINGS.unmatch(couple);
    const endedAt = earlier(server.clock.now(), 31 * DAY);
    await server.db.updateTable('matches').set({ endedAt }).where('id', '=', couple.matchId).execute();
    expect(await blockAndGetListedName(couple.ben, couple.ana)).toBeNull();
  });
});

describe('a report', () => {
  test('is stored once when it is sent twice in parallel', async () => {
    const [ana, ben] = await addMembers(2);
    const [firstId, secondId] = await Promise.all([fileReport(ana, ben), fileReport(ana, ben)]);
    expect(secondId).toBe(firstId);
  });

  test('keeps the profile as it was before an edit', async () => {
    const { ana, ben } = await addCouple(server);
    const reportId = await fileReport(ana, ben);
    await ben.api.updateProfile({ body: { displayName: 'Edited' } });
    expect((await getReport(reportId)).profile.displayName).toBe('Ben');
  });

  test('keeps the last 50 messages, oldest first', async () => {
    const { ana, ben, conversationId } = await addCouple(server);
    const bodies = Array.from({ length: 52 }, (_, index) => `Message ${index}`);
    const socket = await openSocket(server, ben);
    for (const body of bodies) await socket.say(conversationId, body);

    const { messages } = await getReport(await fileReport(ana, ben));

    expect(messages).toMatchObject(bodies.slice(2).map((body) => ({ body, fromReported: true })));
  });

  test('keeps a photo that its owner deletes', async () => {
    const [ana, ben] = await addMembers(2);
    const photo = await uploadAndWait(server, ben, await facelessPhotoFile(), { kind: 'photo' });
    const reportId = await fileReport(ana, ben);
    await ben.api.deleteMedia({ params: { id: photo.id } });
    await server.runChores();

    const evidence = (await getReport(reportId)).media.find(({ id }) => id === photo.id);
    expect(await fetchStatus(evidence.url)).toBe(200);
  });

  test('that was repeated is still one report with evidence after the reported account is deleted', async () => {
    const { ana, ben, conversationId } = await addCouple(server);
    await (await openSocket(server, ben)).say(conversationId, 'An abusive message');
    const reportId = await fileReport(ana, ben, 'harassment');
    await fileReport(ana, ben, 'harassment');
    await ben.api.deleteAccount();
    await server.runChores();

    expect(await getReport(reportId)).toMatchObject({
      status: 'open',
      accountStatus: 'deleted',
      otherReports: [],
      profile: { displayName: 'Ben' },
      messages: [{ body: 'An abusive message' }],
      media: { length: 2 },
    });
  });

  test('is deleted 90 days after it is closed', async () => {
    const [ana, ben] = await addMembers(2);
    const id = await fileReport(ana, ben);
    await decideReport(moderator, id, 'dismiss');
    async function setDaysSinceClosing(dayCount) {
      const closedAt = new Date(server.clock.now().getTime() - dayCount * DAY);
      await server.db.updateTable('reports').set({ closedAt }).where('id', '=', id).execute();
      await server.runChores();
    }

    await setDaysSinceClosing(89);
    expect(await getReport(id)).toMatchObject({ status: 'dismissed' });
    await setDaysSinceClosing(90);
    await expect(getReport(id)).rejects.toMatchObject({ status: 404 });
  });

  test('is limited to ten a day, also in parallel', async () => {
    const [ana, ...others] = await addMembers(13);
    const results = await Promise.allSettled(others.map((other) => fileReport(ana, other)));
    const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    expect(errors).toMatchObject([{ status: 429 }, { status: 429 }]);
  });
});

describe('the underage hold', () => {
  async function addHeldMember() {
    const { ana, ben, matchId } = await addCouple(server);
    const reporter = await addMember(server);
    return { ana, ben, matchId, reporter, reportId: await fileReport(reporter, ben, 'underage') };
  }

  test('removes the member from Discover and keeps their matches', async () => {
    const { ben, reporter, matchId } = await addHeldMember();
    expect(await isInDeck(reporter, ben)).toBe(false);
    expect(await listMatchIds(ben)).toEqual([matchId]);
  });

  test('is explained to the member', async () => {
    const { ben } = await addHeldMember();
    expect((await ben.api.listNotices()).items).toMatchObject([{ title: 'Your profile is on hold' }]);
  });

  test('cannot be removed by unpausing', async () => {
    const { ben } = await addHeldMember();
    await expect(ben.api.updateSettings({ body: { paused: false } })).rejects.toMatchObject({ status: 409 });
    expect(await ben.api.getMe()).toMatchObject({ status: 'paused', underageHold: true });
  });

  test('lasts until the last underage report is closed', async () => {
    const { ana, ben, reportId } = await addHeldMember();
    const secondReportId = await fileReport(ana, ben, 'underage');

    await decideReport(moderator, reportId, 'dismiss');
    expect((await ben.api.getMe()).underageHold).toBe(true);
    await decideReport(moderator, secondReportId, 'dismiss');
    expect(await ben.api.getMe()).toMatchObject({ status: 'active', underageHold: false });
  });

  test('is not applied for a reporter with two dismissed underage reports', async () => {
    const [reporter, first, second, third] = await addMembers(4);
    for (const reported of [first, second]) {
      await decideReport(moderator, await fileReport(reporter, reported, 'underage'), 'dismiss');
    }

    const reportId = await fileReport(reporter, third, 'underage');

    expect(await getReport(reportId)).toMatchObject({ status: 'open', accountStatus: 'active' });
  });
});
