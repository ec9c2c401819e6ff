import {
  GENDER_LABELS,
  LIVE_REQUIREMENTS,
  type Position,
  type Preferences,
  type ProfileFields,
} from '@second-take/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { nearestCityName, snapToGrid } from '../geo';
import { missingForLive } from './readiness';

export async function updateProfile(
  { db }: Context,
  userId: string,
  fields: Partial<ProfileFields>,
): Promise<void> {
  // A listed label suggests a group, but never overrides one that the member chose.
  const suggested = GENDER_LABELS.get(fields.gender ?? '') ?? null;
  await db
    .updateTable('profiles')
    .set({ genderGroup: sql`coalesce(gender_group, ${suggested})`, ...fields })
    .where('userId', '=', userId)
    .execute();
}

export async function setPreferences(
  { db }: Context,
  userId: string,
  preferences: Preferences,
): Promise<void> {
  await db.updateTable('preferences').set(preferences).where('userId', '=', userId).execute();
}

export async function setLocation(
  ctx: Context,
  userId: string,
  exact: Position & { place?: string },
): Promise<void> {
  const position = snapToGrid(exact);
  const place = exact.place || (await nearestCityName(ctx, position));
  await ctx.db
    .updateTable('profiles')
    .set({ ...position, place, locationUpdatedAt: ctx.clock.now() })
    .where('userId', '=', userId)
    .execute();
}

export function goLive(ctx: Context, userId: string): Promise<void> {
  return inTransaction(ctx, async ({ db, clock }) => {
    const profile = await db
      .selectFrom('profiles')
      .selectAll()
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const missing = missingForLive(profile).map((requirement) => LIVE_REQUIREMENTS[requirement]);
    if (missing.length > 0) {
      throw new Refusal(
        'profile_incomplete',
        `To go live, add ${new Intl.ListFormat('en').format(missing)}.`,
      );
    }
    await db
      .updateTable('profiles')
      .set({ setupFinishedAt: profile.setupFinishedAt ?? clock.now() })
      .where('userId', '=', userId)
      .execute();
  });
}
