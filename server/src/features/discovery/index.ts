import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { startCandidateIndex } from './candidate-index';
import { loadDeck, recheckDeck } from './deck';
import { assignInterestBits } from './interest-bits';
import { forgetOldQuotas } from './like-quota';
import { rewind } from './rewind';
import { swipe } from './swipes';

export { likesLeft } from './like-quota';

export const discovery: Feature = {
  prepare: assignInterestBits,
  async routes({ ctx, route, http }) {
    const candidateIndex = await startCandidateIndex(ctx);
    http.addHook('onClose', () => candidateIndex.stop());
    route(endpoints.discover, async ({ caller }) => ({ items: await loadDeck(ctx, candidateIndex, caller) }));
    route(endpoints.recheckCards, async ({ caller, body }) => ({
      items: await recheckDeck(ctx, caller, body.userIds),
    }));
    route(endpoints.swipe, ({ caller, body }) => swipe(ctx, caller, body));
    route(endpoints.rewind, ({ caller, query }) => rewind(ctx, caller, query.userId));
  },
  chores: [forgetOldQuotas],
};
