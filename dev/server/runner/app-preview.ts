import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from '../expo';
import { type Run, SetupError } from './run';

interface Preview {
  port: number;
  lan: boolean;
  apiUrl: string;
}

async function fetchOnceUp(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => sleep(250));
    if (response) return response.text();
  }
}

/** Starts Metro, and resolves once it has built the browser's bundle, so that the first visit is quick. */
export async function startAppPreview(run: Run, { port, lan, apiUrl }: Preview): Promise<void> {
  // For phones Expo gets the terminal, where it shows its QR code.
  const metro = lan
    ? spawnExpo(['start', '--lan', '--port', `${port}`], apiUrl, 'inherit')
    : spawnExpo(['start', '--localhost', '--port', `${port}`], apiUrl, ['ignore', 'pipe', 'inherit']);
  const exited = once(metro, 'exit');
  metro.on('exit', (code) =>
    run.stop(code ? new SetupError('Expo stopped; its reason is above.') : undefined),
  );
  run.onStop(() => {
    metro.kill();
    return exited;
  });

  // Until the server is ready too, Metro's invitation to open the app would mislead.
  metro.stdout?.resume();
  const home = `http://127.0.0.1:${port}`;
  const bundle = /<script src="([^"]+)"/.exec(await fetchOnceUp(home))?.[1];
  if (bundle) await fetchOnceUp(home + bundle);
  metro.stdout?.pipe(process.stdout);
}
