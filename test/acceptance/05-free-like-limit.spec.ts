import { getTopCard, swipeCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import { addMember } from '../support/members';
import { getSavedSwipes, setLikesUsed } from '../support/swipes';

test('5. Free like limit: a right swipe shows the Subscribe prompt and saves nothing', async ({
  harness,
}) => {
  const viewer = await addMember(harness.server);
  await harness.addDemoMember('Maya');
  await setLikesUsed(harness.server, viewer, 25);
  const page = await harness.openApp(viewer);
  await expect(page.getByText('0 left')).toBeVisible();
  await expect(getTopCard(page, 'Maya')).toBeVisible();

  await swipeCard(page, 'like');

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await expect(page.getByText(/You get 25 more in/)).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(getTopCard(page, 'Maya')).toBeInViewport({ ratio: 1 });
  expect(await getSavedSwipes(harness.server, viewer)).toEqual([]);
});
