import { z } from 'zod';
import { ById, Id, Instant, pageOf, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { Media } from './media';
import { Card } from './profiles';
import { ReportReason } from './safety';

export const ReportSummary = z.object({
  id: Id,
  reportedId: Id,
  reportedName: z.string(),
  reason: ReportReason,
  note: z.string(),
  status: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: Instant,
});
export type ReportSummary = z.infer<typeof ReportSummary>;

/** Copied when the report is filed, so that later edits and deletions change nothing. */
export const Evidence = z.object({
  profile: Card.pick({
    displayName: true,
    age: true,
    gender: true,
    intent: true,
    bio: true,
    interests: true,
  }),
  messages: z.array(z.object({ fromReported: z.boolean(), body: z.string(), sentAt: Instant })),
});
export type Evidence = z.infer<typeof Evidence>;

export const Report = ReportSummary.extend({
  ...Evidence.shape,
  media: z.array(Media),
  accountStatus: z.enum(['active', 'paused', 'suspended', 'deleted']),
  holdsAccount: z.boolean(),
});
export type Report = z.infer<typeof Report>;

export const Verdict = z.enum(['dismiss', 'hide_media', 'suspend'], 'Choose dismiss, hide_media or suspend.');
export type Verdict = z.infer<typeof Verdict>;

export const ModerationAction = z.object({
  id: Id,
  action: Verdict,
  reportId: Id.nullable().describe('Null once the report’s evidence has expired.'),
  reason: ReportReason,
  subjectName: z.string().nullable(),
  moderatorName: z.string().nullable(),
  createdAt: Instant,
  undoneAt: Instant.nullable(),
});
export type ModerationAction = z.infer<typeof ModerationAction>;

export const moderationEndpoints = {
  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    summary: 'Open reports that do not involve me: underage first, then oldest',
    query: PageQuery,
    reply: pageOf(Report),
  },
  getReport: {
    method: 'GET',
    path: '/moderation/reports/:id',
    access: 'moderator',
    summary: 'One report, with the other reports about that member',
    params: ById,
    reply: Report.extend({ otherReports: z.array(ReportSummary) }),
  },
  decideReport: {
    method: 'POST',
    path: '/moderation/reports/:id',
    access: 'moderator',
    summary: 'Close a report with a verdict',
    params: ById,
    body: z.object({
      action: Verdict,
      mediaId: Id.optional().describe('What to hide. Without it, all the report’s media.'),
    }),
    reply: ModerationAction,
  },
  listModerationActions: {
    method: 'GET',
    path: '/moderation/actions',
    access: 'moderator',
    summary: 'Past verdicts, newest first',
    query: PageQuery,
    reply: pageOf(ModerationAction),
  },
  undoModerationAction: {
    method: 'POST',
    path: '/moderation/actions/:id/undo',
    access: 'moderator',
    summary: 'Undo a hide or a suspension',
    params: ById,
    reply: ModerationAction,
  },
} as const satisfies Endpoints;
