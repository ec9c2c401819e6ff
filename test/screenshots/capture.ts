import { inProject } from '../../dev/server/paths';
import { PHONE_VIEWPORT } from '../support/browser/chromium';
import { declareSceneTests } from './scene-runner';
import { waitForStablePage } from './stable-page';

const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  ['dark', PHONE_VIEWPORT],
  ['light', PHONE_VIEWPORT],
  ['light', SMALL_VIEWPORT],
  ['dark', SMALL_VIEWPORT],
] as const;

await declareSceneTests(async (page, area, name) => {
  for (const [colorScheme, viewport] of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForStablePage(page);
    await page.screenshot({
      path: inProject('screenshots', area, `${name}.${viewport.width}.${colorScheme}.png`),
    });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
});
