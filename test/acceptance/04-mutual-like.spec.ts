import { getChatsTab, getMatchButton } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';

test('4. Mutual like: B gets the Match Modal, A gets a notice, and both lists show the match', async ({
  harness,
}) => {
  const [maya, theo] = await Promise.all([harness.addDemoMember('Maya'), harness.addDemoMember('Theo')]);
  await maya.api.swipe({ body: { toUserId: theo.id, action: 'like' } });
  const [pageA, pageB] = await Promise.all([harness.openApp(maya), harness.openApp(theo)]);
  await getChatsTab(pageA).click();
  await expect(pageA.getByText('No matches yet')).toBeVisible();

  await pageB.getByRole('button', { name: /^Like\b/ }).click();

  await expect(pageA.getByText('Theo likes you too.')).toBeVisible();
  await expect(getMatchButton(pageA, 'Theo')).toBeVisible();
  await expect(pageB.getByText('You and Maya liked each other.')).toBeVisible();
  await pageB.getByRole('button', { name: 'Keep swiping' }).click();
  await getChatsTab(pageB).click();
  await expect(getMatchButton(pageB, 'Maya')).toBeVisible();
});
