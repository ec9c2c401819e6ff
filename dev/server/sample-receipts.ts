import { Plan } from '@second-take/contract';
import type { Clock, ReceiptVerifier } from '../../server/src/platform/ports';
import { DAY, later } from '../../server/src/platform/time';

const TERM: Record<Plan, number> = { monthly: 30 * DAY, yearly: 365 * DAY };

/** Takes `sample:PLAN:TRANSACTION_ID` as a subscription that always renews. */
export const sampleReceiptVerifier = (clock: Clock): ReceiptVerifier => ({
  verify(receipt) {
    const [, planName, originalTransactionId] = /^sample:(\w+):(.{1,200})$/.exec(receipt) ?? [];
    const plan = Plan.safeParse(planName).data;
    return Promise.resolve(
      plan && originalTransactionId
        ? { plan, originalTransactionId, expiresAt: later(clock.now(), TERM[plan]), graceEndsAt: null }
        : null,
    );
  },
});
