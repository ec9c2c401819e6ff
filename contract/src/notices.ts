import { z } from 'zod';
import { Id, Instant, listOf } from './common';
import type { Endpoints } from './endpoint';
import { line } from './text';

export const Notice = z.object({
  id: Id,
  kind: z.enum(['message', 'match', 'view', 'views_daily', 'rating_reminder', 'mutual_yes', 'moderation']),
  title: z.string(),
  body: z.string(),
  matchId: Id.nullable(),
  dateId: Id.nullable(),
  createdAt: Instant,
});
export type Notice = z.infer<typeof Notice>;

export const noticeEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    access: 'member',
    summary: 'Notices that I have not been shown, newest first',
    reply: listOf(Notice),
  },
  markNoticesSeen: {
    method: 'POST',
    path: '/notices/seen',
    access: 'member',
    summary: 'Say that these notices were shown',
    body: z.object({ ids: z.array(Id).max(100) }),
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    access: 'member',
    summary: 'Store this device’s push token',
    body: z.object({
      token: line({ min: { length: 1, message: 'The device token is missing.' }, max: 500 }),
      platform: line({ min: { length: 1, message: 'The platform is missing.' }, max: 20 }),
    }),
  },
} as const satisfies Endpoints;
