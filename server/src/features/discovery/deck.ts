import { type Card, LIMITS } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { loadCards } from '../profiles';
import type { CandidateIndex } from './candidate-index';
import { parseRecord, RECORD_SQL } from './candidate-record';
import { isEligible, rankCandidates } from './ranking';
import { loadSearcher } from './searcher';

export async function loadDeck(ctx: Context, index: CandidateIndex, caller: Caller): Promise<Card[]> {
  const [searcher, grid] = await Promise.all([loadSearcher(ctx, caller), index.getCurrentGrid()]);
  return loadCards(ctx, caller.id, rankCandidates(grid, searcher, LIMITS.deckPage));
}

/** Returns cards for those of `userIds` who are still candidates, in the same order. */
export async function recheckDeck(ctx: Context, caller: Caller, userIds: string[]): Promise<Card[]> {
  const searcher = await loadSearcher(ctx, caller);
  const { rows } = await ctx.pool.query<{ record: Buffer }>(
    `select ${RECORD_SQL} as record from candidates where user_id = any($1) order by array_position($1, user_id)`,
    [userIds],
  );
  const eligibleIds = rows
    .map(({ record }) => parseRecord(record))
    .filter((candidate) => isEligible(searcher, candidate))
    .map(({ userId }) => userId);
  return loadCards(ctx, caller.id, eligibleIds);
}
