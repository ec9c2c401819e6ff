import type { Evidence, ReportReason, ReportSummary, Verdict } from '@second-take/contract';
import type { Generated } from 'kysely';

export interface SafetyTables {
  blocks: {
    blockerId: string;
    blockedId: string;
    originalBlockedId: string | null;
    blockedName: string | null;
    createdAt: Date;
  };
  reports: {
    id: Generated<string>;
    reporterId: string | null;
    reportedId: string;
    reason: ReportReason;
    note: string;
    status: Generated<ReportSummary['status']>;
    holdsAccount: boolean;
    evidence: Evidence;
    createdAt: Date;
    closedAt: Date | null;
  };
  reportMedia: { reportId: string; mediaId: string; prompt: string | null; caption: string | null };
  moderationActions: {
    id: Generated<string>;
    reportId: string | null;
    subjectId: string;
    reason: ReportReason;
    moderatorId: string | null;
    action: Verdict;
    mediaIds: string[];
    createdAt: Date;
    undoneBy: string | null;
    undoneAt: Date | null;
  };
  departedAddresses: { addressHash: string; userId: string; barred: boolean; successorId: string | null };
}
