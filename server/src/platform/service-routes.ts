import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '@second-take/contract';
import { Refusal } from './errors';
import type { Api } from './feature';

const HEALTH_PATIENCE_MS = 3000;

export function serviceRoutes({ ctx, route, http }: Api): void {
  route(endpoints.health, async () => {
    const reached = await Promise.race([
      ctx.pool.query('select 1').then(
        () => true,
        () => false,
      ),
      sleep(HEALTH_PATIENCE_MS, false, { ref: false }),
    ]);
    if (!reached) throw new Refusal('unavailable', 'The database is not answering.');
    return { status: 'ok' as const };
  });
  route(endpoints.support, () => ({ email: ctx.settings.SUPPORT_EMAIL }));
  route(endpoints.openApi, () => http.swagger());
}
