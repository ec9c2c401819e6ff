import { announce, prepareDevServer, startDevServer } from './runner/dev-server';
import { readOptions } from './runner/options';
import { runUntilStopped } from './runner/run';

runUntilStopped(async (run) => {
  const options = readOptions();
  const settings = await prepareDevServer(run, options);
  announce(await startDevServer(run, options, settings));
});
