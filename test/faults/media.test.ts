import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startPartialUpload } from '../server/media/support/partial-upload';
import { fetchStatus, listFiles } from '../server/media/support/served-files';
import { stubTempDirectory, listScratchDirectories } from '../server/media/support/temp-directory';
import { findFreePort } from '../../dev/server/free-port';
import { clipFile } from '../support/media-fixtures';
import { addMember } from '../support/members';
import { startTestServer } from '../support/server';
import { serverForFile } from '../support/server-for-file';
import { spawnServer } from '../support/server-process';
import { processed, upload, uploadAndWait } from '../support/uploads';

const api = await serverForFile({ environment: { ROLE: 'api' } });
const tempDirectory = await stubTempDirectory();
const clip = await clipFile(15);

const spawnWorker = () => spawnServer({ ...api.environment, ROLE: 'worker' });
let worker: Awaited<ReturnType<typeof spawnWorker>>;
beforeAll(async () => void (worker = await spawnWorker()));
afterAll(() => worker.stop('SIGKILL'));

/** The process id of the ffmpeg encoder that reads from `tempDirectory`, if one is running. */
async function findEncoderPid() {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'pid=,args=']);
  const match = stdout.split('\n').find((line) => line.includes(tempDirectory) && line.includes('libx264'));
  return match ? parseInt(match) : null;
}

const expectOnlyServedFiles = (id: string) =>
  expect.poll(() => listFiles(api.mediaDir, id)).toEqual([`${id}.intro.mp4`, `${id}.poster.webp`]);

/** Makes every operation of the disk store fail with ENOTDIR while `action` runs. */
async function runDuringDiskOutage(action: () => Promise<unknown>) {
  const movedDirectory = `${api.mediaDir}-unmounted`;
  await rename(api.mediaDir, movedDirectory);
  await writeFile(api.mediaDir, '');
  try {
    await action();
  } finally {
    await rm(api.mediaDir);
    await rename(movedDirectory, api.mediaDir);
  }
}

describe('a worker killed mid-transcode', () => {
  let member: Awaited<ReturnType<typeof addMember>>;
  let mediaId: string;

  beforeAll(async () => {
    member = await addMember(api);
    mediaId = (await upload(api, member, await clipFile(30, '360x640'), { kind: 'video' })).id;
    // Suspended, the encoder cannot finish before or after the worker is killed.
    process.kill(await vi.waitUntil(findEncoderPid, { timeout: 90_000, interval: 25 }), 'SIGSTOP');
    await worker.stop('SIGKILL');
  });

  test('leaves no ffmpeg process running', async () => {
    await expect.poll(findEncoderPid).toBeNull();
  });

  test('leaves the old intro live', async () => {
    expect(await member.api.getMe()).toMatchObject({
      isLive: true,
      profile: { video: { id: member.videoId }, nextVideo: { status: 'uploading' } },
    });
  });

  test('has its temporary files removed by the next worker', async () => {
    expect(await listScratchDirectories(tempDirectory)).toHaveLength(1);
    worker = await spawnWorker();
    expect(await listScratchDirectories(tempDirectory)).toEqual([]);
  });

  // Backdating the heartbeat skips the first of the three minutes allowed; the timeout enforces the other two.
  test('has its job finished by the next worker within three minutes', { timeout: 120_000 }, async () => {
    await api.ctx.pool.query(`update pgboss.job set started_on = started_on - interval '1 minute'`);
    expect(await processed(member, mediaId)).toMatchObject({ status: 'ready', durationSec: 30 });
    await expectOnlyServedFiles(mediaId);
  });
});

describe('an unavailable media store', () => {
  const STORAGE_REFUSAL = { status: 503, message: expect.stringContaining('storage isn’t working') };

  test('refuses an upload, and accepts its resend after the outage', async () => {
    const member = await addMember(api);
    const fields = { kind: 'video', uploadId: randomUUID() } as const;
    await runDuringDiskOutage(() =>
      expect(upload(api, member, clip, fields)).rejects.toMatchObject(STORAGE_REFUSAL),
    );
    expect(await uploadAndWait(api, member, clip, fields)).toMatchObject({ status: 'ready' });
  });

  test('answers a link with 503, not 404', async () => {
    const { url } = await uploadAndWait(api, await addMember(api), clip, { kind: 'video' });
    await runDuringDiskOutage(async () => expect(await fetchStatus(url)).toBe(503));
    expect(await fetchStatus(url)).toBe(200);
  });

  test('only delays an upload that was already acknowledged', async () => {
    const member = await addMember(api);
    const countFailedJobs = () => worker.output().split('job failed').length - 1;
    const failedJobCount = countFailedJobs();
    worker.child.kill('SIGSTOP');
    const { id } = await upload(api, member, clip, { kind: 'video' });
    await runDuringDiskOutage(async () => {
      worker.child.kill('SIGCONT');
      await expect.poll(countFailedJobs).toBeGreaterThan(failedJobCount);
    });
    expect(await processed(member, id)).toMatchObject({ status: 'ready' });
    await expectOnlyServedFiles(id);
  });

  test('refuses an upload when the disk is full', async () => {
    const diskFull = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    vi.spyOn(api.ctx.mediaStore, 'save').mockRejectedValueOnce(diskFull);
    await expect(upload(api, await addMember(api), clip, { kind: 'video' })).rejects.toMatchObject(
      STORAGE_REFUSAL,
    );
    expect(await listScratchDirectories(tempDirectory)).toEqual([]);
  });

  test('refuses an upload when the S3 endpoint refuses connections', async () => {
    const MEDIA_S3_URL = `http://key:secret@127.0.0.1:${await findFreePort()}/media`;
    const s3Api = await startTestServer({ environment: { ROLE: 'api', MEDIA_DIR: '', MEDIA_S3_URL } });
    onTestFinished(() => s3Api.stop());
    await expect(upload(s3Api, await addMember(s3Api), clip, { kind: 'video' })).rejects.toMatchObject(
      STORAGE_REFUSAL,
    );
  });
});

describe('an upload abandoned half-way', () => {
  async function abandonUpload() {
    const member = await addMember(api);
    const fields = { kind: 'video', uploadId: randomUUID() } as const;
    const pending = await startPartialUpload(api, member, clip, fields);
    await expect.poll(() => listFiles(tempDirectory, 'original')).toEqual(['original']);
    pending.abort();
    return { member, fields };
  }

  test('leaves no file and no media row', async () => {
    const { member } = await abandonUpload();
    await expect.poll(() => listScratchDirectories(tempDirectory)).toEqual([]);
    expect((await member.api.getMe()).profile.nextVideo).toBeNull();
  });

  test('can be resent under the same uploadId', async () => {
    const { member, fields } = await abandonUpload();
    expect(await uploadAndWait(api, member, clip, fields)).toMatchObject({ status: 'ready' });
  });
});
