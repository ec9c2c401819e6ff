import type { Plan } from '@second-take/contract';
import type { Generated } from 'kysely';

export interface ViewAndPlusTables {
  profileViews: { id: Generated<string>; viewerId: string; viewedId: string; viewedAt: Date };
  subscriptions: {
    userId: string;
    plan: Plan;
    status: 'active' | 'grace' | 'expired';
    expiresAt: Date;
    originalTransactionId: string;
  };
}
