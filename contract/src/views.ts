import { z } from 'zod';
import { ByUserId, Id, Instant, pageOf, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { Card } from './profiles';

export const ProfileView = z.object({
  profile: Card,
  viewedAt: Instant,
  matchId: Id.nullable().describe('My active match with this viewer, if any.'),
});
export type ProfileView = z.infer<typeof ProfileView>;

export const viewEndpoints = {
  recordView: {
    method: 'POST',
    path: '/profiles/:userId/view',
    access: 'member',
    summary: 'Record that I opened a profile',
    params: ByUserId,
  },
  listViews: {
    method: 'GET',
    path: '/views',
    access: 'member',
    summary: 'How many people viewed me in 30 days and, with Plus, who',
    query: PageQuery,
    reply: pageOf(ProfileView).extend({ count: z.number() }),
  },
} as const satisfies Endpoints;
