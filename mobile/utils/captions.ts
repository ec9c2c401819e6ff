const MAX_CUE_DURATION_SEC = 2.5;

const REST_OF_LINE = /\S.{0,33}$/;
const UP_TO_PUNCTUATION = /\S.{12,32}[,.!?;:](?=\s)/;
const UP_TO_SPACE = /\S.{0,33}(?=\s)/;
const UNSPACED_TEXT = /\S{1,16}/;

const CUE_PATTERN = new RegExp(
  [REST_OF_LINE, UP_TO_PUNCTUATION, UP_TO_SPACE, UNSPACED_TEXT].map(({ source }) => source).join('|'),
  'gmu',
);

/** Splits `caption` into subtitles of about one line, so that it does not cover a face. */
export const splitIntoCues = (caption: string): string[] => caption.match(CUE_PATTERN) ?? [];

/** Every cue is shown within `durationSec`. The cues repeat when time remains. */
export function getCueIndex(cueCount: number, positionSec: number, durationSec: number): number {
  if (cueCount === 0) return 0;
  const cueDurationSec = Math.min(MAX_CUE_DURATION_SEC, durationSec / cueCount);
  return Math.floor(positionSec / cueDurationSec) % cueCount;
}
