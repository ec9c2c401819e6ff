import { type Card, LIMITS } from '@second-take/contract';
import { sql } from 'kysely';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { loadCards } from '../profiles';
import { buildScoreExpression, selectEligibleCandidates } from './ranking';
import { loadSearcher } from './searcher';

export async function loadDeck(ctx: Context, caller: Caller): Promise<Card[]> {
  const me = await loadSearcher(ctx, caller);
  const { rows } = await sql<{ userId: string }>`
    select user_id from (${selectEligibleCandidates(me)}) eligible
    order by ${buildScoreExpression(me)} desc, user_id
    limit ${LIMITS.deckPage}
  `.execute(ctx.db);
  const rankedIds = rows.map(({ userId }) => userId);
  return loadCards(ctx, caller.id, rankedIds);
}

/** Returns cards for those of `userIds` who are still candidates, in the same order. */
export async function recheckDeck(ctx: Context, caller: Caller, userIds: string[]): Promise<Card[]> {
  const me = await loadSearcher(ctx, caller);
  const { rows } = await sql<{ userId: string }>`
    select user_id from (${selectEligibleCandidates(me, userIds)}) eligible
  `.execute(ctx.db);
  const eligibleIds = userIds.filter((id) => rows.some(({ userId }) => userId === id));
  return loadCards(ctx, caller.id, eligibleIds);
}
