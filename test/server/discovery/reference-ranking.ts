/** The candidate rules and the score, stated plainly. It reads no column that a trigger derives. */
import { ageOn } from '@second-take/contract';
import { distanceKm } from '../../../server/src/features/geo';
import { HOUR } from '../../../server/src/platform/time';

export async function loadSourceRows({ db }) {
  const [members, media, blocks, ratings] = await Promise.all([
    db
      .selectFrom('users')
      .innerJoin('profiles', 'profiles.userId', 'users.id')
      .innerJoin('preferences', 'preferences.userId', 'users.id')
      .select(['id', 'dob', 'paused', 'underageHold', 'suspensionReason', 'deletedAt', 'lastActiveAt'])
      .select(['genderGroup', 'intent', 'interests', 'lat', 'lng', 'setupFinishedAt'])
      .select(['genders', 'ageMin', 'ageMax', 'maxKm', 'intents'])
      .execute(),
    db
      .selectFrom('media')
      .select(['userId', 'kind', 'status', 'draft', 'removedAt', 'faceDetected'])
      .orderBy('position')
      .execute(),
    db.selectFrom('blocks').select(['blockerId', 'blockedId']).execute(),
    db.selectFrom('dateRatings').select(['raterId', 'rateeId', 'answer']).execute(),
  ]);
  return { members, media, blocks, ratings };
}

export function getCohort({ genderGroup, dob }, now) {
  const bandStart = [45, 35, 30, 25, 18].find((start) => ageOn(dob, now) >= start);
  return `${genderGroup} ${bandStart}`;
}

export function isDiscoverable({ media }, member) {
  const published = media.filter(
    (item) => item.userId === member.id && item.status === 'ready' && !item.draft && !item.removedAt,
  );
  const isLive =
    member.setupFinishedAt !== null &&
    member.lat !== null &&
    published.some(({ kind }) => kind === 'video') &&
    published.find(({ kind }) => kind === 'photo')?.faceDetected === true;
  const isActive = !member.paused && !member.underageHold && !member.suspensionReason && !member.deletedAt;
  return isLive && isActive;
}

const getOldestAge = ({ ageMax }) => (ageMax === 99 ? Infinity : ageMax);

function fitsPreferences(member, seeker, now) {
  const age = ageOn(member.dob, now);
  return (
    seeker.genders.includes(member.genderGroup) &&
    seeker.intents.includes(member.intent) &&
    age >= seeker.ageMin &&
    age <= getOldestAge(seeker)
  );
}

export function isCandidate(state, me, other) {
  const { now, swipes, blocks, ratings } = state;
  return (
    other.id !== me.id &&
    isDiscoverable(state, other) &&
    fitsPreferences(other, me, now) &&
    fitsPreferences(me, other, now) &&
    distanceKm(me, other) <= me.maxKm &&
    !swipes.some(({ fromId, toId }) => fromId === me.id && toId === other.id) &&
    !blocks.some(({ blockerId, blockedId }) => blockerId === me.id && blockedId === other.id) &&
    !blocks.some(({ blockerId, blockedId }) => blockerId === other.id && blockedId === me.id) &&
    !ratings.some(
      ({ raterId, rateeId, answer }) => raterId === me.id && rateeId === other.id && answer === 'no',
    )
  );
}

function computePreferenceFit(me, other, now) {
  const idealAge = Math.min(Math.max(ageOn(me.dob, now), me.ageMin), getOldestAge(me));
  const ageFit = Math.max(0, 1 - Math.abs(ageOn(other.dob, now) - idealAge) / 20);
  const intentFit = me.intent === other.intent ? 1 : [me.intent, other.intent].includes('either') ? 0.5 : 0;
  const reachFit = distanceKm(me, other) <= other.maxKm ? 1 : 0;
  return (ageFit + intentFit + reachFit) / 3;
}

function computeInterestOverlap(me, other) {
  const sharedCount = me.interests.filter((id) => other.interests.includes(id)).length;
  const unionCount = new Set([...me.interests, ...other.interests]).size;
  return unionCount === 0 ? 0 : sharedCount / unionCount;
}

function computeLikeBackLikelihood({ swipes, now }, me, other) {
  const onMyCohort = swipes.filter(
    ({ fromId, cohort }) => fromId === other.id && cohort === getCohort(me, now),
  );
  const likeCount = onMyCohort.filter(({ action }) => action === 'like').length;
  return Math.round((255 * (likeCount + 1)) / (onMyCohort.length + 2)) / 255;
}

function computeRecency(other, now) {
  const idleHours = Math.floor((now - other.lastActiveAt) / HOUR);
  return 1 / (1 + idleHours / 168);
}

function computeBoost({ ratings }, other) {
  const yesRatings = ratings.filter(({ rateeId, answer }) => rateeId === other.id && answer === 'yes');
  const raterCount = new Set(yesRatings.map(({ raterId }) => raterId)).size;
  return Math.min(0.05, 0.01 * Math.max(0, raterCount - 2));
}

export const computeScore = (state, me, other) =>
  0.35 * computePreferenceFit(me, other, state.now) +
  0.25 * computeInterestOverlap(me, other) +
  0.2 * computeLikeBackLikelihood(state, me, other) +
  0.1 * computeRecency(other, state.now) +
  0.1 * (1 - distanceKm(me, other) / me.maxKm) +
  computeBoost(state, other);
