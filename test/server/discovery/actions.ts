import { addMember } from '../../support/members';

export const like = (from, to) => from.api.swipe({ body: { toUserId: to.id, action: 'like' } });
export const pass = (from, to) => from.api.swipe({ body: { toUserId: to.id, action: 'pass' } });
export const pause = (member, paused = true) => member.api.updateSettings({ body: { paused } });
export const deckOf = async (member) => (await member.api.discover()).items.map(({ userId }) => userId);

let positionCount = 0;
/** Beyond the distance limit of every other test's members. */
export function createIsolatedPosition() {
  positionCount++;
  return { lat: 5 * Math.floor(positionCount / 36), lng: 5 * (positionCount % 36) };
}

export const addMembers = (server, count, options = {}) =>
  Promise.all(Array.from({ length: count }, () => addMember(server, options)));

export const block = ({ db, clock }, blocker, blocked) =>
  db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const unblock = ({ db }, blocker, blocked) =>
  db.deleteFrom('blocks').where('blockerId', '=', blocker.id).where('blockedId', '=', blocked.id).execute();

export const setAccount = ({ db }, member, columns) =>
  db.updateTable('users').set(columns).where('id', '=', member.id).execute();

export const setIntroStatus = ({ db }, member, status) =>
  db.updateTable('media').set({ status }).where('id', '=', member.videoId).execute();

/** Rates a new date. It needs no swipes, so the rating's effect on Discover shows in isolation. */
export async function addRating({ db, ctx }, rater, ratee, answer) {
  const createdAt = ctx.clock.now();
  const [userA, userB] = [rater.id, ratee.id].sort();
  const match = await db
    .insertInto('matches')
    .values({ userA, userB, createdAt })
    .onConflict((conflict) => conflict.columns(['userA', 'userB']).doUpdateSet({ createdAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const date = await db
    .insertInto('dateEvents')
    .values({
      matchId: match.id,
      createdBy: rater.id,
      createdFor: ratee.id,
      scheduledAt: createdAt,
      createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('dateRatings')
    .values({ dateEventId: date.id, raterId: rater.id, rateeId: ratee.id, answer, createdAt })
    .execute();
}
