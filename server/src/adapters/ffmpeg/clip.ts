import { introLengthFailure } from '@second-take/contract';
import { UnusableMedia, type Cut } from '../../platform/media-ports';

interface Size {
  width: number;
  height: number;
}

/** In ffmpeg's names. What a file does not declare is undefined. */
export interface Colour {
  range?: string;
  matrix?: string;
  transfer?: string;
  primaries?: string;
}

/** An uploaded video, with the size that it has on screen. */
export interface Clip extends Size {
  videoStream: number;
  audioStream: number | null;
  colour: Colour;
  frameRate: number;
  pictureEndSec: number;
  soundEndSec: number;
}

export interface IntroPlan extends Size {
  startSec: number;
  durationSec: number;
  frameRate: number;
}

const MAX_SIDE = { short: 720, long: 1920 };
const FRAME_RATE = { min: 10, max: 30 };

/** Sound often outlasts the picture a little, and a trimmer offers that time too: the last frame is held. */
export const MAX_HOLD_SEC = 0.5;

/** Whole frames are dropped evenly where that leaves a smooth rate: 50 becomes 25, and 60 becomes 30. */
function introFrameRate(sourceRate: number): number {
  const rate = Math.round(sourceRate);
  if (rate <= FRAME_RATE.max) return Math.max(rate, FRAME_RATE.min);
  return [30, 25, 24].find((smooth) => rate % smooth === 0) ?? FRAME_RATE.max;
}

export function planIntro(clip: Clip, cut: Cut): IntroPlan {
  const { width, height, pictureEndSec, soundEndSec } = clip;
  const lastSec = Math.min(Math.max(pictureEndSec, soundEndSec), pictureEndSec + MAX_HOLD_SEC);
  const startSec = cut.startSec ?? 0;
  const endSec = cut.endSec === null ? pictureEndSec : Math.min(cut.endSec, lastSec);
  const durationSec = Math.max(0, endSec - startSec);
  const failure = introLengthFailure(durationSec);
  if (failure) throw new UnusableMedia(failure);

  const scale = Math.min(
    1,
    MAX_SIDE.short / Math.min(width, height),
    MAX_SIDE.long / Math.max(width, height),
  );
  const evenSide = (side: number) => Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return {
    startSec,
    durationSec,
    width: evenSide(width),
    height: evenSide(height),
    frameRate: introFrameRate(clip.frameRate),
  };
}
