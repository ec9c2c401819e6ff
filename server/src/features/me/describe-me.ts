import { ageOn, type Me } from '@second-take/contract';
import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { localDay } from '../../platform/time';
import { likesLeft } from '../discovery';
import { loadOwnMedia } from '../media';
import { subscriptionOf } from '../subscriptions';
import { missingForLive, nextSetupStep } from './readiness';

export async function describeMe(ctx: Context, caller: Caller): Promise<Me> {
  const [row, media, subscription] = await Promise.all([
    ctx.db
      .selectFrom('users')
      .innerJoin('profiles', 'profiles.userId', 'users.id')
      .innerJoin('preferences', 'preferences.userId', 'users.id')
      .select(['email', 'dob', 'paused', 'underageHold', 'suspensionReason'])
      .select(['notifyMessages', 'notifyMatches', 'notifyViews', 'notifyByEmail'])
      .selectAll(['profiles', 'preferences'])
      .where('users.id', '=', caller.id)
      .executeTakeFirstOrThrow(),
    loadOwnMedia(ctx, caller.id),
    subscriptionOf(ctx, caller.id),
  ]);
  const now = ctx.clock.now();
  const { id, confirmed, role, status, timeZone } = caller;
  const { displayName, gender, genderGroup, intent, place } = row;
  const { genders, ageMin, ageMax, maxKm, intents } = row;
  const { paused, hideDistance, notifyMessages, notifyMatches, notifyViews, notifyByEmail } = row;

  return {
    id,
    confirmed,
    role,
    status,
    email: row.email ?? '',
    dob: row.dob,
    age: ageOn(row.dob, now),
    underageHold: row.underageHold,
    suspensionReason: row.suspensionReason,
    isLive: row.isLive,
    missing: missingForLive(row),
    setupStep: nextSetupStep(row),
    profile: {
      displayName,
      gender,
      genderGroup,
      intent,
      place,
      bio: row.bio ?? '',
      interests: row.interests ?? [],
      ...media,
    },
    preferences: { genders, ageMin, ageMax, maxKm, intents },
    settings: { paused, hideDistance, timeZone, notifyMessages, notifyMatches, notifyViews, notifyByEmail },
    subscription,
    likesLeft: await likesLeft(ctx, caller, subscription),
    likesResetAt: localDay(caller, now).endsAt.toISOString(),
    supportEmail: ctx.settings.SUPPORT_EMAIL,
  };
}
