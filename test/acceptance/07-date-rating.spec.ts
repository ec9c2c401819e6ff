import { pressButton } from '../support/browser/account';
import { openChat } from '../support/browser/chat';
import { addMatchedPair, logDate } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';

test('7. Date rating: Maybe is saved, and the other member sees nothing', async ({ harness }) => {
  const { ana, ben, matchId } = await addMatchedPair(harness.server);
  const date = await logDate(ana, matchId, -1);
  const benDatesBefore = await ben.api.listDates({ query: {} });
  const [anaPage, benPage] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);
  await openChat(benPage, 'Ana');
  await openChat(anaPage, 'Ben');

  await pressButton(anaPage, 'Rate your date');
  await expect(anaPage.getByRole('heading', { name: 'Would you date them again?' })).toBeVisible();
  await pressButton(anaPage, 'Maybe');

  await expect(anaPage.getByRole('button', { name: 'Change your answer' })).toBeVisible();
  expect(await harness.server.db.selectFrom('dateRatings').selectAll().execute()).toMatchObject([
    { dateEventId: date.id, raterId: ana.id, rateeId: ben.id, answer: 'maybe' },
  ]);
  expect(await ben.api.listDates({ query: {} })).toEqual(benDatesBefore);
  expect(await ben.api.listNotices()).toEqual({ items: [] });
  await expect(benPage.getByRole('button', { name: 'Rate your date' })).toBeVisible();
  await expect(benPage.getByText(/maybe|rated/i)).toHaveCount(0);
});
