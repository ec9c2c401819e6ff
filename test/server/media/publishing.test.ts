import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { UnusableMedia } from '../../../server/src/platform/media-ports';
import { DAY, HOUR } from '../../../server/src/platform/time';
import { fileOf } from '../../support/media-fixtures';
import { addMember, type Member } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { processed, upload, uploadAndWait } from '../../support/uploads';
import { startPartialUpload } from './support/partial-upload';
import { listFiles } from './support/served-files';
import { STUB_FILES, stubAdapters } from './support/stub-adapters';
import { stubTempDirectory, listScratchDirectories } from './support/temp-directory';

const server = await serverForFile({ adapters: stubAdapters });
const tempDirectory = await stubTempDirectory();
const viewer = await addMember(server);
const largeFile = await fileOf(Buffer.alloc(100_000));

afterEach(() => vi.restoreAllMocks());

const getCard = ({ id }: Member) => viewer.api.getProfile({ params: { userId: id } });
const getPhotoIds = async (member: Member) => (await getCard(member)).photos.map(({ id }) => id);
const getIntroId = async (member: Member) => (await getCard(member)).video.id;
const addPhoto = (member: Member, path = STUB_FILES.face, fields = {}) =>
  uploadAndWait(server, member, path, { kind: 'photo', ...fields });
const addIntro = (member: Member, fields = {}) =>
  uploadAndWait(server, member, STUB_FILES.video, { kind: 'video', ...fields });

/** Resolves once the server is receiving the file. */
async function startSlowUpload(member: Member, fields) {
  const pending = await startPartialUpload(server, member, largeFile, fields);
  await expect.poll(() => listScratchDirectories(tempDirectory)).toHaveLength(1);
  return pending;
}

/** Uploads an intro, and resolves once its job is running. The job then waits for `resume`. */
async function startPausedJob(member: Member) {
  const events = new EventEmitter();
  const { renderIntro } = stubAdapters.mediaProcessor;
  vi.spyOn(stubAdapters.mediaProcessor, 'renderIntro').mockImplementationOnce(async (...args) => {
    events.emit('start');
    await once(events, 'resume');
    return renderIntro(...args);
  });
  const [, { id }] = await Promise.all([
    once(events, 'start'),
    upload(server, member, STUB_FILES.video, { kind: 'video' }),
  ]);
  const getJobState = async () =>
    (await server.ctx.pool.query(`select state from pgboss.job where data->>'storageKey' = $1`, [id])).rows[0]
      .state;
  return {
    id,
    /** Resolves once the job has completed. */
    async resume() {
      events.emit('resume');
      await expect.poll(getJobState).toBe('completed');
    },
  };
}

describe('uploadId', () => {
  test('a resend returns the first upload', async () => {
    const [member, uploadId] = [await addMember(server), randomUUID()];
    const first = await addPhoto(member, STUB_FILES.face, { uploadId });
    expect(await upload(server, member, STUB_FILES.face, { kind: 'photo', uploadId })).toEqual({
      id: first.id,
      status: 'ready',
    });
  });

  test('a resend that overtakes the first request makes no duplicate', async () => {
    const [member, uploadId] = [await addMember(server), randomUUID()];
    const slowRequest = await startSlowUpload(member, { kind: 'photo', uploadId });
    const { id } = await addPhoto(member, largeFile, { uploadId });
    expect(await slowRequest.finish()).toMatchObject({ id });
    expect(await getPhotoIds(member)).toEqual([member.photoId, id]);
    await expect.poll(async () => (await listFiles(server.mediaDir)).join()).not.toContain('.original');
  });

  test('two members can use the same value', async () => {
    const uploadId = randomUUID();
    const first = await addIntro(await addMember(server), { uploadId });
    const second = await addIntro(await addMember(server), { uploadId });
    expect(second.id).not.toBe(first.id);
  });
});

