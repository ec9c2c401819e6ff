import { HOUR } from '../../platform/time';
import type { CandidateGrid } from './candidate-grid';
import type { CandidateRecord } from './candidate-record';
import type { Searcher } from './searcher';

const WEIGHT = { preferenceFit: 0.35, interestOverlap: 0.25, likeBack: 0.2, recency: 0.1, distance: 0.1 };
const AGE_SPAN_YEARS = 20;
const WEEK_HOURS = 168;
/** One year, between dates written as 19950615. */
const YEAR = 10_000;
const GENDERS = [0, 1, 2];

const computeAge = ({ today }: Searcher, candidate: CandidateRecord) =>
  Math.floor((today - candidate.birthDate) / YEAR);

/** The cosine of the angle between two positions, which falls as the distance grows. */
const computeCosine = (one: CandidateRecord, other: CandidateRecord) =>
  one.x * other.x + one.y * other.y + one.z * other.z;

const fitsPreferences = (seeker: CandidateRecord, member: CandidateRecord, memberAge: number) =>
  memberAge >= seeker.ageMin && memberAge <= seeker.ageMax && (member.traits & seeker.excludedTraits) === 0;

export function isEligible(searcher: Searcher, candidate: CandidateRecord): boolean {
  const { record: me } = searcher;
  return (
    fitsPreferences(me, candidate, computeAge(searcher, candidate)) &&
    fitsPreferences(candidate, me, searcher.age) &&
    computeCosine(me, candidate) >= me.minCosine &&
    !searcher.excludedNumbers.has(candidate.memberNumber)
  );
}

export function computeScore(searcher: Searcher, candidate: CandidateRecord): number {
  const { record: me } = searcher;
  const cosine = computeCosine(me, candidate);

  const idealAge = Math.min(Math.max(searcher.age, me.ageMin), me.ageMax);
  const ageFit = Math.max(0, 1 - Math.abs(computeAge(searcher, candidate) - idealAge) / AGE_SPAN_YEARS);
  // Serious is 0, either is 1 and casual is 2.
  const intentFit = 1 - Math.abs(candidate.intent - me.intent) / 2;
  const reachFit = cosine >= candidate.minCosine ? 1 : 0;

  const sharedCount = me.countSharedInterests(candidate);
  const unionCount = me.interestCount + candidate.interestCount - sharedCount;
  const idleHours = Math.max(0, Math.floor((searcher.nowMs - candidate.lastActiveMs) / HOUR));
  // Rounding leaves the searcher's vector slightly off unit length, and acos is steepest at 1.
  const angle = Math.acos(Math.min(1, cosine / computeCosine(me, me)));

  return (
    (WEIGHT.preferenceFit * (ageFit + intentFit + reachFit)) / 3 +
    (WEIGHT.interestOverlap * sharedCount) / Math.max(1, unionCount) +
    WEIGHT.likeBack * candidate.getLikeRate(searcher.cohort) +
    WEIGHT.recency / (1 + idleHours / WEEK_HOURS) +
    WEIGHT.distance * (1 - angle / Math.acos(me.minCosine)) +
    candidate.boostHundredths / 100
  );
}

interface RankedCandidate {
  candidate: CandidateRecord;
  score: number;
}

const ranksAbove = (one: RankedCandidate, other: RankedCandidate) =>
  one.score === other.score ? one.candidate.userId < other.candidate.userId : one.score > other.score;

/** Scores every eligible candidate, and returns the user ids of the best `limit`, best first. */
export function rankCandidates(grid: CandidateGrid, searcher: Searcher, limit: number): string[] {
  const genders = GENDERS.filter((gender) => (searcher.record.excludedTraits & (1 << gender)) === 0);
  const best: RankedCandidate[] = [];
  grid.visitRecordsNear(searcher.record, genders, (candidate) => {
    if (!isEligible(searcher, candidate)) return;
    const score = computeScore(searcher, candidate);
    if (score < (best[limit - 1]?.score ?? -Infinity)) return;
    const ranked = { candidate, score };
    best.splice(best.findLastIndex((other) => ranksAbove(other, ranked)) + 1, 0, ranked);
    if (best.length > limit) best.pop();
  });
  return best.map(({ candidate }) => candidate.userId);
}
