import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { listMatches, requireMatch } from './active-matches';
import { unmatch } from './end-match';
import { listPastMatches } from './past-matches';
import { RECONCILE_QUEUE, runReconcileJob } from './reconcile-matches';

export { activeMatchesOf, findMatchWith, isActiveMatchSide, matchGone } from './active-matches';
export { endMatchForBlock } from './end-match';
export { firstName, pastMatchHorizon, selectNameKnownTo } from './past-matches';
export { toMessage } from './present-message';
export { reconcileMatches } from './reconcile-matches';
export { createMatch } from './start-match';

export const matches: Feature = {
  routes({ ctx, route }) {
    route(endpoints.listMatches, ({ caller, query }) => listMatches(ctx, caller.id, query));
    route(endpoints.listPastMatches, ({ caller, query }) => listPastMatches(ctx, caller.id, query.cursor));
    route(endpoints.getMatch, ({ caller, params }) => requireMatch(ctx, caller.id, params.id));
    route(endpoints.unmatch, ({ caller, params }) => unmatch(ctx, caller.id, params.id));
  },
  workers: [{ queue: RECONCILE_QUEUE, handle: runReconcileJob }],
};
