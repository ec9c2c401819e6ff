import { introLengthFailure, LIMITS, type MediaKind } from '@second-take/contract';
import type { PlayableIntro } from './cards';
import { getRangeLength, type TrimRange } from './trimRange';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

/** A video file on this device. */
export interface Clip {
  uri: string;
  /** Null if the device cannot parse the file. The server may still accept it. */
  durationSec: number | null;
  /** Null if the device cannot decode the video, so it can be previewed only after processing. */
  poster: LocalImage | null;
}

export type TrimmableClip = Clip & { durationSec: number };

export type DecodableClip = Clip & { poster: LocalImage };

export const toPlayableClip = ({ uri, poster }: DecodableClip, range: TrimRange): PlayableIntro => ({
  url: uri,
  posterUrl: poster.uri,
  width: poster.width,
  height: poster.height,
  range,
  durationSec: getRangeLength(range),
  prompt: null,
  caption: null,
});

const MEGABYTE = 1024 * 1024;

export const COMPRESSED_MAX_SIDE: Record<MediaKind, number> = { photo: 2560, video: 1280 };

const COMPRESSED_VIDEO = { targetBytes: 40 * MEGABYTE, minBitrate: 900_000, maxBitrate: 4_000_000 };
const AUDIO_BITRATE = 128_000;
const RESIZE_PHOTO_ABOVE_BYTES = 3 * MEGABYTE;
// Decoding takes 4 bytes per pixel, so a larger photo could exhaust the device's memory.
const MAX_RESIZABLE_PIXEL_COUNT = 51_000_000;

/** The compressor cannot trim, so the bitrate must fit the whole clip into the upload limit. */
export function getCompressionBitrate(durationSec: number | null): number {
  const { targetBytes, maxBitrate } = COMPRESSED_VIDEO;
  if (durationSec === null) return maxBitrate;
  return Math.min(maxBitrate, Math.floor((targetBytes * 8) / durationSec) - AUDIO_BITRATE);
}

/** A clip without a `poster` cannot be decoded, so it cannot be compressed. */
export const shouldCompressVideo = (byteCount: number, { poster, durationSec }: Clip): boolean =>
  poster !== null &&
  byteCount > LIMITS.shrinkVideoAboveBytes &&
  getCompressionBitrate(durationSec) >= COMPRESSED_VIDEO.minBitrate;

export const shouldResizePhoto = (byteCount: number, { width, height }: LocalImage): boolean =>
  byteCount > RESIZE_PHOTO_ABOVE_BYTES &&
  byteCount <= LIMITS.photoBytes &&
  Math.max(width, height) > COMPRESSED_MAX_SIDE.photo &&
  width * height <= MAX_RESIZABLE_PIXEL_COUNT;

/** Returns the message for a file that cannot be uploaded, or null. `byteCount` is null for a missing file. */
export function validateFileSize(kind: MediaKind, byteCount: number | null): string | null {
  if (byteCount === null) return `That ${kind} is no longer available to the app. Choose it again.`;
  if (byteCount === 0) return 'That file is empty. Choose it again, or pick another.';
  if (kind === 'photo' && byteCount > LIMITS.photoBytes) {
    return `That photo is over ${LIMITS.photoBytes / MEGABYTE} MB. Choose a smaller one.`;
  }
  if (kind === 'video' && byteCount > LIMITS.videoBytes) {
    return `That video is over ${LIMITS.videoBytes / MEGABYTE} MB, and we can’t shrink it on this device. Choose a shorter one, or record one here.`;
  }
  return null;
}

/** Returns the message for a clip that neither trimming nor compression can make valid, or null. */
export function validateClip(byteCount: number | null, clip: Clip): string | null {
  const lengthFailure = clip.durationSec === null ? null : introLengthFailure(clip.durationSec);
  if (lengthFailure?.code === 'too_short') return lengthFailure.message;
  if (byteCount !== null && shouldCompressVideo(byteCount, clip)) return null;
  return validateFileSize('video', byteCount);
}
