import { z } from 'zod';
import { Message } from './chat';
import { ById, Id, Instant, pageOf, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { Card } from './profiles';

export const Match = z.object({
  id: Id,
  conversationId: Id,
  profile: Card,
  lastMessage: Message.nullable(),
  unreadCount: z.number(),
  createdAt: Instant,
});
export type Match = z.infer<typeof Match>;

export const PastMatch = z.object({
  id: Id,
  userId: Id,
  displayName: z.string().nullable().describe('First name only; null once they have deleted their account.'),
  endedAt: Instant,
});
export type PastMatch = z.infer<typeof PastMatch>;

export const matchEndpoints = {
  listMatches: {
    method: 'GET',
    path: '/matches',
    access: 'member',
    summary: 'My matches, latest activity first',
    query: PageQuery.extend({
      only: z.enum(['new', 'chatting']).optional().describe('Without, or with, a message.'),
    }),
    reply: pageOf(Match).extend({ unreadTotal: z.number().describe('Unread messages in all my chats.') }),
  },
  listPastMatches: {
    method: 'GET',
    path: '/matches/past',
    access: 'member',
    summary: 'Matches that ended in the last 30 days',
    query: PageQuery,
    reply: pageOf(PastMatch),
  },
  getMatch: {
    method: 'GET',
    path: '/matches/:id',
    access: 'member',
    summary: 'One of my matches',
    params: ById,
    reply: Match,
  },
  unmatch: {
    method: 'DELETE',
    path: '/matches/:id',
    access: 'member',
    summary: 'End a match for both of us',
    params: ById,
  },
} as const satisfies Endpoints;
