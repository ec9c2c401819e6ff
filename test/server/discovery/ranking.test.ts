import { LIMITS } from '@second-take/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { parseRecord, RECORD_SQL } from '../../../server/src/features/discovery/candidate-record';
import * as ranking from '../../../server/src/features/discovery/ranking';
import { loadSearcher } from '../../../server/src/features/discovery/searcher';
import { earlier, later, MINUTE } from '../../../server/src/platform/time';
import { appStore } from '../../support/app-store';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { addRating, pause, setAccount, setIntroStatus } from './actions';
import * as arbitraries from './arbitraries';
import { computeScore, getCohort, isCandidate, isDiscoverable, loadSourceRows } from './reference-ranking';

const MEMBER_COUNT = 28;
const STEP_COUNT = 60;

// Frozen between steps, so that the server and the reference count the same idle hours.
let now = arbitraries.START_TIME;
/** The test's own log, since a swipe counts for the cohort that its target was in at the time. */
let swipes = [];

const store = appStore();
const server = await serverForFile({
  adapters: { clock: { now: () => now }, receiptVerifier: store.receiptVerifier },
  environment: { ROLE: 'api' },
});

function ignoreRefusal(error) {
  if (![401, 403, 404, 409].includes(error.status)) throw error;
}

async function sendSwipe(member, target, action) {
  if (swipes.some(({ fromId, toId }) => fromId === member.id && toId === target.id)) return;
  await member.api.swipe({ body: { toUserId: target.id, action } });
  swipes.push({ fromId: member.id, toId: target.id, action, cohort: getCohort(target, now) });
}

const setPhotoHasFace = (member, faceDetected) =>
  server.db.updateTable('media').set({ faceDetected }).where('id', '=', member.photoId).execute();

const CHANGES = {
  async editProfile({ member, profileFields }) {
    await member.api.updateProfile({ body: profileFields });
    member.genderGroup = profileFields.genderGroup;
  },
  editPreferences: ({ member, preferences }) => member.api.setPreferences({ body: preferences }),
  move: ({ member, position }) => member.api.setLocation({ body: position }),
  pause: ({ member }) => pause(member),
  hold: ({ member }) => setAccount(server, member, { underageHold: true }),
  suspend: ({ member }) => setAccount(server, member, { suspensionReason: 'other' }),
  hideIntro: ({ member }) => setIntroStatus(server, member, 'hidden'),
  loseFacePhoto: ({ member }) => setPhotoHasFace(member, false),
  deleteAccount: ({ member }) => member.api.deleteAccount(),
  async purgeAndRejoin({ member, profileFields, position }) {
    await server.db.deleteFrom('users').where('id', '=', member.id).execute();
    Object.assign(member, await addMember(server, { ...profileFields, position }), profileFields);
  },
  reactivateAll: () =>
    server.db
      .updateTable('users')
      .set({ paused: false, underageHold: false, suspensionReason: null })
      .execute(),
  restoreAllMedia: () =>
    server.db
      .updateTable('media')
      .set((eb) => ({ status: 'ready', faceDetected: eb('kind', '=', 'photo') }))
      .execute(),
  block: ({ member, others }) => member.api.block({ body: { userId: others[0].id } }),
  unblockAll: () => server.db.deleteFrom('blocks').execute(),
  async swipe({ member, others, actions }) {
    for (const [index, other] of others.entries())
      await sendSwipe(member, other, actions[index]).catch(ignoreRefusal);
  },
  async passAndRewind({ member, others }) {
    await store.subscribe(member);
    await sendSwipe(member, others[0], 'pass');
    const { userId } = await member.api.rewind();
    swipes = swipes.filter(({ fromId, toId }) => fromId !== member.id || toId !== userId);
  },
  async receiveRatings({ member, others, answers }) {
    for (const [index, other] of others.entries()) await addRating(server, other, member, answers[index]);
  },
  editRatings: ({ member }) =>
    server.db
      .updateTable('dateRatings')
      .set({ answer: sql`case answer when 'yes' then 'no' else 'yes' end` })
      .where('raterId', '=', member.id)
      .execute(),
  advanceClock({ minutes }) {
    now = later(now, minutes * MINUTE);
  },
};
const FREQUENT_CHANGES = ['swipe', 'swipe', 'receiveRatings', 'editRatings', 'advanceClock', 'move'];

