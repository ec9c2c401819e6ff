import type { MediaFailure, MediaKind, MediaStatus } from '@second-take/contract';
import type { Generated, Selectable } from 'kysely';

interface MediaTable {
  id: Generated<string>;
  userId: string;
  uploadId: string | null;
  kind: MediaKind;
  storageKey: string;
  position: Generated<number>;
  status: Generated<MediaStatus>;
  draft: Generated<boolean>;
  startSec: number | null;
  endSec: number | null;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  thumbhash: string | null;
  faceDetected: Generated<boolean>;
  focusX: Generated<number>;
  focusY: Generated<number>;
  prompt: string | null;
  caption: string | null;
  failure: MediaFailure | null;
  createdAt: Date;
  removedAt: Date | null;
}

export type MediaRow = Selectable<MediaTable>;

export interface MediaTables {
  media: MediaTable;
  publishedMedia: MediaTable;
  fileChecks: { id: Generated<number>; storageKey: string; dueAt: Generated<Date> };
}
