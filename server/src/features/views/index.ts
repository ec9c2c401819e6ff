import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { settleViewCounts } from './count';
import { sendViewDigests } from './digest';
import { listViews } from './list';
import { recordView } from './record';

export const views: Feature = {
  routes({ ctx, route }) {
    route(endpoints.recordView, ({ caller, params }) => recordView(ctx, caller, params.userId));
    route(endpoints.listViews, ({ caller, query }) => listViews(ctx, caller.id, query.cursor));
  },
  chores: [settleViewCounts, sendViewDigests],
};
