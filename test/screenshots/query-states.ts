import type { Page } from '@playwright/test';
import type { endpoints } from '@second-take/contract';
import { expect } from '../support/browser/fixtures';
import { delayEndpoint, failEndpoint } from '../support/browser/network';

interface QueryStateOptions {
  name: string;
  endpoint: keyof typeof endpoints;
  openScreen: () => Promise<void>;
}

/** Opens a screen, captures `NAME-loading` and `NAME-error`, then retries so that it loads. */
export async function captureQueryStates(
  page: Page,
  captureState: (page: Page, name: string) => Promise<void>,
  { name, endpoint, openScreen }: QueryStateOptions,
) {
  const restoreEndpoint = await failEndpoint(page, endpoint);
  const releaseRequests = await delayEndpoint(page, endpoint);
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeVisible();
  await captureState(page, `${name}-loading`);

  releaseRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeEnabled();
  await captureState(page, `${name}-error`);

  restoreEndpoint();
  await retryButton.click();
}
