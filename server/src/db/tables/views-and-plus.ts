import type { Plan } from '@second-take/contract';
import type { Generated } from 'kysely';

export interface ViewAndPlusTables {
  subscriptions: {
    userId: string;
    plan: Plan;
    expiresAt: Date;
    graceEndsAt: Date | null;
    originalTransactionId: string;
    receipt: string;
    recheckAt: Date | null;
  };
  profileViews: {
    viewerId: string;
    viewedId: string;
    viewedAt: Date;
    viewerDay: string;
    counted: Generated<boolean>;
  };
  viewDigests: { userId: string; dueAt: Date };
}
