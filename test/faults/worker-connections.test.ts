import { expect, onTestFinished, test } from 'vitest';
import { facelessPhotoFile } from '../support/media-fixtures';
import { addMember } from '../support/members';
import { serverForFile } from '../support/server-for-file';
import { spawnServer } from '../support/server-process';
import { upload } from '../support/uploads';
import { terminateAllConnections } from './support/database-faults';

const api = await serverForFile({ environment: { ROLE: 'api', DATABASE_POOL_SIZE: '4' } });

test(
  'a worker whose database connections were all cut finishes an upload that was already acknowledged',
  { timeout: 120_000 },
  async () => {
    const worker = await spawnServer({ ...api.environment, ROLE: 'worker' });
    onTestFinished(() => worker.stop('SIGKILL'));
    const member = await addMember(api);

    worker.child.kill('SIGSTOP');
    const { id } = await upload(api, member, await facelessPhotoFile(), { kind: 'photo' });
    await terminateAllConnections(api.database);
    worker.child.kill('SIGCONT');

    // A job that the worker had just fetched is retried when its heartbeat expires.
    await expect
      .poll(() => member.api.getMedia({ params: { id } }), { timeout: 90_000 })
      .toMatchObject({ status: 'ready' });
  },
);
