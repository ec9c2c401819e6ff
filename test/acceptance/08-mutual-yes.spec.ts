import { pressButton } from '../support/browser/account';
import { addMatchedPair, logDate, openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';

test('8. Mutual yes: both members are told', async ({ harness }) => {
  const { ana, ben, matchId } = await addMatchedPair(harness.server);
  const date = await logDate(ana, matchId, -1);
  await ana.api.rateDate({ params: { id: date.id }, body: { answer: 'yes' } });
  const [anaPage, benPage] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);

  await openTab(benPage, 'Chats');
  await pressButton(benPage, /How was it with Ana\?/);
  await pressButton(benPage, 'Yes!');

  await expect(anaPage.getByText('It’s a mutual yes from you and Ben.')).toBeVisible();
  await expect(benPage.getByText('It’s a mutual yes from you and Ana.')).toBeVisible();
  await pressButton(benPage, 'Later');
  await expect(benPage.getByText('You both said yes')).toBeVisible();
});

test('8. Mutual yes: a member who was offline is told once, on return', async ({ harness }) => {
  const { ana, ben, matchId } = await addMatchedPair(harness.server);
  const date = await logDate(ana, matchId, -1);
  for (const member of [ana, ben])
    await member.api.rateDate({ params: { id: date.id }, body: { answer: 'yes' } });

  const page = await harness.openApp(ana);
  const celebration = page.getByRole('heading', { name: 'You both want a second take.' });
  await expect(celebration).toBeVisible();
  await pressButton(page, 'Later');
  await expect.poll(() => ana.api.listNotices()).toEqual({ items: [] });

  await Promise.all([page.waitForResponse('**/notices'), page.reload()]);
  await openTab(page, 'Chats');
  await expect(page.getByRole('button', { name: 'Ben, new match' })).toBeVisible();
  await expect(celebration).toHaveCount(0);
});
