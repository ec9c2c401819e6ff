import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import type { Harness } from '../support/browser/harness';

/** Navigates through the app, and calls `captureState` for each screen or state once it is rendered. */
type Scene = (harness: Harness, captureState: (page: Page, name: string) => Promise<void>) => Promise<void>;
export type Scenes = Record<string, Scene>;

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');

/** Declares one test for each scene in scenes/, tagged with its file's name. */
export async function declareSceneTests(
  inspectState: (page: Page, area: string, name: string) => Promise<void>,
) {
  for (const file of readdirSync(SCENE_DIRECTORY)) {
    const area = path.basename(file, '.ts');
    const { default: scenes } = (await import(`./scenes/${file}`)) as { default: Scenes };
    for (const [title, runScene] of Object.entries(scenes)) {
      test(`${area}: ${title}`, { tag: `@${area}` }, async ({ harness }) => {
        let stateCount = 0;
        await runScene(harness, async (page, name) => {
          stateCount++;
          await inspectState(page, area, name);
        });
        expect(stateCount).toBeGreaterThan(0);
      });
    }
  }
}
