import type { RatingAnswer } from '@second-take/contract';
import type { Generated } from 'kysely';

interface SharedDate {
  id: Generated<string>;
  matchId: string;
  scheduledAt: Date;
  placeLabel: string | null;
  createdAt: Date;
  mutual: Generated<boolean>;
}

export interface DateTables {
  dateEvents: SharedDate & { createdBy: string; createdFor: string; reminded: Generated<boolean> };
  dateSides: SharedDate & { userId: string; otherId: string };
  dateRatings: {
    id: Generated<string>;
    dateEventId: string;
    raterId: string;
    rateeId: string;
    answer: RatingAnswer;
    createdAt: Date;
  };
}
