const MIN_FORWARD_BUFFER_SEC = 2;
const DURATION_TOLERANCE_SEC = 0.5;

/** Whether the playing intro has buffered enough to share the connection with the next one. */
export const hasBufferHeadroom = (
  { currentTime, bufferedPosition }: { currentTime: number; bufferedPosition: number },
  durationSec: number,
): boolean =>
  bufferedPosition >= Math.min(currentTime + MIN_FORWARD_BUFFER_SEC, durationSec - DURATION_TOLERANCE_SEC);
