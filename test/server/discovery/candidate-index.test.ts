import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startCandidateIndex } from '../../../server/src/features/discovery/candidate-index';
import { rankCandidates } from '../../../server/src/features/discovery/ranking';
import { loadSearcher } from '../../../server/src/features/discovery/searcher';
import { serverForFile } from '../../support/server-for-file';
import { addMembers, createIsolatedPosition, deckOf, setAccount } from './actions';

const server = await serverForFile();

const addNeighbours = (count) => addMembers(server, count, { position: createIsolatedPosition() });
const getSortedIds = (members) => members.map(({ id }) => id).sort();

/** A second index, as in another process. `pool.intercept` can delay or fail its query results. */
async function startIndex() {
  const pool = {
    intercept: (result) => result,
    query: async (config) => pool.intercept(await server.ctx.pool.query(config)),
  };
  const index = await startCandidateIndex({ pool, log: server.ctx.log });
  onTestFinished(() => index.stop());
  return { index, pool };
}

async function listCandidateIds(index, member) {
  const [grid, searcher] = await Promise.all([index.getCurrentGrid(), loadSearcher(server.ctx, member)]);
  return rankCandidates(grid, searcher, 20);
}

test('a new index holds the members who joined before it started', async () => {
  const [ana, ...others] = await addNeighbours(4);
  const { index } = await startIndex();
  expect(await listCandidateIds(index, ana)).toEqual(getSortedIds(others));
});

test('each change shows as soon as it commits, in any order of commits', async () => {
  const commitOrder = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const property = fc.asyncProperty(commitOrder, async (indexes) => {
    const [ana, ...others] = await addNeighbours(5);
    const clients = [];
    for (const { id } of others) {
      const client = await server.ctx.pool.connect();
      await client.query(
        `begin; set constraints all immediate; update users set paused = true where id = '${id}'`,
      );
      clients.push(client);
    }
    const decks = [await deckOf(ana)];
    for (const index of indexes) {
      await clients[index].query('commit').finally(() => clients[index].release());
      decks.push(await deckOf(ana));
    }
    const membersInCommitOrder = indexes.map((index) => others[index]);
    expect(decks).toEqual(
      decks.map((_, commitCount) => getSortedIds(membersInCommitOrder.slice(commitCount))),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test('a caller does not share a sync that began before its own write', async () => {
  const [ana, ben] = await addNeighbours(2);
  const { index, pool } = await startIndex();
  let candidateIds;
  pool.intercept = async (result) => {
    pool.intercept = (laterResult) => laterResult;
    await setAccount(server, ben, { paused: true });
    candidateIds = listCandidateIds(index, ana);
    return result;
  };
  await index.getCurrentGrid();
  expect(await candidateIds).toEqual([]);
});

test('the changes of a failed sync arrive with the next one', async () => {
  const [ana, ben] = await addNeighbours(2);
  const { index, pool } = await startIndex();
  pool.intercept = () => Promise.reject(new Error('Connection terminated'));
  await setAccount(server, ben, { paused: true });
  await expect(index.getCurrentGrid()).rejects.toThrow('Connection terminated');
  pool.intercept = (result) => result;
  expect(await listCandidateIds(index, ana)).toEqual([]);
});

test('the index reloads after a failover, which can undo changes without listing them', async () => {
  const [ana, ben] = await addNeighbours(2);
  const { index } = await startIndex();
  await server.ctx.pool.query(`
    delete from users where id = '${ben.id}';
    delete from candidate_changes where transaction_id = pg_current_xact_id()`);
  expect(await listCandidateIds(index, ana)).toEqual([ben.id]);
  await server.ctx.pool.query('truncate snapshot_epoch');
  expect(await listCandidateIds(index, ana)).toEqual([]);
});
