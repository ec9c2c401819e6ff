import { sql } from 'kysely';
import { HOUR } from '../../platform/time';
import type { Searcher } from './searcher';

const WEIGHT = { preferenceFit: 0.35, interestOverlap: 0.25, likeBack: 0.2, recency: 0.1, distance: 0.1 };
const BOOST_STEP = 0.01;
const AGE_SPAN_YEARS = 20;
const WEEK_HOURS = 168;
/** One year, between dates written as 19950615. */
const YEAR = 10_000;

const real = (value: number) => sql`${value}::float8`;
const whole = (value: number) => sql`${value}::integer`;

/** The cosine of the angle between us, which falls as the distance grows. */
const closeness = ({ x, y, z }: Searcher) => sql`(x * ${real(x)} + y * ${real(y)} + z * ${real(z)})`;

/** Every rule for whether a row of `candidates` may be shown to the searcher. */
export const isEligible = (me: Searcher) => sql<boolean>`
  shelf = any(${me.shelves}::smallint[]) and cell = any(${me.cells}::integer[])
  -- They fit my preferences,
  and gender = any(${me.genders}::smallint[])
  and born > ${me.today - (me.ageMax + 1) * YEAR} and born <= ${me.today - me.ageMin * YEAR}
  and traits & ${me.refuses}::smallint = 0
  -- I fit theirs,
  and age_min <= ${me.age} and age_max >= ${me.age}
  and refuses & ${me.traits}::smallint = 0
  -- they are within my distance limit,
  and ${closeness(me)} >= ${real(me.reach)}
  -- and nothing stands between us. The array hides the list's length from the planner, which would stop
  -- hashing a very long one and compare every pair instead.
  and user_id not in (select unnest(array(
    select ${me.userId}::uuid
    union all select to_user_id from swipes where from_user_id = ${me.userId}
    union all select blocked_id from blocks where blocker_id = ${me.userId}
    union all select blocker_id from blocks where blocked_id = ${me.userId}
    union all select ratee_id from date_ratings where rater_id = ${me.userId} and answer = 'no'
  )))`;

/**
 * Orders rows of `candidates` as their scores do. This runs for every eligible member, so each term reads
 * its columns once, and parts that are the same for everyone are left out.
 */
export function score(me: Searcher) {
  const fitShare = WEIGHT.preferenceFit / 3;
  const idealAge = Math.min(Math.max(me.age, me.ageMin), me.ageMax);
  const ageGap = sql`least(abs((${whole(me.today)} - born) / ${whole(YEAR)} - ${whole(idealAge)}), ${whole(AGE_SPAN_YEARS)})`;
  // Each step between intents costs half of that fit, as half the span of years does of the other.
  const intentGap = sql`abs(intent - ${whole(me.intent)}) * ${whole(AGE_SPAN_YEARS / 2)}`;
  const preferenceFit = sql`
    case when ${closeness(me)} >= reach then ${real(fitShare)} else 0 end
    - ${real(fitShare / AGE_SPAN_YEARS)} * (${ageGap} + ${intentGap})`;

  // shared / (listed − shared) is listed / (listed − shared) − 1. Without interests of my own nothing is
  // shared, and counting one keeps the divisor above 0.
  const listed = sql`(interest_count + ${whole(Math.max(1, me.interestCount))})`;
  const shared = sql`bit_count(interests & ${me.interests}::bit(128))`;
  const interestOverlap = sql`${real(WEIGHT.interestOverlap)} * ${listed} / (${listed} - ${shared})`;

  const likeBack = sql`${real(WEIGHT.likeBack / 255)} * get_byte(like_rates, ${me.cohort})`;

  const idleHours = sql`greatest((${me.now.getTime()}::bigint - active_ms) / ${whole(HOUR)}, 0)`;
  const recency = sql`${real(WEIGHT.recency * WEEK_HOURS)} / (${whole(WEEK_HOURS)} + ${idleHours})`;

  // Rounding leaves my closeness to my own position a hair off 1, where acos is at its steepest.
  const angle = sql`acos(least(${closeness(me)} / ${real(me.x * me.x + me.y * me.y + me.z * me.z)}, 1))`;
  const distanceCost = sql`${real(WEIGHT.distance / Math.acos(me.reach))} * ${angle}`;

  return sql<number>`
    ${preferenceFit} + ${interestOverlap} + ${likeBack} + ${recency} - ${distanceCost} + ${real(BOOST_STEP)} * boost`;
}
