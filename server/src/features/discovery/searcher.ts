import { sql } from 'kysely';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

/** Only someone who can be found in Discover may browse it. */
export const notBrowsing = ({ status }: Caller) =>
  new Refusal(
    'not_browsing',
    status === 'paused'
      ? 'Your profile is paused. You can still chat, and browse again once it’s back on.'
      : 'Your profile isn’t live. Finish it to start browsing.',
  );

export type Searcher = Awaited<ReturnType<typeof loadSearcher>>;

/** The caller's own row among the candidates, with where to look for the others. */
export async function loadSearcher({ db, clock }: Context, caller: Caller) {
  const now = clock.now();
  const today = Number(now.toISOString().slice(0, 10).replaceAll('-', ''));
  const age = sql<number>`(${today} - me.born) / 10000`;
  const wantedGenders = sql`(select wanted from generate_series(0, 2) wanted where me.refuses & (1 << wanted) = 0)`;
  const searcher = await db
    .selectFrom('candidates as me')
    .innerJoin('profiles', 'profiles.userId', 'me.userId')
    .crossJoinLateral(sql<{ cells: number[] }>`grid_cells_within(lat, lng, acos(me.reach))`.as('cells'))
    .select(['me.userId', 'x', 'y', 'z', 'reach', 'me.intent', 'traits', 'refuses', 'ageMin', 'ageMax'])
    .select([
      'interestCount',
      'me.interests',
      'cells.cells',
      age.as('age'),
      sql<number>`cohort_of(me.gender, ${age})`.as('cohort'),
      sql<number[]>`array${wantedGenders}`.as('genders'),
      sql<number[]>`array(
        select distinct shelf_of(near, wanted) from unnest(cells.cells) near, ${wantedGenders} genders
      )`.as('shelves'),
    ])
    .where('me.userId', '=', caller.id)
    .executeTakeFirst();
  if (!searcher) throw notBrowsing(caller);
  return { ...searcher, now, today };
}
