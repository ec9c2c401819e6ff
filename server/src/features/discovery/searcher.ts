import { TypedFastBitSet } from 'typedfastbitset';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { type CandidateRecord, parseRecord, RECORD_SQL } from './candidate-record';

/** Only someone who can be found in Discover may browse it. */
export const createNotBrowsingError = ({ status }: Caller) =>
  new Refusal(
    'not_browsing',
    status === 'paused'
      ? 'Your profile is paused. You can still chat, and browse again once it’s back on.'
      : 'Your profile isn’t live. Finish it to start browsing.',
  );

export interface Searcher {
  record: CandidateRecord;
  age: number;
  cohort: number;
  /** The searcher, and whoever they have swiped on, rated "no", blocked or been blocked by. */
  excludedNumbers: TypedFastBitSet;
  nowMs: number;
  /** The UTC date, as 20300615. */
  today: number;
}

interface SearcherRow extends Pick<Searcher, 'age' | 'cohort'> {
  record: Buffer;
  excludedChunks: number[][];
}

const SEARCHER_QUERY = {
  name: 'load searcher',
  text: `
    select ${RECORD_SQL} as record, age, cohort_of(gender, age) as cohort,
      (
        select json_agg(member_numbers) from (
          select member_numbers from swipe_chunks where user_id = $1
          union all
          select array(select member_number from users where id = any(array(
            select $1
            union all select blocked_id from blocks where blocker_id = $1
            union all select blocker_id from blocks where blocked_id = $1
            union all select ratee_id from date_ratings where rater_id = $1 and answer = 'no'
          )))
        ) chunks
      ) as "excludedChunks"
    from candidates, lateral (select ($2 - birth_date) / 10000 as age) derived
    where user_id = $1`,
};

export async function loadSearcher({ pool, clock }: Context, caller: Caller): Promise<Searcher> {
  const now = clock.now();
  const today = Number(now.toISOString().slice(0, 10).replaceAll('-', ''));
  const { rows } = await pool.query<SearcherRow>({ ...SEARCHER_QUERY, values: [caller.id, today] });
  const [row] = rows;
  if (!row) throw createNotBrowsingError(caller);
  const excludedNumbers = new TypedFastBitSet();
  for (const chunk of row.excludedChunks) for (const memberNumber of chunk) excludedNumbers.add(memberNumber);
  const { age, cohort } = row;
  return { record: parseRecord(row.record), age, cohort, excludedNumbers, nowMs: now.getTime(), today };
}
