import {
  ageOn,
  endpoints,
  INTERESTS,
  introLengthFailure,
  MailedCode,
  textLength,
  toRequest,
} from '@second-take/contract';
import { expect, test } from 'vitest';

test.each([
  ['2008-02-29', '2026-02-28T23:59Z', 17],
  ['2008-02-29', '2026-03-01T00:00Z', 18],
  ['2008-02-29', '2028-02-29T00:00Z', 20],
  ['2000-12-31', '2027-12-30T12:00Z', 26],
])('someone born on %s is, at %s, %i', (dob, now, age) => {
  expect(ageOn(dob, new Date(now))).toBe(age);
});

test.each([
  [14.94, 'too_short'],
  [14.96, undefined],
  [30.04, undefined],
  [30.06, 'too_long'],
])('an intro of %f s fails with %s', (seconds, code) => {
  expect(introLengthFailure(seconds)?.code).toBe(code);
});

test.each(['123 456', '123-456', '\u00a0123456\u200b', '１２３４５６'])(
  'the code %j is read as 123456',
  (pasted) => {
    expect(MailedCode.parse(pasted)).toBe('123456');
  },
);

test('length counts code points after trimming, and a Windows line break as one', () => {
  expect(textLength('  😀é\r\nx ')).toBe(4);
});

test('the interest catalogue has 100–128 distinct ids', () => {
  expect(new Set(INTERESTS.map(({ id }) => id)).size).toBe(INTERESTS.length);
  expect(INTERESTS.length).toBeGreaterThanOrEqual(100);
  expect(INTERESTS.length).toBeLessThanOrEqual(128);
});

test('values stay values in a request’s address', () => {
  const { url } = toRequest(endpoints.listMessages, {
    params: { id: '../me?x' },
    query: { after: 0, before: undefined },
  });
  expect(url).toBe('/conversations/..%2Fme%3Fx/messages?after=0');
});