describe('drafts', () => {
  test('a ready draft is shown to its owner only', async () => {
    const member = await addMember(server);
    const draft = await addIntro(member, { draft: true });
    expect((await member.api.getMe()).profile).toMatchObject({
      video: { id: member.videoId },
      nextVideo: draft,
    });
    expect(await getIntroId(member)).toBe(member.videoId);
  });

  test('a draft photo is not on the card', async () => {
    const member = await addMember(server);
    await addPhoto(member, STUB_FILES.face, { draft: true });
    expect(await getPhotoIds(member)).toEqual([member.photoId]);
  });

  test('setting a caption does not publish a draft', async () => {
    const member = await addMember(server);
    const { id } = await addIntro(member, { draft: true });
    await member.api.updateMedia({ params: { id }, body: { caption: 'Hello' } });
    expect(await getIntroId(member)).toBe(member.videoId);
  });

  test('publishing a draft puts it on the card with its prompt and caption', async () => {
    const member = await addMember(server);
    const { id } = await addIntro(member, { draft: true });
    const text = { prompt: 'My perfect Sunday', caption: `<b>Pastéis</b> & 'surf' 🌊` };
    await member.api.updateMedia({ params: { id }, body: { ...text, draft: false } });
    expect((await getCard(member)).video).toMatchObject({ id, ...text });
  });

  test('a draft and its files are removed after seven days', async () => {
    const member = await addMember(server);
    const { id } = await addIntro(member, { draft: true });
    server.clock.advance(7 * DAY);
    await server.runChores();
    expect((await member.api.getMe()).profile).toMatchObject({
      video: { id: member.videoId },
      nextVideo: null,
    });
    expect(await listFiles(server.mediaDir, id)).toEqual([]);
  });
});

describe('replacing the intro', () => {
  test('the old intro stays until its replacement is ready', async () => {
    const member = await addMember(server);
    const job = await startPausedJob(member);
    expect(await getIntroId(member)).toBe(member.videoId);
    await job.resume();
    expect(await getIntroId(member)).toBe(job.id);
  });

  test('the files of the replaced intro are deleted', async () => {
    const member = await addMember(server);
    const { id } = await addIntro(member);
    await addIntro(member);
    await expect.poll(() => listFiles(server.mediaDir, id)).toEqual([]);
  });

  test('a first take that arrives after the retake does not replace it', async () => {
    const member = await addMember(server);
    const firstTake = await startSlowUpload(member, { kind: 'video' });
    const retake = await addIntro(member);
    expect((await processed(member, (await firstTake.finish()).id)).failure.code).toBe('replaced');
    expect(await getIntroId(member)).toBe(retake.id);
  });

  test('a first take that is slow to process does not replace the retake', async () => {
    const member = await addMember(server);
    const firstTake = await startPausedJob(member);
    const retake = await upload(server, member, STUB_FILES.video, { kind: 'video' });
    await firstTake.resume();
    await processed(member, retake.id);
    expect(await getIntroId(member)).toBe(retake.id);
  });

  test('a take that is deleted during processing is not published and leaves no file', async () => {
    const member = await addMember(server);
    const job = await startPausedJob(member);
    await member.api.deleteMedia({ params: { id: job.id } });
    await job.resume();
    expect(await getIntroId(member)).toBe(member.videoId);
    await expect.poll(() => listFiles(server.mediaDir, job.id)).toEqual([]);
  });

  test('a failed draft cannot be published', async () => {
    const member = await addMember(server);
    const failure = { code: 'damaged', message: 'That file is damaged.' };
    vi.spyOn(stubAdapters.mediaProcessor, 'renderIntro').mockRejectedValueOnce(new UnusableMedia(failure));
    const { id } = await addIntro(member, { draft: true });
    await expect(member.api.updateMedia({ params: { id }, body: { draft: false } })).rejects.toMatchObject({
      status: 409,
      message: failure.message,
    });
  });
});

describe('photos', () => {
  test('they are ordered by when their uploads began', async () => {
    const member = await addMember(server);
    const slowUpload = await startSlowUpload(member, { kind: 'photo' });
    const second = await addPhoto(member);
    const first = await processed(member, (await slowUpload.finish()).id);
    expect(await getPhotoIds(member)).toEqual([member.photoId, first.id, second.id]);
  });

  test('photos that a new order omits follow the listed ones', async () => {
    const member = await addMember(server);
    const [second, third] = [await addPhoto(member), await addPhoto(member)];
    await member.api.orderPhotos({ body: { ids: [third.id] } });
    expect(await getPhotoIds(member)).toEqual([third.id, member.photoId, second.id]);
  });

  test('parallel uploads stop at six photos', async () => {
    const member = await addMember(server);
    const results = await Promise.allSettled(Array.from({ length: 7 }, () => addPhoto(member)));
    const refused = { reason: { code: 'too_many_photos' } };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refused, refused]);
    expect(await getPhotoIds(member)).toHaveLength(6);
  });

  test('a faceless photo that finishes in the first position moves behind one with a face', async () => {
    const member = await addMember(server);
    const facelessUpload = await startSlowUpload(member, { kind: 'photo' });
    const withFace = await addPhoto(member);
    await member.api.deleteMedia({ params: { id: member.photoId } });
    const faceless = await processed(member, (await facelessUpload.finish()).id);
    expect(await getPhotoIds(member)).toEqual([withFace.id, faceless.id]);
  });
});

