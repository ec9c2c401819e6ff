import { describe, expect, test } from 'vitest';
import { getCueIndex, splitIntoCues } from '@/utils/captions';
import { formatLikesReset } from '@/utils/likes';
import { suggestOpeners } from '@/utils/openers';
import { widenAgeRange, widenDistance } from '@/utils/preferences';
import { getForwardBufferSec, getNextPreloadLevel, PRELOAD_LEVEL } from '@/utils/preloading';
import { getSwipeAction } from '@/utils/swipeGesture';
import { buildCard, buildMe } from './support/builders';

test.each([
  ['past 27% to the right', 82, 0, 0, 'like'],
  ['past 27% to the left', -82, 0, 0, 'pass'],
  ['short', 80, 0, 0, null],
  ['short but flicked', -50, 0, -900, 'pass'],
  ['fast but tiny', 20, 0, 2000, null],
  ['vertical', 100, 250, 900, null],
  ['flicked back towards the centre', 150, 0, -900, null],
])('a drag that is %s', (_, translationX, translationY, velocityX, expectedAction) => {
  expect(getSwipeAction({ translationX, translationY, velocityX }, 300)).toBe(expectedAction);
});

test.each([
  ['nothing', 5, 6.4, 'nothing'],
  ['nothing', 5, 7, 'nextIntro'],
  ['nothing', 5, 10, 'images'],
  ['nothing', 19, 19.9, 'images'],
  ['nothing', 0, -1, 'nothing'],
  ['nextIntro', 5, 6.4, 'nextIntro'],
  ['nextIntro', 5, 6, 'nothing'],
  ['images', 5, 7, 'images'],
  ['images', 5, 6, 'nothing'],
])(
  'preloading %s at %d s of 20 s, buffered to %d s, changes to %s',
  (currentLevel, currentTime, bufferedPosition, expectedLevel) => {
    const forwardBufferSec = getForwardBufferSec({ currentTime, bufferedPosition }, 20);
    expect(getNextPreloadLevel(PRELOAD_LEVEL[currentLevel], forwardBufferSec)).toBe(
      PRELOAD_LEVEL[expectedLevel],
    );
  },
);

describe('captions', () => {
  test('cues break at punctuation and at line ends', () => {
    expect(splitIntoCues('Climb until my arms give up, ramen I can barely lift,\nthen a film.')).toEqual([
      'Climb until my arms give up,',
      'ramen I can barely lift,',
      'then a film.',
    ]);
  });

  test('text without spaces is split without losing a character', () => {
    const caption = '日曜日は🍜'.repeat(40);
    const cues = splitIntoCues(caption);
    expect(cues.length).toBeGreaterThan(1);
    expect(cues.join('')).toBe(caption);
  });

  test('the last cue of a long caption is shown before a short intro ends', () => {
    expect(getCueIndex(10, 14.5, 15)).toBe(9);
  });

  test('cues advance every 2.5 seconds and repeat', () => {
    expect([0, 2.4, 2.5, 5].map((positionSec) => getCueIndex(2, positionSec, 20))).toEqual([0, 0, 1, 0]);
  });
});

describe('widening', () => {
  const { preferences } = buildMe();

  test.each([
    [1, 10],
    [50, 100],
    [299, 300],
    [300, undefined],
  ])('%d km widens to %s', (maxKm, expectedKm) => {
    expect(widenDistance({ ...preferences, maxKm })?.maxKm).toBe(expectedKm);
  });

  test('the age range stays within 18 to 99', () => {
    expect(widenAgeRange({ ...preferences, ageMin: 20, ageMax: 97 })).toMatchObject({
      ageMin: 18,
      ageMax: 99,
    });
  });

  test('the full age range cannot widen', () => {
    expect(widenAgeRange({ ...preferences, ageMin: 18, ageMax: 99 })).toBeNull();
  });
});

describe('openers', () => {
  test('come from shared interests and the prompt', () => {
    const card = buildCard({ interests: ['chess', 'ramen', 'jazz', 'climbing'] });
    expect(suggestOpeners(card, ['climbing', 'jazz', 'ramen'], 3)).toEqual([
      'Best ramen in town: go.',
      'Jazz, you too! How did that start?',
      'Is there room for two in that Sunday?',
    ]);
  });

  test('exist with nothing in common and no prompt', () => {
    expect(suggestOpeners(buildCard({ video: null }), [], 2)).toHaveLength(2);
  });
});

test.each([
  ['2027-01-07T17:48:00Z', 'You get 25 more in 6\u00a0h 12\u00a0min.'],
  ['2027-01-07T23:59:30Z', 'You get 25 more in 1\u00a0min.'],
  ['2027-01-08T00:05:00Z', 'You get 25 more as soon as you’re online.'],
])('the time until likes return, at %s', (now, expectedText) => {
  expect(formatLikesReset('2027-01-08T00:00:00Z', new Date(now))).toBe(expectedText);
});
