import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Clip, planIntro } from '../../../server/src/adapters/ffmpeg/clip';

const CLIP: Clip = {
  width: 1080,
  height: 1920,
  frameRate: 30,
  videoStream: 0,
  audioStream: 1,
  colour: {},
  pictureEndSec: 20,
  soundEndSec: 20,
};

const planWholeClip = (overrides: Partial<Clip>) =>
  planIntro({ ...CLIP, ...overrides }, { startSec: null, endSec: null });

const side = fc.integer({ min: 2, max: 4096 });
const sizes = fc.record({ width: side, height: side });

test('both sides are even, as 4:2:0 H.264 requires', () => {
  const property = fc.property(sizes, (size) => {
    const { width, height } = planWholeClip(size);
    expect([width % 2, height % 2]).toEqual([0, 0]);
  });
  fc.assert(property, { seed: 1 });
});

test('the short side is at most 720 and is never enlarged', () => {
  const property = fc.property(sizes, (size) => {
    const { width, height } = planWholeClip(size);
    expect(Math.min(width, height)).toBeLessThanOrEqual(Math.min(720, size.width, size.height));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [1, 10],
  [23.976, 24],
  [29.97, 30],
  [48, 24],
  [50, 25],
  [59.94, 30],
  [240, 30],
])('a source of %d fps is served at %d fps', (frameRate, expected) => {
  expect(planWholeClip({ frameRate }).frameRate).toBe(expected);
});

test('a cut may end on audio that slightly outlasts the picture', () => {
  const clip = { ...CLIP, pictureEndSec: 14.8, soundEndSec: 15 };
  expect(planIntro(clip, { startSec: 0, endSec: 15 }).durationSec).toBe(15);
});
