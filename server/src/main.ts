import closeWithGrace from 'close-with-grace';
import { realAdapters } from './adapters/real-adapters';
import { readSettings, SettingsError } from './platform/settings';
import { MINUTE } from './platform/time';
import { startServer } from './server';

try {
  const settings = readSettings(process.env);
  const adapters = realAdapters(settings);
  const server = await startServer(settings, adapters);
  closeWithGrace({ delay: 2 * MINUTE, logger: adapters.log }, async ({ err, signal }) => {
    if (err) adapters.log.error({ err }, 'stopping after an unexpected fault');
    else adapters.log.info({ signal }, 'draining');
    await server.stop();
  });
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
