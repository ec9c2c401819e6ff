import type { SwipeAction } from '@second-take/contract';
import type { GeneratedAlways } from 'kysely';

export interface DiscoveryTables {
  swipes: {
    id: GeneratedAlways<number>;
    fromUserId: string;
    toUserId: string;
    action: SwipeAction;
    createdAt: Date;
  };
  dailyQuotas: { userId: string; day: string; likesUsed: number };
  interestBits: { id: string; place: number };
}
