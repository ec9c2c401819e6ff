import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { readSettings, type Settings } from '../../../server/src/platform/settings';
import { inProject } from '../paths';
import { databaseName, withDatabase } from './database';
import type { Options } from './options';
import { SetupError } from './run';

/** As for the release server, an empty setting is one that was left out. */
export const given: Partial<Record<string, string>> = Object.fromEntries(
  Object.entries(process.env).filter(([, value]) => value?.trim()),
);

const randomText = (bytes: number) => randomBytes(bytes).toString('hex');

/** Kept, so that sign-ins and media links survive a restart. */
function keptSecret(): string {
  const file = inProject('.data/secret');
  mkdirSync(inProject('.data'), { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomText(32), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new SetupError('This computer is on no network. Join one, or leave out --lan.');
  return found.address;
}

export function devSettings({ lan, throwaway }: Options, smtpUrl: string): Settings {
  const { PORT = '4000', DATABASE_URL = 'postgres://localhost/secondtake_dev' } = given;
  const settings = readSettings({
    DATABASE_URL,
    PORT,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: given.PUBLIC_URL ?? `http://${lan ? lanAddress() : 'localhost'}:${PORT}`,
    APP_SECRET: given.APP_SECRET ?? (throwaway ? randomText(32) : keptSecret()),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Second Take <hello@secondtake.example>',
    SUPPORT_EMAIL: 'support@secondtake.example',
    // A folder for each database, since the server sweeps away files that its own database does not know.
    MEDIA_DIR: given.MEDIA_S3_URL ? undefined : inProject('.data/media', databaseName(DATABASE_URL)),
    ...given,
  });
  if (!throwaway) return settings;
  return { ...settings, DATABASE_URL: withDatabase(DATABASE_URL, `secondtake_throwaway_${randomText(6)}`) };
}
