import { z } from 'zod';
import { Id, listOf } from './common';
import type { Endpoints } from './endpoint';
import { Match } from './matches';
import { Card } from './profiles';

export const SwipeAction = z.enum(['like', 'pass'], 'A swipe is a like or a pass.');
export type SwipeAction = z.infer<typeof SwipeAction>;

export const discoveryEndpoints = {
  discover: {
    method: 'GET',
    path: '/discover',
    access: 'member',
    summary: 'The best 20 candidates now',
    reply: listOf(Card),
  },
  recheckCards: {
    method: 'POST',
    path: '/discover/recheck',
    access: 'member',
    summary: 'Fresh cards for those of a cached deck who are still candidates',
    body: z.object({ userIds: z.array(Id).max(100) }),
    reply: listOf(Card),
  },
  swipe: {
    method: 'POST',
    path: '/swipes',
    access: 'member',
    summary: 'Like or pass; safe to resend',
    body: z.object({ toUserId: Id, action: SwipeAction }),
    reply: z.object({ match: Match.nullable(), likesLeft: z.number().nullable() }),
  },
  rewind: {
    method: 'POST',
    path: '/swipes/rewind',
    access: 'member',
    summary: 'With Plus, undo my latest swipe if it was a pass',
    query: z.object({
      userId: Id.optional().describe('Only if it was on this member, which makes it safe to resend.'),
    }),
    reply: Card,
  },
} as const satisfies Endpoints;
