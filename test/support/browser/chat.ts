import { expect, type Page } from '@playwright/test';

export const getChatsTab = (page: Page) => page.getByRole('tab', { name: /^Chats/ });

/** A conversation or a new match on the Chats tab. */
export const getMatchButton = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

export const getComposer = (page: Page) => page.getByRole('textbox', { name: /^Message / });

export const getBubble = (page: Page, body: string) =>
  page.getByRole('article').getByText(body, { exact: true });

export async function openChat(page: Page, name: string) {
  await getChatsTab(page).click();
  await getMatchButton(page, name).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function sendMessage(page: Page, body: string) {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** `bodies` is ordered from top to bottom. The list is inverted, so the DOM order is the reverse. */
export const expectMessages = (page: Page, bodies: string[]) =>
  expect(page.getByRole('article')).toHaveText(bodies.toReversed());
