import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { inProject } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the dev app, without internet. */
export const spawnExpo = (args: string[], apiUrl: string, stdio: StdioOptions): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: inProject('dev'),
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
