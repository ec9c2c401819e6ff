import { z } from 'zod';
import { Instant } from './common';
import type { Endpoints } from './endpoint';
import { paragraph } from './text';

export const Plan = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof Plan>;

export const Subscription = z.object({
  plan: Plan.nullable(),
  status: z.enum(['none', 'active', 'grace', 'expired']),
  expiresAt: Instant.nullable(),
});
export type Subscription = z.infer<typeof Subscription>;

export const hasPlus = ({ status }: Pick<Subscription, 'status'>): boolean =>
  status === 'active' || status === 'grace';

export const subscriptionEndpoints = {
  verifySubscription: {
    method: 'POST',
    path: '/subscription/verify',
    access: 'member',
    summary: 'Check a store receipt and take up what it entitles me to',
    body: z.object({
      receipt: paragraph({ min: { length: 1, message: 'The store sent no receipt.' }, max: 30_000 }),
    }),
    reply: Subscription,
  },
} as const satisfies Endpoints;
