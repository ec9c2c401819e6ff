import type { endpoints, ReplyOf } from '@second-take/contract';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/paging';
import { DAY, earlier } from '../../platform/time';
import type { Member } from '../visibility';

const PAGE_SIZE = 30;

/** Matches that ended before this are no longer shown anywhere. */
export const pastMatchHorizon = ({ clock }: Context): Date => earlier(clock.now(), 30 * DAY);

/** The name of `member`, or the one that they had when their match with `viewer` ended. Null for a deleted account. */
export const selectNameKnownTo = (viewer: Member, member: Member) => sql<string | null>`(
  select coalesce(pair.names_at_end[case named.user_id when pair.user_a then 1 else 2 end], named.display_name)
  from profiles named
    join users owner on owner.id = named.user_id
    left join matches pair on pair.user_a = least(${viewer}::uuid, named.user_id)
      and pair.user_b = greatest(${viewer}::uuid, named.user_id)
  where named.user_id = ${member} and owner.deleted_at is null
)`;

export const firstName = (name: string | null): string | null => name?.split(' ')[0] ?? null;

export async function listPastMatches(
  ctx: Context,
  viewerId: string,
  cursor: string | undefined,
): Promise<ReplyOf<typeof endpoints.listPastMatches>> {
  const from = readCursor(cursor);
  let listed = ctx.db
    .selectFrom('matchSides')
    .select((eb) => ['id', 'otherId', 'endedAt', selectNameKnownTo(viewerId, eb.ref('otherId')).as('name')])
    .where('userId', '=', viewerId)
    .where('endedAt', '>', pastMatchHorizon(ctx));
  if (from) listed = listed.where(sql<boolean>`(ended_at, id) < (${from.at}, ${from.id})`);
  const rows = await listed
    .orderBy('endedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ endedAt: NotNull }>()
    .execute();

  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ endedAt, id }) => ({ at: endedAt, id }));
  return {
    items: items.map(({ id, otherId, name, endedAt }) => ({
      id,
      userId: otherId,
      displayName: firstName(name),
      endedAt: endedAt.toISOString(),
    })),
    nextCursor,
  };
}
