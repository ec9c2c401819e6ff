import type { Readable } from 'node:stream';
import type { MediaFailure, MediaKind, Photo } from '@second-take/contract';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are plain file names that the server makes up. A store that is full or unreachable rejects. */
export interface MediaStore {
  /** Copies a local file in. Readers see all of it or none of it. */
  save(key: string, file: string): Promise<void>;
  /** Null when nothing has this key. */
  sizeOf(key: string): Promise<number | null>;
  /** Null when nothing has this key. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Succeeds when nothing has this key. */
  remove(key: string): Promise<void>;
}

export type FocalPoint = Photo['focus'];

export interface FaceDetector {
  /** The middle of the largest face in an upright picture file, or null when it shows none. */
  findFace(file: string): Promise<FocalPoint | null>;
}

/** A permanent error: the file itself is invalid, so a retry cannot succeed. */
export class UnusableMedia extends Error {
  constructor(
    readonly failure: MediaFailure,
    options?: ErrorOptions,
  ) {
    super(failure.message, options);
  }
}

export interface Cut {
  startSec: number | null;
  endSec: number | null;
}

export interface Rendition {
  /** The large photo, or the video. */
  mainFile: string;
  /** The small photo, or the poster. */
  previewFile: string;
  width: number;
  height: number;
  thumbhash: string;
  durationSec: number | null;
}

/** Each method rejects with `UnusableMedia` when the file is at fault. */
export interface MediaProcessor {
  /** Reads headers only, so it is quick enough to run during the upload's request. */
  inspect(kind: MediaKind, file: string): Promise<void>;
  renderPhoto(file: string, outputFolder: string): Promise<Rendition>;
  renderIntro(file: string, outputFolder: string, cut: Cut): Promise<Rendition>;
}

export interface MediaAdapters {
  mediaStore: MediaStore;
  mediaProcessor: MediaProcessor;
  faceDetector: FaceDetector;
}
