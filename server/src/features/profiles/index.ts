import { endpoints, INTERESTS } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { requireCard } from './cards';

export { loadCards, requireCard } from './cards';

export const profiles: Feature = {
  routes({ ctx, route }) {
    route(endpoints.getProfile, ({ caller, params }) => requireCard(ctx, caller.id, params.userId));
    route(endpoints.listInterests, () => ({ items: INTERESTS }));
  },
};
