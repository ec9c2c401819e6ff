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
  /** Kept by triggers. Its migration explains each column. */
  candidates: {
    userId: string;
    x: number;
    y: number;
    z: number;
    reach: number;
    born: number;
    gender: number;
    intent: number;
    traits: number;
    refuses: number;
    ageMin: number;
    ageMax: number;
    interestCount: number;
    interests: string;
  };
}
