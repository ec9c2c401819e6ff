import type { Generated, Selectable } from 'kysely';

interface MatchTable {
  id: Generated<string>;
  userA: string;
  userB: string;
  status: Generated<'active' | 'unmatched' | 'blocked' | 'suspended'>;
  conversationId: Generated<string>;
  createdAt: Date;
  endedAt: Date | null;
  namesAtEnd: string[] | null;
  activeAt: Generated<Date>;
  lastSeq: Generated<number>;
}

/** How far each of the two has received and read, as one of them sees it. */
export interface Receipts {
  myDelivered: number;
  myRead: number;
  theirDelivered: number;
  theirRead: number;
}

export interface MatchSide extends Omit<Selectable<MatchTable>, 'userA' | 'userB' | 'namesAtEnd'>, Receipts {
  userId: string;
  otherId: string;
  unreadCount: number;
}

interface MessageTable {
  id: Generated<string>;
  conversationId: string;
  seq: number;
  senderId: string;
  tempId: string;
  body: string;
  sentAt: Date;
}

export type MessageRow = Selectable<MessageTable>;

export interface MatchAndChatTables {
  matches: MatchTable;
  matchSides: MatchSide;
  messages: MessageTable;
}