function generateScenario(position) {
  const memberIndex = fc.nat(MEMBER_COUNT - 1);
  const generateList = (item, length) => fc.array(item, { minLength: length, maxLength: length });
  const { profileFields, preferences, dob } = arbitraries;
  const member = fc.record({ position, profileFields, preferences, dob, idleMinutes: fc.nat(50_000) });
  const step = fc.record({
    change: fc.constantFrom(...Object.keys(CHANGES), ...FREQUENT_CHANGES),
    memberIndex,
    // Offsets from memberIndex, so that nobody acts on themselves. Repeats are intended.
    otherOffsets: fc.array(fc.integer({ min: 1, max: MEMBER_COUNT - 1 }), { minLength: 3, maxLength: 16 }),
    actions: generateList(arbitraries.swipeAction, 16),
    answers: generateList(arbitraries.ratingAnswer, 16),
    minutes: fc.nat(4000),
    position,
    profileFields,
    preferences,
  });
  return fc.record({ population: generateList(member, MEMBER_COUNT), steps: generateList(step, STEP_COUNT) });
}

async function resetPopulation(population) {
  await server.db.deleteFrom('users').execute();
  now = arbitraries.START_TIME;
  swipes = [];
  return Promise.all(
    population.map(async ({ profileFields, idleMinutes, ...options }) => {
      const member = await addMember(server, { ...profileFields, ...options });
      await setAccount(server, member, { lastActiveAt: earlier(now, idleMinutes * MINUTE) });
      return { ...member, genderGroup: profileFields.genderGroup };
    }),
  );
}

/** Catches an error that is too small to reorder a deck, or that affects only candidates below it. */
async function assertScoresMatch(viewer, expectedScoreById) {
  const searcher = await loadSearcher(server.ctx, viewer);
  const { rows } = await server.ctx.pool.query(`select ${RECORD_SQL} as record from candidates`);
  const scores = rows
    .map(({ record }) => parseRecord(record))
    .filter((candidate) => ranking.isEligible(searcher, candidate))
    .map((candidate) => [candidate.userId, ranking.computeScore(searcher, candidate)]);
  const expectedScores = [...expectedScoreById].map(([userId, score]) => [userId, expect.closeTo(score, 6)]);
  expect(Object.fromEntries(scores)).toEqual(Object.fromEntries(expectedScores));
}

async function assertDeckMatchesReference(viewer) {
  const state = { ...(await loadSourceRows(server)), swipes, now };
  const me = state.members.find(({ id }) => id === viewer.id);
  if (!me || !isDiscoverable(state, me)) {
    await expect(viewer.api.discover()).rejects.toMatchObject({ status: expect.toBeOneOf([401, 403, 409]) });
    return;
  }
  const candidates = state.members.filter((other) => isCandidate(state, me, other));
  const scoreById = new Map(candidates.map((other) => [other.id, computeScore(state, me, other)]));
  const bestScores = [...scoreById.values()].sort((one, other) => other - one).slice(0, LIMITS.deckPage);
  await assertScoresMatch(viewer, scoreById);

  // Scores are compared instead of ids, because rounding may order two equal scores either way.
  const { items } = await viewer.api.discover();
  const deckIds = new Set(items.map(({ userId }) => userId));
  expect([...deckIds].map((id) => scoreById.get(id))).toEqual(
    bestScores.map((score) => expect.closeTo(score, 6)),
  );
}

async function runScenario({ population, steps }) {
  const members = await resetPopulation(population);
  for (const { change, memberIndex, otherOffsets, ...values } of steps) {
    const others = otherOffsets.map((offset) => members[(memberIndex + offset) % MEMBER_COUNT]);
    await CHANGES[change]({ member: members[memberIndex], others, ...values })?.catch(ignoreRefusal);
    await assertDeckMatchesReference(others[0]);
  }
  for (const member of members) await assertDeckMatchesReference(member);
}

const anywhere = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

test.each([
  { region: 'the North Pole', centre: fc.constant({ lat: 90, lng: 0 }), spreadKm: 150, seed: 1 },
  {
    region: 'the edge of the South Pole',
    centre: fc.constant({ lat: -87.5, lng: 70 }),
    spreadKm: 200,
    seed: 2,
  },
  { region: 'the antimeridian', centre: fc.constant({ lat: 66, lng: 180 }), spreadKm: 150, seed: 3 },
  {
    region: 'a town on the equator and the prime meridian',
    centre: fc.constant({ lat: 0, lng: 0 }),
    spreadKm: 2,
    seed: 4,
  },
  { region: 'a random city', centre: anywhere, spreadKm: 30, seed: 5 },
  { region: 'a random country', centre: anywhere, spreadKm: 200, seed: 6 },
])(
  'Discover equals the reference ranking after random changes, around $region',
  async ({ centre, spreadKm, seed }) => {
    const scenario = centre.chain((position) =>
      generateScenario(arbitraries.generatePositionNear(position, spreadKm)),
    );
    await fc.assert(fc.asyncProperty(scenario, runScenario), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
    });
  },
);
