import type { Notice } from '@second-take/contract';
import type { Generated } from 'kysely';

export interface NoticeTables {
  deviceTokens: { token: string; userId: string; signInId: string; platform: string; updatedAt: Date };
  notices: {
    id: Generated<string>;
    userId: string;
    kind: Notice['kind'];
    title: string;
    body: string;
    aboutUserId: string | null;
    matchId: string | null;
    dateId: string | null;
    topic: Generated<string>;
    createdAt: Date;
  };
  activityMails: { userId: string; sentAt: Date | null; nextAt: Date };
}
