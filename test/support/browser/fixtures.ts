import { test as base, expect } from '@playwright/test';
import { type Harness, startHarness } from './harness';

export { expect };

export const test = base.extend<{ harness: Harness }>({
  async harness({ browser }, use) {
    const harness = await startHarness(browser, String(process.env.APP_URL));
    await use(harness);
    const pageErrors = [...harness.pageErrors];
    await harness.stop();
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
