import type { Media, ModerationAction, Report, Verdict } from '@second-take/contract';

export const VERDICT_RESULT_LABELS: Record<Verdict, string> = {
  dismiss: 'Report dismissed',
  hide_media: 'Media hidden',
  suspend: 'Account suspended',
};

export const REPORT_STATUS_LABELS: Record<Report['status'], string> = {
  open: 'Open',
  dismissed: 'Dismissed',
  actioned: 'Action taken',
};

export type LabelledMedia = Media & { label: string };

/** Videos first, then photos. The labels identify each item in the evidence and in the "Hide media" sheet. */
export function labelMedia(media: Media[]): LabelledMedia[] {
  const videos = media.filter(({ kind }) => kind === 'video');
  const photos = media.filter(({ kind }) => kind === 'photo');
  return [
    ...videos.map((video) => ({ ...video, label: 'Intro video' })),
    ...photos.map((photo, index) => ({ ...photo, label: `Photo ${index + 1}` })),
  ];
}

export const isUndoable = ({ action, undoneAt }: ModerationAction): boolean =>
  action !== 'dismiss' && undoneAt === null;
