import { runOperatorCommand } from '../../../server/src/features/moderation';
import type { Context } from '../../../server/src/platform/context';
import { HOUR, MINUTE } from '../../../server/src/platform/time';
import type { createAdjustableClock } from '../adjustable-clock';
import { MODERATOR } from './logins';
import type { DemoMember } from './member';
import { ADMIRERS } from './newcomers';
import { say, sendOnce } from './socket';
import { REPORTS, STORIES, type Story, VIEWS } from './stories';

function eveningIn(days: number): string {
  const evening = new Date();
  evening.setDate(evening.getDate() + days);
  evening.setHours(19, 0, 0, 0);
  return evening.toISOString();
}

/** Plays the past week through the API, with the seeding server's clock set back for each event. */
export async function playHistory(
  ctx: Context,
  clock: ReturnType<typeof createAdjustableClock>,
  members: DemoMember[],
) {
  const goBack = (hours: number) => clock.set(new Date(Date.now() - hours * HOUR));
  function named(name: string): DemoMember {
    const member = members.find(({ person }) => person.displayName === name);
    if (!member) throw new Error(`${name} is in a story, but not in the cast.`);
    return member;
  }

  async function play({ between, matchedHoursAgo, chat = [], date }: Story) {
    const [first, second] = [named(between[0]), named(between[1])];
    goBack(matchedHoursAgo);
    await second.api.swipe({ body: { toUserId: first.id, action: 'like' } });
    const { match } = await first.api.swipe({ body: { toUserId: second.id, action: 'like' } });
    if (!match) throw new Error(`${between.join(' and ')} did not match.`);
    const { conversationId } = match;
    for (const [turn, line] of chat.entries()) {
      clock.advance(3 * MINUTE);
      await say(turn % 2 === 0 ? second : first, conversationId, line);
    }
    if (chat.length > 0) {
      await sendOnce(second, { type: 'read', conversationId, upTo: chat.length });
      await sendOnce(first, { type: 'read', conversationId, upTo: chat.length - 1 });
    }
    if (!date) return;
    const body = { scheduledAt: eveningIn(date.inDays), placeLabel: date.place };
    const { id } = await second.api.logDate({ params: { id: match.id }, body });
    goBack(0);
    if (date.inDays < 0) await second.api.rateDate({ params: { id }, body: { answer: 'yes' } });
  }

  for (const story of STORIES) await play(story);
  for (const [viewer, viewed, hoursAgo] of VIEWS) {
    goBack(hoursAgo);
    await named(viewer).api.recordView({ params: { userId: named(viewed).id } });
  }
  for (const { by, about, hoursAgo, reason, note } of REPORTS) {
    goBack(hoursAgo);
    await named(by).api.report({ body: { userId: named(about).id, reason, note } });
  }

  goBack(0);
  await runOperatorCommand(ctx, 'grant-moderator', (await named(MODERATOR).api.getMe()).email);
  // The admirers subscribe so that they never run out of likes for newcomers.
  for (const name of ['Maya', ...ADMIRERS]) {
    await named(name).api.verifySubscription({ body: { receipt: `sample:yearly:demo-${name}` } });
  }
}
