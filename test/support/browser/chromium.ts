import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Uses the system's Chromium, because Playwright's own build has no H.264 decoder. */
export const getLaunchOptions = (): LaunchOptions => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
    // Without a GPU, software compositing uses several times less CPU than GPU emulation.
    '--disable-gpu',
    // Each browser context otherwise starts two renderers for the address bar.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,OptimizationHints,PaintHolding',
  ],
});

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: PHONE_VIEWPORT,
  colorScheme: 'dark',
  locale: 'en-GB',
  timezoneId: 'UTC',
  permissions: ['camera', 'microphone'],
};
