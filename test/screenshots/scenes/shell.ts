import { expect } from '../../support/browser/fixtures';
import type { Scenes } from '../scene-runner';

export default {
  async 'retry banner'(harness, captureState) {
    const page = await harness.openApp(await harness.addDemoMember('Theo'));
    await page.getByRole('tab', { name: 'Me' }).click();
    await harness.setOffline(page, true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureState(page, 'retry-banner');
  },
} satisfies Scenes;
