import { sql } from 'kysely';
import { HOUR } from '../../platform/time';
import type { Searcher } from './searcher';

const WEIGHT = { preferenceFit: 0.35, interestOverlap: 0.25, likeBack: 0.2, recency: 0.1, distance: 0.1 };
const BOOST_STEP = 0.01;
const AGE_SPAN_YEARS = 20;
const WEEK_HOURS = 168;
/** One year, between dates written as 19950615. */
const YEAR = 10_000;

const castFloat = (value: number) => sql`${value}::float8`;
const castInteger = (value: number) => sql`${value}::integer`;

/**
 * A query for the rows of `candidates` that may be shown to the searcher, optionally only among `userIds`.
 * It adds the column `cosine`, of the angle between the two positions, which falls as the distance grows.
 */
export const selectEligibleCandidates = (me: Searcher, userIds?: string[]) => sql`
  select * from (
    select user_id, born, intent, reach, interests, interest_count, like_rates, active_ms, boost,
      x * ${castFloat(me.x)} + y * ${castFloat(me.y)} + z * ${castFloat(me.z)} as cosine
    from candidates
    where shelf = any(${me.shelves}::smallint[])
      and ${userIds ? sql`user_id = any(${userIds})` : sql`cell = any(${me.cells}::integer[])`}
      -- The candidate fits the searcher's preferences.
      and gender = any(${me.genders}::smallint[])
      and born > ${me.today - (me.ageMax + 1) * YEAR} and born <= ${me.today - me.ageMin * YEAR}
      and traits & ${me.refuses}::smallint = 0
      -- The searcher fits the candidate's.
      and age_min <= ${me.age} and age_max >= ${me.age}
      and refuses & ${me.traits}::smallint = 0
    -- An optimisation fence: without it, every partition would build its own hash of the excluded ids.
    offset 0
  ) mutual_fits
  where cosine >= ${castFloat(me.reach)}
    -- The array hides the row count from the planner, which stops hashing a list that exceeds work_mem.
    and user_id not in (select unnest(array(
      select ${me.userId}::uuid
      union all select to_user_id from swipes where from_user_id = ${me.userId}
        and ${userIds ? sql`to_user_id = any(${userIds})` : sql`true`}
      union all select blocked_id from blocks where blocker_id = ${me.userId}
      union all select blocker_id from blocks where blocked_id = ${me.userId}
      union all select ratee_id from date_ratings where rater_id = ${me.userId} and answer = 'no'
    )))`;

/**
 * Orders the rows of `selectEligibleCandidates` as their scores do. It is evaluated for every eligible
 * member, so each term reads its columns once, and addends that are the same for all rows are left out.
 */
export function buildScoreExpression(me: Searcher) {
  const fitShare = WEIGHT.preferenceFit / 3;
  const idealAge = Math.min(Math.max(me.age, me.ageMin), me.ageMax);
  const age = sql`(${castInteger(me.today)} - born) / ${castInteger(YEAR)}`;
  const ageGap = sql`least(abs(${age} - ${castInteger(idealAge)}), ${castInteger(AGE_SPAN_YEARS)})`;
  // One step between intents costs half of the intent fit, which equals half of AGE_SPAN_YEARS.
  const intentGap = sql`abs(intent - ${castInteger(me.intent)}) * ${castInteger(AGE_SPAN_YEARS / 2)}`;
  const preferenceFit = sql`
    case when cosine >= reach then ${castFloat(fitShare)} else 0 end
    - ${castFloat(fitShare / AGE_SPAN_YEARS)} * (${ageGap} + ${intentGap})`;

  // The Jaccard index, shared / (listed − shared), equals listed / (listed − shared) − 1. A searcher without
  // interests shares none, and counting one for them keeps the divisor above 0.
  const listed = sql`(interest_count + ${castInteger(Math.max(1, me.interestCount))})`;
  const shared = sql`bit_count(interests & ${me.interests}::bit(128))`;
  const interestOverlap = sql`${castFloat(WEIGHT.interestOverlap)} * ${listed} / (${listed} - ${shared})`;

  const likeBack = sql`${castFloat(WEIGHT.likeBack / 255)} * get_byte(like_rates, ${me.cohort})`;

  const idleHours = sql`greatest((${me.now.getTime()}::bigint - active_ms) / ${castInteger(HOUR)}, 0)`;
  const recency = sql`${castFloat(WEIGHT.recency * WEEK_HOURS)} / (${castInteger(WEEK_HOURS)} + ${idleHours})`;

  // Rounding leaves the searcher's vector slightly off unit length, and acos is steepest at 1.
  const squaredLength = me.x * me.x + me.y * me.y + me.z * me.z;
  const angle = sql`acos(least(cosine / ${castFloat(squaredLength)}, 1))`;
  const distanceCost = sql`${castFloat(WEIGHT.distance / Math.acos(me.reach))} * ${angle}`;

  const boost = sql`${castFloat(BOOST_STEP)} * boost`;
  return sql`${preferenceFit} + ${interestOverlap} + ${likeBack} + ${recency} - ${distanceCost} + ${boost}`;
}
