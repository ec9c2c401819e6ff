import type { Page } from '@playwright/test';
import { pressButton } from '../support/browser/account';
import { openChat } from '../support/browser/chat';
import { addMatchedPair, chooseChatOption, openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';
import type { Harness } from '../support/browser/harness';
import { addMember } from '../support/members';

/** Files a report about Ben, and opens it as a moderator. */
async function openReport(harness: Harness) {
  const { ana, ben } = await addMatchedPair(harness.server);
  const report = await ana.api.report({ body: { userId: ben.id, reason: 'offensive' } });
  const page = await harness.openApp(await addMember(harness.server, { role: 'moderator' }));
  await openTab(page, 'Me');
  await pressButton(page, 'Moderation');
  await pressButton(page, /^Ben .*Offensive content/);
  return { page, ben, reportId: report.id };
}

const expectEmptyQueue = (page: Page) =>
  expect(page.getByRole('heading', { name: 'No open reports' })).toBeVisible();

test('a member reports and blocks in one step', async ({ harness }) => {
  const { ana, ben } = await addMatchedPair(harness.server);
  const moderator = await addMember(harness.server, { role: 'moderator' });
  const page = await harness.openApp(ana);
  await openChat(page, 'Ben');

  await chooseChatOption(page, 'Report or block');
  await pressButton(page, /^Report Ben/);
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByLabel('Note (optional)').fill('He keeps asking where I live.');
  await page.getByRole('switch', { name: 'Block them too' }).click();
  await pressButton(page, 'Report and block');
  await expect(page.getByText('You reported and blocked Ben.')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
  expect((await ana.api.listBlocks({ query: {} })).items).toMatchObject([{ userId: ben.id }]);
  expect((await moderator.api.listReports({ query: {} })).items).toMatchObject([
    { reportedId: ben.id, reason: 'harassment', note: 'He keeps asking where I live.' },
  ]);
});

test('a suspension can be undone from History', async ({ harness }) => {
  const { page, ben } = await openReport(harness);
  await pressButton(page, 'Suspend');
  await pressButton(page, 'Suspend account');
  await expectEmptyQueue(page);
  expect(await ben.api.getMe()).toMatchObject({ status: 'suspended' });

  await page.getByRole('radio', { name: 'History' }).click();
  await pressButton(page, 'Undo: Account suspended, Ben');
  await pressButton(page, 'Lift suspension');

  await expect(page.getByText('Undone')).toBeVisible();
  expect(await ben.api.getMe()).toMatchObject({ status: 'active' });
});

test('Hide media hides only the selected item', async ({ harness }) => {
  const { page, ben } = await openReport(harness);

  await pressButton(page, 'Hide media');
  await page.getByRole('radio', { name: 'Intro video' }).click();
  await pressButton(page, 'Hide intro video');

  await expectEmptyQueue(page);
  expect((await ben.api.getMe()).profile).toMatchObject({
    video: { status: 'hidden' },
    photos: [{ status: 'ready' }],
  });
});

test('a moderator is told when another one has decided first', async ({ harness }) => {
  const { page, ben, reportId } = await openReport(harness);
  await pressButton(page, 'Suspend');
  const otherModerator = await addMember(harness.server, { role: 'moderator' });
  await otherModerator.api.decideReport({ params: { id: reportId }, body: { action: 'dismiss' } });

  await pressButton(page, 'Suspend account');

  await expect(page.getByRole('status').getByText('Another moderator has already dealt with')).toBeVisible();
  await expect(page.getByText('A moderator dismissed it.')).toBeVisible();
  expect(await ben.api.getMe()).toMatchObject({ status: 'active' });
});
