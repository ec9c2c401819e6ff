import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const APP_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

const runExpo = (args, variables = {}) =>
  promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
  });

describe('native configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(async () => {
    const { stdout } = await runExpo(['config', '--type', 'introspect', '--json']);
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('iOS declares only four permissions, each with its own reason', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('record your intro and take your profile photos'),
      NSMicrophoneUsageDescription: expect.stringContaining('hear your intro'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('choose your photos and intro'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('find people nearby'),
    });
  });

  test('Android declares only the expected permissions, and removes precise location', () => {
    const permissions = manifest['uses-permission'].map(({ $: attributes }) => [
      attributes['android:name'].replace('android.permission.', ''),
      attributes['tools:node'] ?? 'declare',
    ]);
    expect(Object.fromEntries(permissions)).toEqual({
      INTERNET: 'declare',
      VIBRATE: 'declare',
      CAMERA: 'declare',
      RECORD_AUDIO: 'declare',
      READ_EXTERNAL_STORAGE: 'declare',
      WRITE_EXTERNAL_STORAGE: 'declare',
      ACCESS_COARSE_LOCATION: 'declare',
      ACCESS_FINE_LOCATION: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
  });

  test.each(['android:allowBackup', 'android:supportsRtl'])('%s is disabled', (attribute) => {
    expect(manifest.application[0].$[attribute]).toBe('false');
  });

  test.each(['android:allowBackup', 'android:supportsRtl'])('%s overrides library manifests', (attribute) => {
    expect(manifest.application[0].$['tools:replace'].split(',')).toContain(attribute);
  });
});

describe('a release build fails at build time', () => {
  const EXPECTED_FAILURE = { code: 1, stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be') };

  test('without EXPO_PUBLIC_API_URL', async () => {
    await expect(runExpo(['export', '--platform', 'ios'])).rejects.toMatchObject(EXPECTED_FAILURE);
  });

  test('without EXPO_PUBLIC_API_URL, in the bundling step of Xcode and Gradle', async () => {
    const args = [
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--bundle-output',
      'dist/index.js',
    ];
    await expect(runExpo(args)).rejects.toMatchObject(EXPECTED_FAILURE);
  });

  test('when EXPO_PUBLIC_API_URL has no scheme', async () => {
    const build = runExpo(['export', '--platform', 'ios'], { EXPO_PUBLIC_API_URL: 'api.example.com' });
    await expect(build).rejects.toMatchObject(EXPECTED_FAILURE);
  });
});
