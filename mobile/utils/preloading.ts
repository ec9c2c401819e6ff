/** What may share the connection with the playing intro. Each level includes the ones below it. */
export const PRELOAD_LEVEL = { nothing: 0, nextIntro: 1, images: 2 };

/** Seconds that the playing intro must have buffered ahead. */
const MIN_FORWARD_BUFFER_SEC = { toContinue: 1.1, toStartNextIntro: 1.6, toStartImages: 5 };
const DURATION_TOLERANCE_SEC = 0.5;

/** Infinite once the whole intro is buffered. */
export const getForwardBufferSec = (
  { currentTime, bufferedPosition }: { currentTime: number; bufferedPosition: number },
  durationSec: number,
): number =>
  bufferedPosition >= durationSec - DURATION_TOLERANCE_SEC ? Infinity : bufferedPosition - currentTime;

/** A download that has started continues, unless the playing intro is about to stall. */
export function getNextPreloadLevel(currentLevel: number, forwardBufferSec: number): number {
  if (forwardBufferSec >= MIN_FORWARD_BUFFER_SEC.toStartImages) return PRELOAD_LEVEL.images;
  if (forwardBufferSec >= MIN_FORWARD_BUFFER_SEC.toStartNextIntro)
    return Math.max(currentLevel, PRELOAD_LEVEL.nextIntro);
  return forwardBufferSec >= MIN_FORWARD_BUFFER_SEC.toContinue ? currentLevel : PRELOAD_LEVEL.nothing;
}
