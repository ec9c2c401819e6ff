import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../support/browser/fixtures';
import { declareSceneTests } from './scene-runner';
import { waitForStablePage } from './stable-page';

/** Runs every axe rule, or only `ruleId`. */
async function findSeriousViolations(page: Page, ruleId?: string) {
  // Legacy mode skips the extra page that axe opens to merge results from frames. The app has no frames.
  const axe = new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], preload: false })
    .setLegacyMode();
  const { violations } = await (ruleId ? axe.withRules(ruleId) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

async function expectNoViolations(page: Page, description: string, ruleId?: string) {
  let violations = await findSeriousViolations(page, ruleId);
  if (violations.length > 0) {
    // Text in the middle of a fade-in fails the contrast rule.
    await waitForStablePage(page);
    violations = await findSeriousViolations(page, ruleId);
  }
  expect.soft(violations, description).toEqual([]);
}

await declareSceneTests(async (page, _area, name) => {
  await expectNoViolations(page, `${name}, dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expectNoViolations(page, `${name}, light`, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'dark' });
});
