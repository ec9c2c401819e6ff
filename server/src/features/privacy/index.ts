import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import type { RateLimit } from '../../platform/rate-limits';
import { forgetClearedAddresses } from '../safety';
import { deleteAccount, purgeDeletedAccounts } from './deletion';
import { loadExportPage } from './export';

const EXPORTS: RateLimit = {
  name: 'exports',
  points: 30,
  seconds: 3600,
  scope: 'process',
  message: 'You’ve downloaded your data many times.',
};

export const privacy: Feature = {
  routes({ ctx, route }) {
    route(endpoints.deleteAccount, ({ caller }) => deleteAccount(ctx, caller.id));
    route(endpoints.exportAccount, async ({ caller, query: { cursor } }) => {
      if (cursor === undefined) await ctx.limits.spend(EXPORTS, caller.id);
      return loadExportPage(ctx, caller, cursor);
    });
  },
  chores: [purgeDeletedAccounts, forgetClearedAddresses],
};
