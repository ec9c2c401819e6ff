import type { RatingAnswer } from '@second-take/contract';
import type { Generated } from 'kysely';

export interface DateTables {
  dateEvents: {
    id: Generated<string>;
    matchId: string;
    createdBy: string;
    scheduledAt: Date;
    placeLabel: string | null;
    createdAt: Date;
  };
  dateRatings: {
    id: Generated<string>;
    dateEventId: string;
    raterId: string;
    rateeId: string;
    answer: RatingAnswer;
    createdAt: Date;
  };
}
