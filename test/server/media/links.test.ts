import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../../server/src/platform/time';
import { addMatch } from '../../support/couple';
import { suspend } from '../../support/endings';
import { addMember, type Member } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { uploadAndWait } from '../../support/uploads';
import { fetchStatus, listFiles } from './support/served-files';
import { STUB_FILES, stubAdapters } from './support/stub-adapters';

const server = await serverForFile({ adapters: stubAdapters });

const getIntroUrl = async (viewer: Member, owner: Member) =>
  (await viewer.api.getProfile({ params: { userId: owner.id } })).video.url;

/** A published intro whose content is "0123456789", and another member's link to it. */
async function createLink() {
  const [owner, viewer] = await Promise.all([addMember(server), addMember(server)]);
  const { id } = await uploadAndWait(server, owner, STUB_FILES.video, { kind: 'video' });
  return { owner, viewer, mediaId: id, url: await getIntroUrl(viewer, owner) };
}
type Link = Awaited<ReturnType<typeof createLink>>;

async function reportMember({ id }: Member) {
  const [reporter, moderator] = await Promise.all([
    addMember(server),
    addMember(server, { role: 'moderator' }),
  ]);
  return { moderator, report: await reporter.api.report({ body: { userId: id, reason: 'offensive' } }) };
}

const advanceToMidnightUtc = () => server.clock.advance(DAY - (server.clock.now().getTime() % DAY));

describe('signature', () => {
  test('a link stays the same for a whole UTC day', async () => {
    advanceToMidnightUtc();
    const { owner, viewer, url } = await createLink();
    server.clock.advance(23 * HOUR);
    expect(await getIntroUrl(viewer, owner)).toBe(url);
    server.clock.advance(HOUR);
    expect(await getIntroUrl(viewer, owner)).not.toBe(url);
  });

  test('a link expires within two days', async () => {
    advanceToMidnightUtc();
    const { url } = await createLink();
    server.clock.advance(47 * HOUR);
    expect(await fetchStatus(url)).toBe(200);
    server.clock.advance(HOUR);
    expect(await fetchStatus(url)).toBe(404);
  });

  test('only a private cache may keep the file, and not beyond the link’s expiry', async () => {
    advanceToMidnightUtc();
    const { url } = await createLink();
    server.clock.advance(47 * HOUR);
    const { headers } = await fetch(url, { method: 'HEAD' });
    expect(Number(/^private, max-age=(\d+)$/.exec(headers.get('cache-control'))[1])).toBeLessThanOrEqual(
      3600,
    );
  });

  test.each<[string, (link: Link) => string]>([
    ['another viewer', ({ url, viewer, owner }) => url.replace(viewer.id, owner.id)],
    ['a later day', ({ url }) => url.replace(/day=(\d+)/, (_match, day) => `day=${Number(day) + 1}`)],
    ['a shortened signature', ({ url }) => url.slice(0, -1)],
    ['no query', ({ url }) => url.split('?')[0]],
    ['the name of the original file', ({ url }) => url.replace('intro.mp4', 'original')],
  ])('a link with %s answers 404', async (_name, changeUrl) => {
    expect(await fetchStatus(changeUrl(await createLink()))).toBe(404);
  });

  test('a signature is not valid for other media', async () => {
    const [link, otherLink] = [await createLink(), await createLink()];
    expect(await fetchStatus(link.url.replace(link.mediaId, otherLink.mediaId))).toBe(404);
  });
});

describe('access', () => {
  test.each<[string, (link: Link) => Promise<unknown>]>([
    ['the owner blocks the viewer', ({ owner, viewer }) => owner.api.block({ body: { userId: viewer.id } })],
    ['the viewer blocks the owner', ({ owner, viewer }) => viewer.api.block({ body: { userId: owner.id } })],
    ['the owner pauses', ({ owner }) => owner.api.updateSettings({ body: { paused: true } })],
    ['the owner is suspended', ({ owner }) => suspend(server, owner)],
    ['the viewer is suspended', ({ viewer }) => suspend(server, viewer)],
    ['the owner deletes their account', ({ owner }) => owner.api.deleteAccount()],
    ['the viewer deletes their account', ({ viewer }) => viewer.api.deleteAccount()],
    [
      'the intro is replaced',
      ({ owner }) => uploadAndWait(server, owner, STUB_FILES.video, { kind: 'video' }),
    ],
  ])('a link stops working when %s', async (_name, revokeAccess) => {
    const link = await createLink();
    expect(await fetchStatus(link.url)).toBe(200);
    await revokeAccess(link);
    expect(await fetchStatus(link.url)).toBe(404);
  });

  test('a match’s link stops working when a moderator hides the media', async () => {
    const { owner, viewer, mediaId, url } = await createLink();
    await addMatch(server, owner, viewer);
    const { moderator, report } = await reportMember(owner);
    await moderator.api.decideReport({ params: report, body: { action: 'hide_media', mediaId } });
    expect(await fetchStatus(url)).toBe(404);
  });

  test('a match’s link keeps working while the owner is paused', async () => {
    const { owner, viewer, url } = await createLink();
    await addMatch(server, owner, viewer);
    await owner.api.updateSettings({ body: { paused: true } });
    expect(await fetchStatus(url)).toBe(200);
  });

  test('a moderator can open reported media after its owner has deleted their account', async () => {
    const { owner, mediaId } = await createLink();
    const { moderator, report } = await reportMember(owner);
    await owner.api.deleteAccount();
    await server.runChores();
    const { media } = await moderator.api.getReport({ params: report });
    expect(await fetchStatus(media.find(({ id }) => id === mediaId).url)).toBe(200);
  });

  test('deleting an account deletes its files without waiting for a scheduled task', async () => {
    const { owner, mediaId } = await createLink();
    await owner.api.deleteAccount();
    await expect.poll(() => listFiles(server.mediaDir, mediaId)).toEqual([]);
  });
});

describe('byte ranges', () => {
  test.each([
    ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=8-999', 206, 'bytes 8-9/10', '89'],
    ['bytes=10-', 416, 'bytes */10', ''],
    ['bytes=-999', 200, null, '0123456789'],
    ['bytes=0-1,4-5', 200, null, '0123456789'],
    ['frames=0-1', 200, null, '0123456789'],
  ])('"Range: %s" answers %i', async (range, status, contentRange, body) => {
    const response = await fetch((await createLink()).url, { headers: { range } });
    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
      status,
      contentRange,
      body,
    ]);
  });

  test('HEAD reports the type, the length and support for ranges', async () => {
    const { headers } = await fetch((await createLink()).url, { method: 'HEAD' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': '10',
      'accept-ranges': 'bytes',
    });
  });
});
