const CUE_DURATION_SEC = 3;

// Up to 44 characters that end at a word boundary, or 22 in a script that is written without spaces.
const CUE_PATTERN = /\S.{0,43}(?=\s|$)|\S{1,22}/gu;

/** Splits `caption` into subtitles short enough not to cover a face. */
export const splitIntoCues = (caption: string): string[] => caption.match(CUE_PATTERN) ?? [];

/** The cues repeat for as long as the intro plays. */
export const getCueIndex = (cueCount: number, positionSec: number): number =>
  Math.floor(positionSec / CUE_DURATION_SEC) % Math.max(cueCount, 1);
