import { LIMITS, toTenths } from '@second-take/contract';

/** The part of a clip to keep. Every function here returns a range of 15–30 s inside the clip, in tenths. */
export interface TrimRange {
  startSec: number;
  endSec: number;
}

const { min: MIN_LENGTH_SEC, max: MAX_LENGTH_SEC } = LIMITS.introSeconds;

const clampToTenths = (value: number, min: number, max: number) =>
  toTenths(Math.min(Math.max(value, min), max));

export const getRangeLength = ({ startSec, endSec }: TrimRange): number => toTenths(endSec - startSec);

export const createInitialRange = (durationSec: number): TrimRange => ({
  startSec: 0,
  endSec: Math.min(toTenths(durationSec), MAX_LENGTH_SEC),
});

/** The end follows the start where the length would otherwise leave its limits. */
function moveStart(range: TrimRange, deltaSec: number, durationSec: number): TrimRange {
  const startSec = clampToTenths(range.startSec + deltaSec, 0, toTenths(durationSec) - MIN_LENGTH_SEC);
  const endSec = clampToTenths(range.endSec, startSec + MIN_LENGTH_SEC, startSec + MAX_LENGTH_SEC);
  return { startSec, endSec };
}

/** The start follows the end where the length would otherwise leave its limits. */
function moveEnd(range: TrimRange, deltaSec: number, durationSec: number): TrimRange {
  const endSec = clampToTenths(range.endSec + deltaSec, MIN_LENGTH_SEC, toTenths(durationSec));
  const startSec = clampToTenths(range.startSec, endSec - MAX_LENGTH_SEC, endSec - MIN_LENGTH_SEC);
  return { startSec, endSec };
}

/** Preserves the length. */
function moveRange(range: TrimRange, deltaSec: number, durationSec: number): TrimRange {
  const lengthSec = getRangeLength(range);
  const startSec = clampToTenths(range.startSec + deltaSec, 0, toTenths(durationSec) - lengthSec);
  return { startSec, endSec: toTenths(startSec + lengthSec) };
}

const MOVES = { start: moveStart, end: moveEnd, range: moveRange };

export type TrimPart = keyof typeof MOVES;

export const moveTrimPart = (
  range: TrimRange,
  part: TrimPart,
  deltaSec: number,
  durationSec: number,
): TrimRange => MOVES[part](range, deltaSec, durationSec);
