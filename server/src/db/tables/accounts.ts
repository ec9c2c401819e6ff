import type { ReportReason } from '@second-take/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    passwordHash: string | null;
    confirmedAt: Date | null;
    dob: string;
    role: Generated<'member' | 'moderator'>;
    paused: Generated<boolean>;
    underageHold: Generated<boolean>;
    suspensionReason: ReportReason | null;
    deletedAt: Date | null;
    dismissedUnderageReports: Generated<number>;
    status: GeneratedAlways<'active' | 'paused' | 'suspended' | 'deleted'>;
    timeZone: Generated<string>;
    heldDay: string | null;
    heldDayEndsAt: Date | null;
    notifyMessages: Generated<boolean>;
    notifyMatches: Generated<boolean>;
    notifyViews: Generated<boolean>;
    notifyByEmail: Generated<boolean>;
    lastActiveAt: Date;
    createdAt: Date;
  };
  signIns: { id: Generated<string>; userId: string; usedGeneration: Generated<number>; refreshedAt: Date };
  refreshTokens: { hash: string; signInId: string; generation: number; createdAt: Date };
  mailedCodes: {
    id: Generated<string>;
    addressHash: string;
    codeHash: string;
    tries: Generated<number>;
    expiresAt: Date;
  };
}
