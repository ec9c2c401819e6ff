import type { Selectable } from 'kysely';
import type { Tables } from '../../db/connection';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

/** Only someone who can be found in Discover may browse it. */
export const createNotBrowsingError = ({ status }: Caller) =>
  new Refusal(
    'not_browsing',
    status === 'paused'
      ? 'Your profile is paused. You can still chat, and browse again once it’s back on.'
      : 'Your profile isn’t live. Finish it to start browsing.',
  );

type OwnColumn =
  | 'userId'
  | 'x'
  | 'y'
  | 'z'
  | 'reach'
  | 'intent'
  | 'traits'
  | 'refuses'
  | 'ageMin'
  | 'ageMax'
  | 'interests'
  | 'interestCount';

interface SearcherRow extends Pick<Selectable<Tables['candidates']>, OwnColumn> {
  age: number;
  cohort: number;
  /** The genders, grid cells and partitions of `candidates` to search. */
  genders: number[];
  cells: number[];
  shelves: number[];
}

export interface Searcher extends SearcherRow {
  now: Date;
  /** The UTC date, as 20300615. */
  today: number;
}

// Prepared, because planning a look-up across all partitions takes longer than running it.
const SEARCHER_QUERY = {
  name: 'load-searcher',
  text: `
    select user_id as "userId", x, y, z, reach, me.intent, traits, refuses,
      age_min as "ageMin", age_max as "ageMax", me.interests, interest_count as "interestCount",
      age, cohort_of(me.gender, age) as cohort, genders, cells,
      array(
        select distinct shelf_of(nearby_cell, shown_gender)
        from unnest(cells) nearby_cell, unnest(genders) shown_gender
      ) as shelves
    from candidates me join profiles using (user_id),
      grid_cells_within(lat, lng, acos(reach)) cells,
      lateral (
        select
          ($2 - born) / 10000 as age,
          array(select number from generate_series(0, 2) number where refuses & (1 << number) = 0) as genders
      ) derived
    where user_id = $1`,
};

/** Loads the caller's own row of `candidates`, and the search area derived from it. */
export async function loadSearcher({ pool, clock }: Context, caller: Caller): Promise<Searcher> {
  const now = clock.now();
  const today = Number(now.toISOString().slice(0, 10).replaceAll('-', ''));
  const { rows } = await pool.query<SearcherRow>({ ...SEARCHER_QUERY, values: [caller.id, today] });
  const [searcher] = rows;
  if (!searcher) throw createNotBrowsingError(caller);
  return { ...searcher, now, today };
}
