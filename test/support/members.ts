import { randomUUID } from 'node:crypto';
import type { Position, Preferences, ProfileFields } from '@second-take/contract';
import { startSignIn } from '../../server/src/features/accounts';
import { signAccessToken } from '../../server/src/features/accounts/access-tokens';
import { snapToGrid } from '../../server/src/features/geo';
import { type Context, inTransaction } from '../../server/src/platform/context';
import { createApiClient } from '../../dev/server/api-client';
import { LISBON } from './places';

export interface MemberOptions extends Partial<ProfileFields> {
  age?: number;
  dob?: string;
  position?: Position;
  preferences?: Partial<Preferences>;
  role?: 'moderator';
  timeZone?: string;
  /** False for a confirmed account that has not begun setup. */
  live?: boolean;
}

export type Member = Awaited<ReturnType<typeof addMember>>;

/** A signed-in, live member, written straight to the database. Their media has rows but no files. */
export async function addMember({ ctx, url }: { ctx: Context; url: string }, options: MemberOptions = {}) {
  const now = ctx.clock.now();
  const {
    age = 30,
    dob = `${now.getUTCFullYear() - age}-01-01`,
    position = LISBON,
    preferences,
    role,
    timeZone,
    live = true,
    ...fields
  } = options;
  const id: string = randomUUID();
  const email = `${randomUUID()}@example.com`;
  const [photoId, videoId] = [randomUUID(), randomUUID()];
  const liveProfile = {
    displayName: 'Sam',
    gender: 'Woman',
    genderGroup: 'woman' as const,
    intent: 'either' as const,
    bio: '',
    interests: [],
    ...snapToGrid(position),
    place: 'Lisbon',
    locationUpdatedAt: now,
    setupFinishedAt: now,
  };
  const ready = {
    userId: id,
    status: 'ready' as const,
    width: 720,
    height: 1280,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    createdAt: now,
  };

  const tokens = await inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('users')
      .values({ id, email, dob, role, timeZone, confirmedAt: now, createdAt: now, lastActiveAt: now })
      .execute();
    await tx.db
      .insertInto('profiles')
      .values({ userId: id, ...(live && liveProfile), ...fields })
      .execute();
    await tx.db
      .insertInto('preferences')
      .values({ userId: id, ...preferences })
      .execute();
    if (live) {
      await tx.db
        .insertInto('media')
        .values([
          { ...ready, id: photoId, storageKey: photoId, kind: 'photo', faceDetected: true },
          { ...ready, id: videoId, storageKey: videoId, kind: 'video', durationSec: 20 },
        ])
        .execute();
    }
    return startSignIn(tx, id);
  });
  const signIn = await ctx.db
    .selectFrom('signIns')
    .select('id')
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();

  // Signed afresh for each call, so that moving the clock signs nobody out.
  const token = () => signAccessToken(ctx, id, signIn.id);
  return { id, email, dob, photoId, videoId, tokens, token, api: createApiClient(url, { token }) };
}

/** Two members like each other. Returns the match as the second sees it. */
export async function matchUp(one: Member, other: Member) {
  await one.api.swipe({ body: { toUserId: other.id, action: 'like' } });
  const { match } = await other.api.swipe({ body: { toUserId: one.id, action: 'like' } });
  if (!match) throw new Error('A mutual like made no match');
  return match;
}
