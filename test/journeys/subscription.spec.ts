import { pressButton } from '../support/browser/account';
import { getComposer } from '../support/browser/chat';
import { addMatchedPair, openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';
import type { Harness } from '../support/browser/harness';
import { addMember } from '../support/members';

async function openSubscription(harness: Harness) {
  const member = await addMember(harness.server);
  const page = await harness.openApp(member);
  await openTab(page, 'Me');
  await pressButton(page, /^Subscription/);
  return { page, getSubscription: async () => (await member.api.getMe()).subscription };
}

for (const [mode, expectedMessage] of [
  ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
  ['refused', 'The store declined the payment.'],
] as const) {
  test(`a ${mode} purchase shows a message and changes nothing`, async ({ harness }) => {
    const { page, getSubscription } = await openSubscription(harness);
    await page.evaluate(`SAMPLE_BILLING_MODE = '${mode}'`);

    await pressButton(page, /^Subscribe for/);

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByText('You’re on the free plan')).toBeVisible();
    expect(await getSubscription()).toMatchObject({ status: 'none' });
  });
}

test('Restore purchases activates the store account’s subscription', async ({ harness }) => {
  const { page, getSubscription } = await openSubscription(harness);
  await page.evaluate(`localStorage.setItem('sample-billing.receipt', 'sample:monthly:previous-phone')`);

  await pressButton(page, 'Restore purchases');

  await expect(page.getByRole('button', { name: 'Subscription Plus' })).toBeVisible();
  expect(await getSubscription()).toMatchObject({ status: 'active', plan: 'monthly' });
});

test('a subscriber’s open Views tab shows a new viewer', async ({ harness }) => {
  const member = await addMember(harness.server);
  const viewer = await addMember(harness.server, { displayName: 'Cleo' });
  await member.api.verifySubscription({ body: { receipt: 'sample:monthly:1' } });
  const page = await harness.openApp(member);
  await openTab(page, 'Views');
  await expect(page.getByText('No views yet')).toBeVisible();

  await viewer.api.recordView({ params: { userId: member.id } });

  await expect(page.getByRole('button', { name: /^Cleo, \d+, viewed you/ })).toBeVisible();
});

test('a viewer who is already a match can be messaged from Views', async ({ harness }) => {
  const { ana, ben } = await addMatchedPair(harness.server);
  await ben.api.recordView({ params: { userId: ana.id } });
  await ana.api.verifySubscription({ body: { receipt: 'sample:monthly:1' } });
  const page = await harness.openApp(ana);
  await openTab(page, 'Views');
  await pressButton(page, /^Ben, \d+, viewed you/);

  await pressButton(page, 'Send a message');

  await expect(getComposer(page)).toBeVisible();
});
