import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: 3,
    // The server forks TypeScript children, which inherit these arguments.
    execArgv: ['--import', 'tsx'],
    expect: { poll: { timeout: 15_000, interval: 25 } },
    projects: [
      {
        extends: true,
        // Each file has its own server and database, so the files can share imported modules.
        test: { name: 'server', include: ['test/{contract,server,faults,dev}/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'app', include: ['test/app-logic/**/*.test.ts'] } },
    ],
  },
});
