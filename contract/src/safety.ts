import { z } from 'zod';
import { ByUserId, Id, Instant, pageOf, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { LIMITS } from './limits';
import { paragraph } from './text';

export const ReportReason = z.enum(
  ['fake', 'offensive', 'underage', 'harassment', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof ReportReason>;

export const BlockedMember = z.object({
  userId: Id,
  displayName: z
    .string()
    .nullable()
    .describe(
      'As I could see it at the block; null if it was hidden then, or they have deleted their account.',
    ),
  createdAt: Instant,
});
export type BlockedMember = z.infer<typeof BlockedMember>;

export const safetyEndpoints = {
  block: {
    method: 'POST',
    path: '/blocks',
    access: 'member',
    summary: 'Block someone, both ways and at once',
    body: ByUserId,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'member',
    summary: 'People I have blocked',
    query: PageQuery,
    reply: pageOf(BlockedMember),
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'member',
    summary: 'Lift a block; a match is not restored',
    params: ByUserId,
  },
  report: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: 'Report someone to the moderators',
    body: z.object({
      userId: Id,
      reason: ReportReason,
      note: paragraph({ max: LIMITS.reportNote }).optional(),
    }),
    reply: z.object({ id: Id }),
  },
} as const satisfies Endpoints;
