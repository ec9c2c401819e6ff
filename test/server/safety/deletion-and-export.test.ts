import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sampleReceiptVerifier } from '../../../dev/server/sample-receipts';
import { DAY, HOUR } from '../../../server/src/platform/time';
import { addCouple } from '../../support/couple';
import { facelessPhotoFile } from '../../support/media-fixtures';
import { addMember, matchUp } from '../../support/members';
import { lockRow, waitForBlockedQueries } from '../../support/row-locks';
import { serverForFile } from '../../support/server-for-file';
import { join } from '../../support/sign-up';
import { openSocket } from '../../support/socket-client';
import { uploadAndWait } from '../../support/uploads';
import { createMarker, decideReport, fetchStatus, fileReport, isInDeck, listMatchIds } from './helpers';

const server = await serverForFile({
  adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => server.clock.now() }) },
});

async function findTablesContaining(values) {
  const tableNames = [];
  for (const { schema, name, isView } of await server.db.introspection.getTables()) {
    if (isView) continue;
    const patterns = values.map((value) => `%${value}%`);
    const query = sql`select from ${sql.id(schema, name)} stored where stored::text like any(${patterns}) limit 1`;
    if ((await query.execute(server.db)).rows.length > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

const listStoredFiles = async () =>
  (await readdir(server.mediaDir, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );

async function advanceDays(dayCount) {
  server.clock.advance(dayCount * DAY);
  await server.runChores();
}

/** Ana uses every feature. All text that she enters contains `marker`, and all of Ben's `benMarker`. */
async function addActiveMember() {
  const [marker, benMarker] = [createMarker(), createMarker()];
  const ana = await addMember(server, { displayName: marker, bio: marker });
  const ben = await addMember(server, { bio: benMarker });
  const photo = await uploadAndWait(server, ana, await facelessPhotoFile(), { kind: 'photo' });
  await server.client().requestCode({ body: { email: ana.email } });
  await ana.api.verifySubscription({ body: { receipt: `sample:monthly:${marker}` } });
  await ana.api.registerDevice({ body: { token: marker, platform: 'ios' } });
  await ana.api.recordView({ params: { userId: ben.id } });
  await ben.api.recordView({ params: { userId: ana.id } });
  await ana.api.block({ body: { userId: (await addMember(server)).id } });

  const match = await matchUp(ben, ana);
  await (await openSocket(server, ana)).say(match.conversationId, marker);
  await (await openSocket(server, ben)).say(match.conversationId, benMarker);
  const scheduledAt = new Date(server.clock.now().getTime() - HOUR).toISOString();
  const date = await ana.api.logDate({ params: { id: match.id }, body: { scheduledAt, placeLabel: marker } });
  await ana.api.rateDate({ params: { id: date.id }, body: { answer: 'yes' } });
  await ben.api.rateDate({ params: { id: date.id }, body: { answer: 'maybe' } });
  return { ana, ben, photo, marker, benMarker };
}

describe('account deletion', () => {
  test('hides the profile and the match immediately', async () => {
    const { ana, ben } = await addCouple(server);
    await ana.api.deleteAccount();
    expect(await listMatchIds(ben)).toEqual([]);
    expect(await isInDeck(await addMember(server), ana)).toBe(false);
    await expect(ben.api.getProfile({ params: { userId: ana.id } })).rejects.toMatchObject({ status: 404 });
  });

  test('revokes the access token and the refresh token', async () => {
    const { api, tokens } = await addMember(server);
    await api.deleteAccount();
    await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(server.client().refresh({ body: tokens })).rejects.toMatchObject({ status: 401 });
  });

  test('removes the media files at the next scheduled run', async () => {
    const initialFileCount = (await listStoredFiles()).length;
    const { ana } = await addActiveMember();
    expect((await listStoredFiles()).length).toBeGreaterThan(initialFileCount);
    await ana.api.deleteAccount();
    await server.runChores();
    expect(await listStoredFiles()).toHaveLength(initialFileCount);
  });

  test('leaves no id, address or text in any table after 30 days', async () => {
    const { ana, marker } = await addActiveMember();
    const identifiers = [ana.id, ana.email, marker];
    expect((await findTablesContaining(identifiers)).length).toBeGreaterThan(12);

    await ana.api.deleteAccount();
    await advanceDays(30);

    expect(await findTablesContaining(identifiers)).toEqual([]);
  });

  test('of a reported member leaves only the report and the address hash after 30 days', async () => {
    const initialFileCount = (await listStoredFiles()).length;
    const { ana, ben, marker } = await addActiveMember();
    await fileReport(ben, ana);

    await ana.api.deleteAccount();
    await advanceDays(30);

    expect(await findTablesContaining([ana.id, ana.email, marker])).toEqual([
      'departed_addresses',
      'reports',
    ]);
    expect(await listStoredFiles()).toHaveLength(initialFileCount);
  });

  test('invalidates media links that a report keeps the files for', async () => {
    const { ana, ben, photo } = await addActiveMember();
    const card = await ben.api.getProfile({ params: { userId: ana.id } });
    const { url } = card.photos.find(({ id }) => id === photo.id);
    await fileReport(ben, ana);
    expect(await fetchStatus(url)).toBe(200);
    await ana.api.deleteAccount();
    expect(await fetchStatus(url)).toBe(404);
  });
});

describe('a new account with the address of a deleted one', () => {
  test('starts at the first setup step', async () => {
    const ana = await addMember(server);
    await ana.api.deleteAccount();
    const me = await (await join(server, ana.email)).api.getMe();
    expect(me).toMatchObject({ setupStep: 'about', profile: { displayName: null } });
  });

  test('is rejected if the deleted account was suspended', async () => {
    const { ana, ben } = await addCouple(server);
    await decideReport(await addMember(server, { role: 'moderator' }), await fileReport(ben, ana), 'suspend');
    await ana.api.deleteAccount();
    await advanceDays(30);
    await expect(join(server, ana.email)).rejects.toMatchObject({ status: 403, code: 'barred' });
  });

  test('inherits the underage hold', async () => {
    const { ana, ben } = await addCouple(server);
    await fileReport(ben, ana, 'underage');
    await ana.api.deleteAccount();
    await advanceDays(30);
    expect((await (await join(server, ana.email)).api.getMe()).underageHold).toBe(true);
  });

  test('inherits the blocks against it', async () => {
    const { ana, ben } = await addCouple(server);
    await ben.api.block({ body: { userId: ana.id } });
    await ana.api.deleteAccount();
    await advanceDays(30);

    const { api } = await join(server, ana.email);

    await expect(api.getProfile({ params: { userId: ben.id } })).rejects.toMatchObject({ status: 404 });
  });

  test('keeps its id hidden from an earlier blocker', async () => {
    const { ana, ben } = await addCouple(server);
    await ben.api.block({ body: { userId: ana.id } });
    await ana.api.deleteAccount();
    await join(server, ana.email);
    expect((await ben.api.listBlocks({ query: {} })).items).toMatchObject([{ userId: ana.id }]);
  });

  test('keeps its id hidden from a past match who blocks the deleted account later', async () => {
    const { ana, ben } = await addCouple(server);
    await ana.api.deleteAccount();
    await join(server, ana.email);
    await ben.api.block({ body: { userId: ana.id } });
    expect((await ben.api.listBlocks({ query: {} })).items).toMatchObject([{ userId: ana.id }]);
  });

  test('is unblocked by the id of the deleted account', async () => {
    const { ana, ben } = await addCouple(server);
    await ben.api.block({ body: { userId: ana.id } });
    await ana.api.deleteAccount();
    const { api } = await join(server, ana.email);
    await ben.api.unblock({ params: { userId: ana.id } });
    expect(await api.getProfile({ params: { userId: ben.id } })).toMatchObject({ userId: ben.id });
  });

  test('is rejected if the deleted account is suspended concurrently', async () => {
    const { ana, ben } = await addCouple(server);
    const moderator = await addMember(server, { role: 'moderator' });
    const reportId = await fileReport(ben, ana);
    await ana.api.deleteAccount();

    const unlockReport = await lockRow(server, 'reports', reportId);
    const decision = decideReport(moderator, reportId, 'suspend');
    await waitForBlockedQueries(server, 1);
    const signUpResult = join(server, ana.email).catch((error) => error);
    await waitForBlockedQueries(server, 2);
    await Promise.all([unlockReport(), decision]);

    expect(await signUpResult).toMatchObject({ code: 'barred' });
  });
});

describe('the data export', () => {
  test('contains what the member entered', async () => {
    const { ana, ben, marker } = await addActiveMember();
    expect(await ana.api.exportAccount({ query: {} })).toMatchObject({
      account: { email: ana.email, dob: ana.dob, profile: { bio: marker } },
      swipes: [{ toUserId: ben.id, action: 'like' }],
      messagesSent: [{ body: marker }],
      ratingsGiven: [{ answer: 'yes', placeLabel: marker }],
    });
  });

  test('omits the place of a date with a member who has deleted their account', async () => {
    const { ana, ben } = await addActiveMember();
    await ana.api.deleteAccount();
    expect((await ben.api.exportAccount({ query: {} })).ratingsGiven).toMatchObject([{ placeLabel: null }]);
  });

  test('contains no private data of other members', async () => {
    const { ana, ben, benMarker } = await addActiveMember();
    await fileReport(ben, ana, 'harassment', benMarker);
    const json = JSON.stringify(await ana.api.exportAccount({ query: {} }));
    expect([ben.email, benMarker, 'maybe', 'harassment'].filter((value) => json.includes(value))).toEqual([]);
  });
});
