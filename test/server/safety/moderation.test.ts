import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { runOperatorCommand } from '../../../server/src/features/moderation';
import { addCouple } from '../../support/couple';
import { addMember } from '../../support/members';
import { lockRow, waitForBlockedQueries } from '../../support/row-locks';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';
import { decideReport, fileReport, isInDeck, listMatchIds } from './helpers';

const server = await serverForFile();
const moderator = await addMember(server, { role: 'moderator', displayName: 'Robin' });

const undoAction = ({ id }) => moderator.api.undoModerationAction({ params: { id } });
const listQueueIds = async (member) =>
  (await member.api.listReports({ query: {} })).items.map(({ id }) => id);

async function addReportedMember(reason = 'offensive') {
  const couple = await addCouple(server);
  return { ...couple, reportId: await fileReport(couple.ana, couple.ben, reason) };
}

describe('the queue', () => {
  test('lists underage reports first, then the oldest', async () => {
    const ids = [];
    for (const reason of ['fake', 'underage', 'other']) ids.push((await addReportedMember(reason)).reportId);
    const queueIds = (await listQueueIds(moderator)).filter((id) => ids.includes(id));
    expect(queueIds).toEqual([ids[1], ids[0], ids[2]]);
  });

  test('shows the other reports about the same member', async () => {
    const { ben, reportId } = await addReportedMember();
    const id = await fileReport(await addMember(server), ben);
    expect((await moderator.api.getReport({ params: { id } })).otherReports).toMatchObject([
      { id: reportId },
    ]);
  });

  test.each(['reporter', 'reported member'])('excludes a report whose %s is the moderator', async (role) => {
    const involved = await addMember(server, { role: 'moderator' });
    const other = await addMember(server);
    const id = await (role === 'reporter' ? fileReport(involved, other) : fileReport(other, involved));

    expect(await listQueueIds(involved)).not.toContain(id);
    await expect(decideReport(involved, id, 'dismiss')).rejects.toMatchObject({ status: 403 });
  });

  test('omits a report that the moderator filed from the other reports', async () => {
    const { ben, reportId } = await addReportedMember();
    await fileReport(moderator, ben);
    expect((await moderator.api.getReport({ params: { id: reportId } })).otherReports).toEqual([]);
  });

  test('accepts concurrent dismissals of two members’ underage reports about each other', async () => {
    const { ana, ben } = await addCouple(server);
    const reportIds = [await fileReport(ana, ben, 'underage'), await fileReport(ben, ana, 'underage')];
    const unlockAna = await lockRow(server, 'users', ana.id);
    const unlockBen = await lockRow(server, 'users', ben.id);
    const decisions = Promise.all(reportIds.map((id) => decideReport(moderator, id, 'dismiss')));
    await waitForBlockedQueries(server, 2);
    await Promise.all([unlockAna(), unlockBen()]);
    expect(await decisions).toMatchObject([{ action: 'dismiss' }, { action: 'dismiss' }]);
  });

  test('accepts one of two simultaneous decisions', async () => {
    const { reportId } = await addReportedMember();
    const colleague = await addMember(server, { role: 'moderator' });
    const results = await Promise.allSettled([
      decideReport(moderator, reportId, 'dismiss'),
      decideReport(colleague, reportId, 'suspend'),
    ]);
    expect(results.map(({ reason }) => reason?.code ?? 'ok').sort()).toEqual(['already_decided', 'ok']);
  });
});

