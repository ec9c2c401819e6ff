import type { ReportReason } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { reconcileMatches } from '../matches';
import { setMediaHidden } from '../media';
import { tellMember } from '../safety';

/** A null reason lifts the suspension. For a deleted account, this decides whether its address may rejoin. */
export async function setSuspension(tx: Context, userId: string, reason: ReportReason | null): Promise<void> {
  await tx.db
    .updateTable('departedAddresses')
    .set({ barred: reason !== null })
    .where('userId', '=', userId)
    .execute();
  const account = await tx.db
    .updateTable('users')
    .set({ suspensionReason: reason })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returning(['id', 'status'])
    .executeTakeFirst();
  if (!account) return;
  await reconcileMatches(tx, account);
  tx.signal({ type: 'disconnect', userId });
}

export async function hideMedia(tx: Context, userId: string, mediaIds: string[]): Promise<void> {
  await setMediaHidden(tx, mediaIds, true);
  const profile = await presentProfile(tx, userId);
  if (!profile) return;
  await tellMember(tx, userId, {
    title: 'A moderator hid part of your profile',
    body: profile.isLive
      ? 'It broke the community rules. You can replace it in Edit profile.'
      : 'It broke the community rules. Replace it in Edit profile to return to Discover. Your chats stay open.',
  });
}

export async function restoreMedia(tx: Context, userId: string, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  await setMediaHidden(tx, mediaIds, false);
  if (await presentProfile(tx, userId)) {
    await tellMember(tx, userId, {
      title: 'A moderator took another look',
      body: 'What was hidden on your profile is allowed after all.',
    });
  }
}

const presentProfile = ({ db }: Context, userId: string) =>
  db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select('isLive')
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
