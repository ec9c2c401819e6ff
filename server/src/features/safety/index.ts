import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { blockMember, listBlocks, unblockMember } from './blocks';
import { forgetClosedReports } from './evidence';
import { fileReport } from './reports';

export { LISTED_BLOCKED_ID } from './blocks';
export {
  forgetClearedAddresses,
  inheritFromDeparted,
  isBarred,
  noteDeparture,
  resolveCurrentAccountId,
} from './departed';
export { reviewHold, tellMember } from './hold';

export const safety: Feature = {
  routes({ ctx, route }) {
    route(endpoints.block, ({ caller, body }) => blockMember(ctx, caller.id, body.userId));
    route(endpoints.listBlocks, ({ caller, query }) => listBlocks(ctx, caller.id, query.cursor));
    route(endpoints.unblock, ({ caller, params }) => unblockMember(ctx, caller.id, params.userId));
    route(endpoints.report, ({ caller, body }) => fileReport(ctx, caller.id, body));
  },
  chores: [forgetClosedReports],
};
