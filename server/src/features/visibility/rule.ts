import { type Expression, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

/** An id, or a column that holds one. */
export type Member = string | Expression<string | null>;

// `offset 0` keeps each subquery below an index look-up per row. Without it the planner may hash the whole
// table, or merge the subqueries into a join that takes longer to plan than to run.

/** The account is neither suspended nor deleted. */
export const hasEnabledAccount = (member: Member) => sql<boolean>`
  exists (select from users seen where seen.id = ${member} and seen.status in ('active', 'paused') offset 0)`;

/** The other's account is enabled, and neither of the two has blocked the other. */
export const inTouch = (viewer: Member, other: Member) => sql<boolean>`(
  ${hasEnabledAccount(other)}
  and not exists (select from blocks mine where mine.blocker_id = ${viewer} and mine.blocked_id = ${other} offset 0)
  and not exists (select from blocks theirs where theirs.blocked_id = ${viewer} and theirs.blocker_id = ${other} offset 0)
)`;

/**
 * The one rule for who may see whose profile and media. Matches see each other even while paused or not
 * live. Every ended match hides the pair, even after an unblock, so that no ending differs from another.
 */
export const visibleTo = (viewer: Member, other: Member) => sql<boolean>`(
  ${inTouch(viewer, other)} and (
    ${viewer}::uuid = ${other}::uuid or
    coalesce(
      (
        select pair.status = 'active' from matches pair
        where pair.user_a = least(${viewer}::uuid, ${other}::uuid)
          and pair.user_b = greatest(${viewer}::uuid, ${other}::uuid)
      ),
      (
        select shown.is_live and owner.status = 'active'
        from profiles shown join users owner on owner.id = shown.user_id
        where shown.user_id = ${other}
      )
    )
  )
)`;

export const notAvailable = () => new Refusal('not_found', 'This profile isn’t available any more.');

export async function requireVisible({ db }: Context, viewerId: string, otherId: string): Promise<void> {
  const { visible } = await db
    .selectNoFrom(visibleTo(viewerId, otherId).as('visible'))
    .executeTakeFirstOrThrow();
  if (!visible) throw notAvailable();
}
