import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { findCities } from './find-cities';
import { loadCities } from './load-cities';

export { nearestCityName } from './find-cities';
export { distanceKm, snapToGrid } from './grid';

export const geo: Feature = {
  prepare: loadCities,
  routes({ ctx, route }) {
    route(endpoints.findCity, async ({ body }) => ({ items: await findCities(ctx, body.query) }));
  },
};
