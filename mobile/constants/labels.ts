import type { GenderGroup, Intent, ReportReason } from '@second-take/contract';

export const INTENT_LABELS: Record<Intent, string> = {
  serious: 'Something serious',
  casual: 'Something casual',
  either: 'Open to either',
};

export const GENDER_GROUP_LABELS: Record<GenderGroup, string> = {
  woman: 'Women',
  man: 'Men',
  nonbinary: 'Non-binary people',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  fake: 'Fake profile',
  offensive: 'Offensive content',
  underage: 'Under 18',
  harassment: 'Harassment',
  other: 'Something else',
};
