import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '@second-take/contract';
import type { Context } from './context';
import { Refusal } from './errors';
import type { Api } from './feature';

const HEALTH_TIMEOUT_MS = 3000;

function pingDatabase({ pool }: Context): Promise<boolean> {
  const ping = pool.query('select 1').then(
    () => true,
    () => false,
  );
  return Promise.race([ping, sleep(HEALTH_TIMEOUT_MS, false, { ref: false })]);
}

export function registerServiceRoutes({ ctx, route, http, bus }: Api): void {
  route(endpoints.health, async () => {
    // Without its listener, a process would answer requests but deliver no events from the others.
    const isHealthy = bus.isConnected() && (await pingDatabase(ctx));
    if (!isHealthy) throw new Refusal('unavailable', 'The database is not answering.');
    return { status: 'ok' as const };
  });
  route(endpoints.support, () => ({ email: ctx.settings.SUPPORT_EMAIL }));
  route(endpoints.openApi, () => http.swagger());
}
