import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { describeMissingRequirements } from '@/utils/liveStatus';
import { normalizeCodeInput } from '@/utils/mailedCode';
import { fromWallClock, toWallClock } from '@/utils/wallClock';
import { buildMe } from './support/builders';

describe.each([
  ['Pacific/Kiritimati', 14],
  ['Pacific/Pago_Pago', -11],
])('a date of birth in %s', (timeZone, utcOffsetHours) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date(1999, 3, 2).getTimezoneOffset()).toBe(-60 * utcOffsetHours);
  });
  afterEach(() => vi.unstubAllEnvs());

  test.each([0, 23])('picked at %i:30 is sent as the picked date', (hour) => {
    expect(toWallClock(new Date(1999, 3, 2, hour, 30), 'date')).toBe('1999-04-02');
  });

  test('reopens the picker on the same date', () => {
    expect(fromWallClock('1999-04-02').toDateString()).toBe('Fri Apr 02 1999');
  });
});

describe('normalizeCodeInput', () => {
  test.each([
    '123 456',
    '123-456',
    ' 123456\n',
    '１２３４５６',
    'Your code is 123456. It works for 10 minutes.',
  ])('extracts the code from %j', (text) => expect(normalizeCodeInput(text, '')).toBe('123456'));

  test('ignores a seventh typed digit', () => {
    expect(normalizeCodeInput('1234567', '123456')).toBe('123456');
  });

  test('replaces any previous digits with a pasted code', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,6}$/), fc.stringMatching(/^\d{6}$/), (previousCode, code) => {
        expect(normalizeCodeInput(previousCode + code, previousCode)).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

describe('describeMissingRequirements', () => {
  test.each([
    ['video', { video: { status: 'hidden' } }, 'A moderator hid your intro'],
    ['photo', { photos: [{ status: 'hidden' }] }, 'A moderator hid your photo'],
    ['photo', { photos: [] }, 'Your profile is missing something'],
  ])('names the cause of a missing %s in %j', (requirement, media, expectedTitle) => {
    const me = buildMe({ missing: [requirement], profile: { ...buildMe().profile, ...media } });
    expect(describeMissingRequirements(me)).toMatchObject([{ title: expectedTitle }]);
  });
});
