import { pressButton } from '../support/browser/account';
import { openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';
import { addMember } from '../support/members';

test('9. Views gating: a free member sees a blurred count of 3, and a subscriber sees the 3 viewers', async ({
  harness,
}) => {
  const member = await addMember(harness.server);
  for (const displayName of ['Ana', 'Ben', 'Cleo']) {
    const viewer = await addMember(harness.server, { displayName });
    await viewer.api.recordView({ params: { userId: member.id } });
  }
  const page = await harness.openApp(member);
  const blurredTiles = page.getByRole('img', { name: 'Hidden viewer' });

  const [response] = await Promise.all([page.waitForResponse('**/views'), openTab(page, 'Views')]);

  await expect(page.getByRole('heading', { name: '3 people viewed you' })).toBeVisible();
  await expect(blurredTiles).toHaveCount(3);
  expect(await response.json()).toEqual({ count: 3, items: [], nextCursor: null });

  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Subscribe for $59.99 a year');

  await expect(page.getByRole('button', { name: 'viewed you' })).toHaveText([
    /^Cleo.* at \d\d:\d\d$/,
    /^Ben.* at \d\d:\d\d$/,
    /^Ana.* at \d\d:\d\d$/,
  ]);
  await expect(blurredTiles).toHaveCount(0);
});
