import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';
import { addMember, matchUp, type Member } from '../members';
import type { TestServer } from '../server';
import { pressButton } from './account';

/** Matches two members and marks the match notice as seen, so that no banner covers the header. */
export async function addSeenMatch(first: Member, second: Member) {
  const { id: matchId, conversationId } = await matchUp(first, second);
  const { items } = await first.api.listNotices();
  await first.api.markNoticesSeen({ body: { ids: items.map(({ id }) => id) } });
  return { matchId, conversationId };
}

export async function addMatchedPair(server: TestServer) {
  const ana = await addMember(server, { displayName: 'Ana' });
  const ben = await addMember(server, { displayName: 'Ben' });
  return { ana, ben, ...(await addSeenMatch(ana, ben)) };
}

/** Logs a date `hourOffset` hours from now. A negative offset is in the past. */
export const logDate = (member: Member, matchId: string, hourOffset: number, placeLabel?: string) =>
  member.api.logDate({
    params: { id: matchId },
    body: { scheduledAt: addHours(new Date(), hourOffset).toISOString(), placeLabel },
  });

export const openTab = (page: Page, name: 'Discover' | 'Views' | 'Chats' | 'Me') =>
  page.getByRole('tab', { name }).click();

export async function chooseChatOption(page: Page, name: string | RegExp) {
  await pressButton(page, 'Chat options');
  await pressButton(page, name);
}
