import type { Generated } from 'kysely';

export interface MatchAndChatTables {
  matches: {
    id: Generated<string>;
    userA: string;
    userB: string;
    status: Generated<'active' | 'unmatched' | 'blocked'>;
    conversationId: Generated<string>;
    createdAt: Date;
    endedAt: Date | null;
  };
  messages: {
    id: Generated<string>;
    conversationId: string;
    seq: number;
    senderId: string;
    tempId: string;
    body: string;
    sentAt: Date;
  };
}
