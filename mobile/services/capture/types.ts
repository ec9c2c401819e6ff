import type { Position } from '@second-take/contract';
import type { ComponentType, Ref } from 'react';
import type { LocalImage } from '@/utils/localMedia';

export type Permission = 'camera' | 'microphone' | 'library' | 'location';

export type PhotoSource = 'camera' | 'library';

export interface CameraHandle {
  /** Resolves to the file's URI after `stopRecording`, or after `maxDurationSec`. */
  recordVideo: (maxDurationSec: number) => Promise<string>;
  stopRecording: () => void;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
}

export interface CompressionOptions {
  /** Pixels. */
  maxSide: number;
  /** Bits per second. */
  bitrate: number;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** The camera, the media library, local media files and the device's position. */
export interface Capture {
  /** Resolves to whether `permission` is granted. Prompts the member if the OS still allows it. */
  requestPermission: (permission: Permission) => Promise<boolean>;
  openSettings: () => Promise<void>;
  getPosition: () => Promise<Position>;

  /** Fills its parent. Requires the `camera` and `microphone` permissions. */
  Camera: ComponentType<CameraProps>;
  /** Resolves to the file's URI, or to null if the member cancels. */
  pickVideo: () => Promise<string | null>;
  /** Resolves to an empty array if the member cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalImage[]>;

  /** Resolves to a byte count, or to null if the file does not exist. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Resolves to seconds. Rejects if the device cannot parse the file. */
  getVideoDuration: (uri: string) => Promise<number>;
  /** Rejects if the device cannot decode the video. */
  extractFrame: (uri: string, timeSec: number) => Promise<LocalImage>;
  /** Resolves to the URI of the compressed file. */
  compressVideo: (uri: string, options: CompressionOptions) => Promise<string>;
  /** Resolves to the URI of a JPEG whose longer side is `maxSide` pixels. */
  resizePhoto: (photo: LocalImage, maxSide: number) => Promise<string>;
  /** The value to append to `FormData` for this file. */
  createFilePart: (uri: string) => Promise<Blob>;
}
