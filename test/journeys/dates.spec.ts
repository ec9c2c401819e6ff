import { pressButton } from '../support/browser/account';
import { openChat } from '../support/browser/chat';
import { addMatchedPair, chooseChatOption, logDate, openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';

const FUTURE_YEAR = new Date().getFullYear() + 2;

test('a logged date appears in both chats, each in its own time zone', async ({ harness }) => {
  const { ana, ben } = await addMatchedPair(harness.server);
  const [anaPage, benPage] = await Promise.all([
    harness.openApp(ana, { timezoneId: 'America/New_York' }),
    harness.openApp(ben, { timezoneId: 'Asia/Kolkata' }),
  ]);
  await openChat(benPage, 'Ana');
  await openChat(anaPage, 'Ben');

  await chooseChatOption(anaPage, /^We’re meeting/);
  await anaPage.getByLabel('Day and time').fill(`${FUTURE_YEAR}-07-04T19:00`);
  await anaPage.getByLabel('Place (optional)').fill('North Wall');
  await pressButton(anaPage, 'Save date');

  await expect(anaPage.getByText(`4 Jul ${FUTURE_YEAR} 19:00 · North Wall`)).toBeVisible();
  await expect(benPage.getByText(`5 Jul ${FUTURE_YEAR} 04:30 · North Wall`)).toBeVisible();
});

test('the member who did not log a date can move it, then cancel it', async ({ harness }) => {
  const { ana, ben, matchId } = await addMatchedPair(harness.server);
  await logDate(ana, matchId, 48, 'Café Lume');
  const page = await harness.openApp(ben);
  await openChat(page, 'Ana');

  await pressButton(page, 'Move or cancel');
  await page.getByLabel('Day and time').fill(`${FUTURE_YEAR}-07-04T20:30`);
  await pressButton(page, 'Save changes');
  await expect(page.getByText(`4 Jul ${FUTURE_YEAR} 20:30 · Café Lume`)).toBeVisible();

  await pressButton(page, 'Move or cancel');
  await pressButton(page, 'Cancel this date');
  await pressButton(page, 'Cancel date');
  await expect(page.getByText('You’re meeting')).toHaveCount(0);
  expect((await ana.api.listDates({ query: {} })).items).toEqual([]);
});

test('after No way and Unmatch, the answer can still be changed from Past matches', async ({ harness }) => {
  const { ana, matchId } = await addMatchedPair(harness.server);
  await logDate(ana, matchId, -1);
  const page = await harness.openApp(ana);
  await openTab(page, 'Chats');
  await pressButton(page, /How was it with Ben\?/);
  await pressButton(page, 'No way');
  await pressButton(page, /^Unmatch/);
  await pressButton(page, 'Unmatch');
  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();

  await openTab(page, 'Me');
  await pressButton(page, 'Past matches');
  await pressButton(page, /^Change your answer/);
  await pressButton(page, 'Maybe');

  await expect(page.getByRole('heading', { name: 'Past matches' })).toBeVisible();
  expect((await ana.api.listDates({ query: {} })).items).toMatchObject([{ myAnswer: 'maybe' }]);
});
