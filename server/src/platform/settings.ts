import { Email } from '@second-take/contract';
import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from '../db/connection';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const Environment = z
  .object({
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
    // Migrations and scheduled tasks hold one connection for their lock while they query on others.
    DATABASE_POOL_SIZE: z.coerce
      .number('must be 4 or more connections')
      .int()
      .min(4)
      .default(DEFAULT_POOL_SIZE),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
    PUBLIC_URL: address(/^https?$/, 'https://api.example.com').overwrite((url) => url.replace(/\/+$/, '')),
    APP_SECRET: z.string('must be 32 or more random characters').min(32),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string('must be a sender like "Second Take <hello@example.com>"').includes('@'),
    SUPPORT_EMAIL: z.string('must be an e-mail address').pipe(Email),
    MEDIA_DIR: z.string().optional(),
    MEDIA_S3_URL: address(/^https?$/, 'https://KEY:SECRET@s3.example.com/bucket')
      .regex(/\/\/[^/?]+\/[^/?]/, 'must name a bucket after the host')
      .optional(),
    TRUST_PROXY: z.coerce.number('must be the number of proxy hops').int().min(0).default(0),
    ROLE: z.enum(['all', 'api', 'worker'], 'must be all, api or worker').default('all'),
  })
  .refine((settings) => !settings.MEDIA_DIR !== !settings.MEDIA_S3_URL, {
    path: ['MEDIA_DIR or MEDIA_S3_URL'],
    error: 'set exactly one of them',
    when: () => true,
  });

export type Settings = z.infer<typeof Environment>;

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = Environment.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['These settings are missing or wrong:', ...faults].join('\n'));
}