describe('a live profile', () => {
  const expectRefusal = (request: Promise<unknown>, reason: string) =>
    expect(request).rejects.toMatchObject({
      code: 'would_end_live',
      message: expect.stringContaining(reason),
    });

  test('cannot lose its intro', async () => {
    const { api, videoId } = await addMember(server);
    await expectRefusal(api.deleteMedia({ params: { id: videoId } }), 'needs an intro video');
  });

  test('cannot lose its last photo', async () => {
    const { api, photoId } = await addMember(server);
    await expectRefusal(api.deleteMedia({ params: { id: photoId } }), 'at least one photo');
  });

  test('cannot have a faceless photo moved first', async () => {
    const member = await addMember(server);
    const { id } = await addPhoto(member, STUB_FILES.faceless);
    await expectRefusal(member.api.orderPhotos({ body: { ids: [id] } }), 'show your face');
  });

  test('stays live through any combination of parallel edits', async () => {
    const edit = fc.record({ action: fc.constantFrom('delete', 'moveFirst'), index: fc.nat(2) });
    const property = fc.asyncProperty(fc.array(edit, { minLength: 3, maxLength: 6 }), async (edits) => {
      const member = await addMember(server);
      const added = await Promise.all([addPhoto(member), addPhoto(member, STUB_FILES.faceless)]);
      const ids = [member.photoId, ...added.map(({ id }) => id)];
      const requests = edits.map(({ action, index }) =>
        action === 'delete'
          ? member.api.deleteMedia({ params: { id: ids[index] } })
          : member.api.orderPhotos({ body: { ids: [ids[index]] } }),
      );
      await Promise.all(
        requests.map((request) => request.catch(({ status }) => expect(status).toBeOneOf([404, 409]))),
      );
      expect((await getPhotoIds(member))[0]).toBeOneOf(ids.slice(0, 2));
    });
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });
});

test('a member in setup can remove their only photo', async () => {
  const member = await addMember(server, { live: false });
  await member.api.deleteMedia({ params: { id: (await addPhoto(member)).id } });
  expect((await member.api.getMe()).profile.photos).toEqual([]);
});

test.each<[string, (id: string) => Promise<unknown>]>([
  ['reading', (id) => viewer.api.getMedia({ params: { id } })],
  ['publishing', (id) => viewer.api.updateMedia({ params: { id }, body: { draft: false } })],
  ['deleting', (id) => viewer.api.deleteMedia({ params: { id } })],
  ['ordering', (id) => viewer.api.orderPhotos({ body: { ids: [id] } })],
])('%s another member’s media answers 404', async (_name, sendRequest) => {
  const { photoId } = await addMember(server);
  await expect(sendRequest(photoId)).rejects.toMatchObject({ status: 404 });
});

describe('scheduled clean-up', () => {
  test('an upload that is still unprocessed after a day fails with a reason', async () => {
    const member = await addMember(server);
    const job = await startPausedJob(member);
    server.clock.advance(DAY);
    await server.runChores();
    await job.resume();
    expect((await processed(member, job.id)).failure.code).toBe('not_processed');
  });

  test('an original that was stored for a request that then failed is deleted', async () => {
    const { mediaStore } = server.ctx;
    const { save } = mediaStore;
    const saveSpy = vi.spyOn(mediaStore, 'save').mockImplementationOnce(async (key, file) => {
      await save(key, file);
      throw new Error('Connection reset after the write');
    });
    await expect(addIntro(await addMember(server))).rejects.toMatchObject({ status: 503 });
    const [key] = saveSpy.mock.calls[0];

    server.clock.advance(HOUR);
    await server.runChores();
    expect(await mediaStore.sizeOf(key)).toBeNull();
  });
});
