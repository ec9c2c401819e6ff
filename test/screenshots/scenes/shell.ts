import { getHeading, getMeTab, pressButton } from '../../support/browser/account';
import { expect } from '../../support/browser/fixtures';
import { delayEndpoint, failEndpoint } from '../../support/browser/network';
import type { Scenes } from '../scene-runner';

export default {
  async 'start-up, error boundary and retry banner'(harness, captureState) {
    const member = await harness.addDemoMember('Theo');
    const page = await harness.openApp();
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

    // Tokens without a cached `GET /me` response.
    await page.evaluate(
      (tokens) => localStorage.setItem('second-take.tokens', tokens),
      JSON.stringify(member.tokens),
    );
    const restoreEndpoint = await failEndpoint(page, 'getMe');
    const releaseRequests = await delayEndpoint(page, 'getMe');
    await page.reload();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, 'session-loading');

    releaseRequests();
    await expect(getHeading(page, 'That didn’t load')).toBeVisible();
    await captureState(page, 'session-error');

    // A response that violates the contract makes the first screen throw while rendering.
    restoreEndpoint();
    const malformedMe = { ...(await member.api.getMe()), profile: null, subscription: null };
    await page.route('**/me', (route) => route.fulfill({ json: malformedMe }));
    await pressButton(page, 'Try again');
    await expect(getHeading(page, 'Let’s take that again')).toBeVisible();
    await captureState(page, 'error-boundary');

    await page.unroute('**/me');
    await pressButton(page, 'Back to the start');
    await getMeTab(page).click();
    await harness.setOffline(page, true);
    await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();
    await captureState(page, 'retry-banner');
  },
} satisfies Scenes;
