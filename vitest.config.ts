import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['test/{contract,server,faults,dev,app-logic}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 3,
    // The server forks TypeScript children, which inherit these arguments.
    execArgv: ['--import', 'tsx'],
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
