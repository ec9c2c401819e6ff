import { startAppPreview } from './runner/app-preview';
import { announce, prepareDevServer, startDevServer } from './runner/dev-server';
import { readOptions } from './runner/options';
import { requirePort } from './runner/requirements';
import { runUntilStopped } from './runner/run';
import { given } from './runner/settings';

runUntilStopped(async (run) => {
  const options = readOptions();
  const port = Number(given.APP_PORT ?? 8081);
  const settings = await prepareDevServer(run, options);
  await requirePort(port, settings.HOST, 'APP_PORT');

  console.log('Starting the server and bundling the app…');
  const [serverLines] = await Promise.all([
    startDevServer(run, options, settings),
    startAppPreview(run, { port, lan: options.lan, apiUrl: settings.PUBLIC_URL }),
  ]);
  const onPhone = options.lan ? `, or exp://${new URL(settings.PUBLIC_URL).hostname}:${port} on a phone` : '';
  announce([`App   http://localhost:${port}${onPhone}`, ...serverLines]);
});
