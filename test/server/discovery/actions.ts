import { addMember } from '../../support/members';

export const like = (from, to) => from.api.swipe({ body: { toUserId: to.id, action: 'like' } });
export const pass = (from, to) => from.api.swipe({ body: { toUserId: to.id, action: 'pass' } });
export const pause = (member, paused = true) => member.api.updateSettings({ body: { paused } });
export const deckOf = async (member) => (await member.api.discover()).items.map(({ userId }) => userId);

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
