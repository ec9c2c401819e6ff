import { addDays } from 'date-fns';
import { pressButton } from '../../support/browser/account';
import { openTab } from '../../support/browser/date-steps';
import { expect } from '../../support/browser/fixtures';
import { failEndpoint } from '../../support/browser/network';
import { addMember } from '../../support/members';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import { captureQueryStates } from '../query-states';
import type { Scenes } from '../scene-runner';

export default {
  async 'views and subscription'(harness, captureState) {
    const member = await addMember(harness.server);
    const page = await harness.openApp(member);
    await captureQueryStates(page, captureState, {
      name: 'views',
      endpoint: 'listViews',
      openScreen: () => openTab(page, 'Views'),
    });
    await expect(page.getByText('No views yet')).toBeVisible();
    await captureState(page, 'views-empty');

    const viewers = await Promise.all([
      harness.addDemoMember('Maya', MAX_LENGTH_PROFILE),
      harness.addDemoMember('Noor', RIGHT_TO_LEFT_PROFILE),
      harness.addDemoMember('Inês'),
    ]);
    for (const viewer of viewers) await viewer.api.recordView({ params: { userId: member.id } });
    await openTab(page, 'Me');
    await openTab(page, 'Views');
    await expect(page.getByText('3 people viewed you')).toBeVisible();
    await captureState(page, 'views-free');

    await pressButton(page, 'Subscribe');
    await expect(page.getByText('Save 50%')).toBeVisible();
    await captureState(page, 'subscription');

    await page.evaluate(`SAMPLE_BILLING_MODE = 'refused'`);
    await pressButton(page, /^Subscribe for/);
    await expect(page.getByText('The store declined the payment.')).toBeVisible();
    await captureState(page, 'subscription-refused');

    await page.evaluate('SAMPLE_BILLING_MODE = undefined');
    const restoreEndpoint = await failEndpoint(page, 'verifySubscription');
    await pressButton(page, /^Subscribe for/);
    await expect(page.getByText('Your purchase is safe')).toBeVisible();
    await captureState(page, 'subscription-pending');

    restoreEndpoint();
    await page.reload();
    await openTab(page, 'Views');
    await expect(page.getByRole('button', { name: 'viewed you' })).toHaveCount(3);
    await captureState(page, 'views-subscriber');
    await harness.setOffline(page, true);
    await expect(page.getByText('You’re offline').first()).toBeVisible();
    await captureState(page, 'views-offline');
  },

  async 'subscription statuses'(harness, captureState) {
    const member = await addMember(harness.server);
    await member.api.verifySubscription({ body: { receipt: 'sample:yearly:1' } });
    const page = await harness.openApp(member);

    async function captureStatus(name: string, expectedText: string) {
      await openTab(page, 'Me');
      await pressButton(page, /^Subscription/);
      await expect(page.getByText(expectedText)).toBeVisible();
      await captureState(page, name);
    }

    async function expireSubscription(graceEndsAt: Date | null) {
      const expiresAt = addDays(new Date(), -2);
      await harness.server.db.updateTable('subscriptions').set({ expiresAt, graceEndsAt }).execute();
      await page.reload();
    }

    await captureStatus('subscription-active', 'Your yearly plan is active');
    await expireSubscription(addDays(new Date(), 2));
    await captureStatus('subscription-grace', 'Your renewal hasn’t gone through');
    await page.addInitScript(`globalThis.SAMPLE_BILLING_MODE = 'disabled'`);
    await expireSubscription(null);
    await captureStatus('subscription-not-on-sale', 'Subscriptions aren’t on sale yet');
  },
} satisfies Scenes;
