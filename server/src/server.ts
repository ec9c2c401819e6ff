import { exclusively } from './db/locks';
import { migrate } from './db/migrate';
import { accounts, createAuthenticator } from './features/accounts';
import { chat } from './features/chat';
import { dates } from './features/dates';
import { discovery } from './features/discovery';
import { geo } from './features/geo';
import { matches } from './features/matches';
import { me } from './features/me';
import { media } from './features/media';
import { moderation } from './features/moderation';
import { notices } from './features/notices';
import { privacy } from './features/privacy';
import { profiles } from './features/profiles';
import { safety } from './features/safety';
import { subscriptions } from './features/subscriptions';
import { views } from './features/views';
import { runChores, startTaskScheduler } from './platform/chores';
import type { Context } from './platform/context';
import { createHttp } from './platform/http';
import { openContext } from './platform/open-context';
import type { Adapters } from './platform/ports';
import { createRouter } from './platform/router';
import { registerServiceRoutes } from './platform/service-routes';
import type { Settings } from './platform/settings';

const FEATURES = [
  accounts,
  me,
  geo,
  profiles,
  discovery,
  matches,
  chat,
  dates,
  subscriptions,
  views,
  notices,
  safety,
  moderation,
  privacy,
  // Last, so that one round of chores also erases the files of what the others purge.
  media,
];
const WORKERS = FEATURES.flatMap((feature) => feature.workers ?? []);
const CHORES = FEATURES.flatMap((feature) => feature.chores ?? []);
// After a restart every client reconnects at once. Node's default of 511 makes the kernel drop most attempts.
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  ctx: Context;
  /** Does now what would otherwise wait for the next minute's round. */
  runChores(): Promise<void>;
  /** Drains requests, sockets and jobs. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, adapters: Adapters): Promise<RunningServer> {
  const stops: (() => Promise<unknown>)[] = [];
  async function stop() {
    for (const stopPart of stops.splice(0).reverse()) await stopPart();
  }

  try {
    const { ctx, bus, jobs, close } = await openContext(settings, adapters);
    stops.push(close);

    await exclusively(ctx.db, 'start', async () => {
      await migrate(ctx.db);
      await jobs.install(WORKERS.map(({ queue }) => queue));
      for (const feature of FEATURES) await feature.prepare?.(ctx);
    });

    if (settings.ROLE !== 'api') {
      for (const { queue, handle } of WORKERS) jobs.work(queue, (job) => handle(ctx, job));
      stops.push(startTaskScheduler(ctx, CHORES));
    }

    // A worker listens too, for its health check alone.
    const http = await createHttp(ctx);
    stops.push(() => http.close());
    const authenticate = createAuthenticator(ctx);
    const api = { ctx, http, bus, authenticate, route: createRouter(http, authenticate) };
    registerServiceRoutes(api);
    if (settings.ROLE !== 'worker') for (const feature of FEATURES) await feature.routes?.(api);
    await http.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG });

    return { ctx, runChores: () => runChores(ctx, CHORES), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