describe('hiding the intro', () => {
  async function hideIntro() {
    const reported = await addReportedMember();
    const action = await decideReport(moderator, reported.reportId, 'hide_media', reported.ben.videoId);
    return { ...reported, action };
  }

  test('removes the member from Discover and keeps their matches', async () => {
    const { ben, matchId } = await hideIntro();
    expect(await isInDeck(moderator, ben)).toBe(false);
    expect(await listMatchIds(ben)).toEqual([matchId]);
  });

  test('removes it from the card that a match sees', async () => {
    const { ana, ben } = await hideIntro();
    expect((await ana.api.getProfile({ params: { userId: ben.id } })).video).toBeNull();
  });

  test('tells the member how to return', async () => {
    const { ben } = await hideIntro();
    const [notice] = (await ben.api.listNotices()).items;
    expect(notice.body).toContain('Replace it in Edit profile to return to Discover');
  });

  test('can be undone', async () => {
    const { ben, action } = await hideIntro();
    await undoAction(action);
    expect(await isInDeck(moderator, ben)).toBe(true);
  });

  test('with a mediaId from another profile leaves the report open', async () => {
    const { ana, reportId } = await addReportedMember();
    await expect(decideReport(moderator, reportId, 'hide_media', ana.videoId)).rejects.toMatchObject({
      status: 422,
    });
    expect((await moderator.api.getReport({ params: { id: reportId } })).status).toBe('open');
  });
});

describe('a suspension', () => {
  test('closes the sockets of the member', async () => {
    const { ben, reportId } = await addReportedMember();
    const socket = await openSocket(server, ben);
    await decideReport(moderator, reportId, 'suspend');
    expect(await socket.closed).toBe(4003);
  });

  test('shows the reason and the support address', async () => {
    const { ben, reportId } = await addReportedMember('harassment');
    await decideReport(moderator, reportId, 'suspend');
    expect(await ben.api.getMe()).toMatchObject({
      status: 'suspended',
      suspensionReason: 'harassment',
      supportEmail: 'support@example.com',
    });
  });

  test('restores the matches when it is undone', async () => {
    const { ana, reportId, matchId } = await addReportedMember();
    const action = await decideReport(moderator, reportId, 'suspend');
    expect(await listMatchIds(ana)).toEqual([]);
    await undoAction(action);
    expect(await listMatchIds(ana)).toEqual([matchId]);
  });

  test('from another report remains when one is undone', async () => {
    const { ana, ben, reportId } = await addReportedMember('offensive');
    await decideReport(moderator, await fileReport(ana, ben, 'fake'), 'suspend');
    await undoAction(await decideReport(moderator, reportId, 'suspend'));
    expect(await ben.api.getMe()).toMatchObject({ status: 'suspended', suspensionReason: 'fake' });
  });

  test('is logged together with its undo', async () => {
    const { reportId } = await addReportedMember();
    await undoAction(await decideReport(moderator, reportId, 'suspend'));
    const { items } = await moderator.api.listModerationActions({ query: {} });
    expect(items[0]).toMatchObject({
      reportId,
      action: 'suspend',
      moderatorName: 'Robin',
      undoneAt: expect.any(String),
    });
  });
});

describe('the admin command', () => {
  test('grant-moderator works from the command line, with an address in any letter case', async () => {
    const member = await addMember(server);
    const args = [
      '--import',
      'tsx',
      'server/src/admin.ts',
      'grant-moderator',
      ` ${member.email.toUpperCase()} `,
    ];
    await promisify(execFile)(process.execPath, args, { env: { ...process.env, ...server.environment } });
    expect((await member.api.getMe()).role).toBe('moderator');
  });

  test('revoke-moderator applies to existing tokens', async () => {
    const member = await addMember(server, { role: 'moderator' });
    await runOperatorCommand(server.ctx, 'revoke-moderator', member.email);
    await expect(listQueueIds(member)).rejects.toMatchObject({ status: 403 });
  });

  test('approve-photo makes a member without a detected face live', async () => {
    const member = await addMember(server);
    await server.db
      .updateTable('media')
      .set({ faceDetected: false })
      .where('id', '=', member.photoId)
      .execute();
    expect((await member.api.getMe()).isLive).toBe(false);
    await runOperatorCommand(server.ctx, 'approve-photo', member.email);
    expect((await member.api.getMe()).isLive).toBe(true);
  });

  test('names an unknown address', async () => {
    await expect(runOperatorCommand(server.ctx, 'grant-moderator', 'nobody@example.com')).rejects.toThrow(
      'nobody@example.com',
    );
  });
});
