import type { Member } from './members';
import type { TestServer } from './server';

/** Sets the like count of the current UTC day. */
export async function setLikesUsed({ db, clock }: TestServer, member: Member, likesUsed: number) {
  const day = clock.now().toISOString().slice(0, 10);
  await db.insertInto('dailyQuotas').values({ userId: member.id, day, likesUsed }).execute();
}

/** The saved swipes of `member` in order of arrival, each as "like Maya". */
export async function getSavedSwipes({ db }: TestServer, member: Member): Promise<string[]> {
  const rows = await db
    .selectFrom('swipes')
    .innerJoin('profiles', 'profiles.userId', 'swipes.toUserId')
    .select(['action', 'displayName'])
    .where('fromUserId', '=', member.id)
    .orderBy('swipes.id')
    .execute();
  return rows.map(({ action, displayName }) => `${action} ${displayName}`);
}
