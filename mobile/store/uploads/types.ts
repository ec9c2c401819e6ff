import type { Clip, LocalImage } from '@/utils/localMedia';
import type { TrimRange } from '@/utils/trimRange';

export interface IntroText {
  prompt: string | null;
  caption: string | null;
}

export type UploadSource =
  | { kind: 'photo'; file: LocalImage }
  | {
      kind: 'video';
      file: Clip;
      /** Null keeps the whole clip. */
      range: TrimRange | null;
      text: IntroText;
      /** If false, the video stays a draft until the member previews the processed file. */
      isPreviewed: boolean;
    };

export type UploadState =
  | { status: 'preparing' }
  | { status: 'shrinking' | 'uploading'; percent: number }
  | { status: 'processing' }
  | { status: 'ready' }
  | { status: 'failed'; message: string; canRetry: boolean };

export interface Upload {
  /** The idempotency key of every `POST /media` attempt. */
  uploadId: string;
  source: UploadSource;
  state: UploadState;
  /** Results of finished steps, which a retry or a restart does not repeat. */
  compressedUri?: string;
  mediaId?: string;
}
