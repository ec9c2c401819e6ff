import { introLengthFailure, toTenths } from '@second-take/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inspectClip } from '@/services/capture/inspectClip';
import { searchInterests } from '@/utils/interestSearch';
import { getCompressionBitrate, shouldResizePhoto, validateClip, validateFileSize } from '@/utils/localMedia';
import { createInitialRange, getRangeLength, moveTrimPart } from '@/utils/trimRange';
import { createFakeCapture, FAKE_CLIP } from './support/fakeCapture';

const MEGABYTE = 1024 * 1024;
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

describe('trim range', () => {
  const durations = fc.integer({ min: 14_950, max: 120_000 }).map((milliseconds) => milliseconds / 1000);
  const deltas = fc.integer({ min: -60_000, max: 60_000 }).map((milliseconds) => milliseconds / 1000);
  const moveLists = fc.array(fc.tuple(fc.constantFrom('start', 'end', 'range'), deltas));
  const applyMoves = (durationSec, moves) =>
    moves.reduce(
      (range, [part, deltaSec]) => moveTrimPart(range, part, deltaSec, durationSec),
      createInitialRange(durationSec),
    );

  test('property: the server accepts the length after any moves', () => {
    const property = fc.property(durations, moveLists, (durationSec, moves) => {
      const { startSec, endSec } = applyMoves(durationSec, moves);
      expect(introLengthFailure(endSec - startSec)).toBeNull();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('property: the range stays inside the clip', () => {
    const property = fc.property(durations, moveLists, (durationSec, moves) => {
      const { startSec, endSec } = applyMoves(durationSec, moves);
      expect(startSec).toBeGreaterThanOrEqual(0);
      expect(endSec).toBeLessThanOrEqual(toTenths(durationSec));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('property: moving the whole range preserves its length', () => {
    const property = fc.property(durations, moveLists, deltas, (durationSec, moves, deltaSec) => {
      const range = applyMoves(durationSec, moves);
      expect(getRangeLength(moveTrimPart(range, 'range', deltaSec, durationSec))).toBe(getRangeLength(range));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a 33.2 s clip opens with its first 30 s selected', () => {
    expect(createInitialRange(33.2)).toEqual({ startSec: 0, endSec: 30 });
  });

  test.each([
    ['start', 3, { startSec: 13, endSec: 30 }],
    ['start', 10, { startSec: 20, endSec: 35 }],
    ['end', 20, { startSec: 20, endSec: 50 }],
  ])('moving the %s of 10–30 s by %d s gives %o', (part, deltaSec, expectedRange) => {
    expect(moveTrimPart({ startSec: 10, endSec: 30 }, part, deltaSec, 60)).toEqual(expectedRange);
  });
});

describe('local files', () => {
  test.each([
    [5, 15],
    [5, 30],
    [5, 33.2],
    [120, 22],
    [5, null],
  ])('a %d MB clip of %s s is accepted', (megabytes, durationSec) => {
    expect(validateClip(megabytes * MEGABYTE, { ...FAKE_CLIP, durationSec })).toBeNull();
  });

  test.each([
    [5, 14.9, /14\.9 s long.*15–30 seconds/],
    [0, null, /empty/],
    [900, 1200, /over 50 MB/],
  ])('a %d MB clip of %s s is rejected with %s', (megabytes, durationSec, expectedMessage) => {
    expect(validateClip(megabytes * MEGABYTE, { ...FAKE_CLIP, durationSec })).toMatch(expectedMessage);
  });

  test('a 120 MB clip that the device cannot decode is rejected', () => {
    expect(validateClip(120 * MEGABYTE, { ...FAKE_CLIP, poster: null })).toMatch(/over 50 MB/);
  });

  test('a photo over 25 MB is rejected', () => {
    expect(validateFileSize('photo', 25 * MEGABYTE + 1)).toMatch(/over 25 MB/);
  });

  test.each([22, 120, 300])('a clip of %d s fits the upload limit after compression', (durationSec) => {
    expect((getCompressionBitrate(durationSec) * durationSec) / 8).toBeLessThan(45 * MEGABYTE);
  });

  test.each([
    [1, 4032, 3024, false],
    [6, 4032, 3024, true],
    [20, 12_000, 9000, false],
  ])('resizing a %d MB photo of %d×%d on the device: %s', (megabytes, width, height, expected) => {
    expect(shouldResizePhoto(megabytes * MEGABYTE, { uri: 'file:///photo', width, height })).toBe(expected);
  });

  test('a clip that the device cannot decode is accepted without a poster', async () => {
    const capture = createFakeCapture({ extractFrame: () => Promise.reject(new Error('No decoder.')) });
    expect(await inspectClip(capture, FAKE_CLIP.uri)).toEqual({ clip: { ...FAKE_CLIP, poster: null } });
  });
});

test.each([
  [' CLIMB ', 'climbing'],
  ['streetfood', 'street-food'],
  ['rámen', 'ramen'],
  ['🍕', 'pizza'],
  ['outdoors', 'kayaking'],
])('searching interests for %j finds %s', (query, expectedId) => {
  expect(searchInterests(query).flatMap(({ interests }) => interests.map(({ id }) => id))).toContain(
    expectedId,
  );
});
