import { type Card, LIMITS } from '@second-take/contract';
import { sql } from 'kysely';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { loadCards } from '../profiles';
import { isEligible, score } from './ranking';
import { loadSearcher } from './searcher';

export async function bestCandidates(ctx: Context, caller: Caller): Promise<Card[]> {
  const me = await loadSearcher(ctx, caller);
  const best = await ctx.db
    .selectFrom('candidates')
    .select('userId')
    .where(isEligible(me))
    .orderBy(score(me), 'desc')
    .orderBy('userId')
    .limit(LIMITS.deckPage)
    .execute();
  return loadCards(
    ctx,
    caller.id,
    best.map(({ userId }) => userId),
  );
}

/** Those of a cached deck who are still candidates, in the deck's order. */
export async function stillCandidates(ctx: Context, caller: Caller, userIds: string[]): Promise<Card[]> {
  const me = await loadSearcher(ctx, caller);
  const rows = await ctx.db
    .selectFrom('candidates')
    .select('userId')
    .where(sql<boolean>`user_id = any(${userIds})`)
    .where(isEligible(me))
    .execute();
  const eligible = new Set(rows.map(({ userId }) => userId));
  return loadCards(
    ctx,
    caller.id,
    userIds.filter((id) => eligible.has(id)),
  );
}
