import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: ['../support/browser/global-setup.ts', './contact-sheets.ts'],
  timeout: 10 * 60_000,
});
