import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { listMatches, requireMatch } from './active-matches';
import { unmatch } from './end-match';
import { listPastMatches } from './past-matches';
import { announceRestoredMatches, RESTORED_MATCHES_QUEUE } from './restore-matches';

export { activeMatchesOf, findMatchWith, matchGone } from './active-matches';
export { endAllMatches, endMatchForBlock, suspendMatches } from './end-match';
export { firstName, nameOf, pastMatchHorizon } from './past-matches';
export { toMessage } from './present-message';
export { restoreMatches } from './restore-matches';
export { createMatch } from './start-match';

export const matches: Feature = {
  routes({ ctx, route }) {
    route(endpoints.listMatches, ({ caller, query }) => listMatches(ctx, caller.id, query));
    route(endpoints.listPastMatches, ({ caller, query }) => listPastMatches(ctx, caller.id, query.cursor));
    route(endpoints.getMatch, ({ caller, params }) => requireMatch(ctx, caller.id, params.id));
    route(endpoints.unmatch, ({ caller, params }) => unmatch(ctx, caller.id, params.id));
  },
  workers: [{ queue: RESTORED_MATCHES_QUEUE, handle: announceRestoredMatches }],
};
