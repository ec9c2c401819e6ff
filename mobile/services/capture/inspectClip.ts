import { validateClip, type Clip } from '@/utils/localMedia';
import type { Capture } from './types';

// The first frames of a recording are often dark.
const POSTER_TIME_SEC = 0.5;

export type ClipInspection = { clip: Clip } | { errorMessage: string };

/** A file that this device cannot parse or decode is not an error, because the server reads more formats. */
export async function inspectClip(capture: Capture, uri: string): Promise<ClipInspection> {
  const byteCount = await capture.getFileSize(uri);
  const reportedDurationSec = await capture.getVideoDuration(uri).catch(() => 0);
  // Players report 0 for a container without a duration.
  const durationSec = reportedDurationSec > 0 ? reportedDurationSec : null;
  const poster = await capture.extractFrame(uri, POSTER_TIME_SEC).catch(() => null);

  const clip = { uri, durationSec, poster };
  const errorMessage = validateClip(byteCount, clip);
  return errorMessage ? { errorMessage } : { clip };
}
