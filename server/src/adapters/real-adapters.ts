import { createLog } from '../platform/log';
import type { Adapters } from '../platform/ports';
import type { Settings } from '../platform/settings';
import { geoNames } from './gazetteer';
import { mediaAdapters } from './media-adapters';
import { smtpMailer } from './smtp';

export const realAdapters = (settings: Settings): Adapters => ({
  ...mediaAdapters(settings),
  clock: { now: () => new Date() },
  log: createLog(),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  gazetteer: geoNames,
});
