import { expect, test } from 'vitest';
import { DAY, HOUR, later, MINUTE } from '../../../server/src/platform/time';
import { addCouple } from '../../support/couple';
import { ENDINGS } from '../../support/endings';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const server = await serverForFile();

async function dating(hoursAhead = -1) {
  const couple = await addCouple(server);
  const scheduledAt = later(server.clock.now(), hoursAhead * HOUR).toISOString();
  const { id } = await couple.ana.api.logDate({ params: { id: couple.matchId }, body: { scheduledAt } });
  const rate = (member, answer) => member.api.rateDate({ params: { id }, body: { answer } });
  return { ...couple, dateId: id, rate };
}

const noticesOf = async (member, kind) =>
  (await member.api.listNotices()).items.filter((item) => item.kind === kind);
const allSeenBy = ({ api }) =>
  Promise.all([api.listDates({ query: {} }), api.listMatches({ query: {} }), api.listNotices()]);

test('a date can be rated once it has started, by its two people alone', async () => {
  const { ana, rate } = await dating(1);
  await expect(rate(ana, 'yes')).rejects.toMatchObject({ status: 409, code: 'date_not_started' });
  server.clock.advance(HOUR);
  await expect(rate(await addMember(server), 'yes')).rejects.toMatchObject({ status: 404 });
  expect(await rate(ana, 'maybe')).toMatchObject({ myAnswer: 'maybe', mutual: false });
});

test('the seven days run from the first answer', async () => {
  const { ana, ben, rate } = await dating(-240);
  const { editableUntil } = await rate(ana, 'maybe');
  server.clock.advance(7 * DAY - MINUTE);
  expect(await rate(ana, 'yes')).toMatchObject({ myAnswer: 'yes', editableUntil, ratingClosed: false });
  server.clock.advance(MINUTE);
  await expect(rate(ana, 'no')).rejects.toMatchObject({ status: 409, code: 'rating_closed' });
  expect(await rate(ben, 'yes')).toMatchObject({ mutual: true });
  expect(await noticesOf(ana, 'mutual_yes')).toHaveLength(1);
});

test.each([
  [null, ['no', 'maybe', 'yes']],
  ['maybe', ['yes', 'no']],
  ['yes', ['no', 'maybe']],
])('having answered %s, Ben sees no trace of Ana’s %s', async (hisAnswer, herAnswers) => {
  const { ana, ben, rate } = await dating();
  const hisReply = hisAnswer && (await rate(ben, hisAnswer));
  const his = await openSocket(server, ben);
  const before = await allSeenBy(ben);
  for (const answer of herAnswers) {
    await rate(ana, answer);
    expect(await allSeenBy(ben)).toEqual(before);
  }
  await his.settle();
  expect(his.events).toEqual([{ type: 'pong' }]);
  expect(hisAnswer && (await rate(ben, hisAnswer))).toEqual(hisReply);
});

test('a mutual yes reaches both, one of them offline, and no later edit shows', async () => {
  const { ana, ben, rate, dateId, matchId } = await dating();
  await rate(ana, 'yes');
  const his = await openSocket(server, ben);
  expect(await rate(ben, 'yes')).toMatchObject({ mutual: true });
  await his.settle();
  expect(his.received('rating.mutual')).toEqual([{ type: 'rating.mutual', dateId, matchId }]);
  for (const member of [ana, ben]) expect(await noticesOf(member, 'mutual_yes')).toMatchObject([{ dateId }]);

  const [before, eventsBefore] = [await allSeenBy(ben), his.events.length];
  for (const answer of ['no', 'yes', 'maybe']) {
    await rate(ana, answer);
    expect(await allSeenBy(ben)).toEqual(before);
  }
  await his.settle();
  expect(his.events.slice(eventsBefore)).toEqual([{ type: 'pong' }]);
  expect(await rate(ben, 'yes')).toMatchObject({ mutual: true });
});

test('two simultaneous yes answers are announced exactly once', async () => {
  for (let round = 0; round < 10; round++) {
    const { ana, ben, rate } = await dating();
    const hers = await openSocket(server, ana);
    await Promise.all([ana, ben].map((member) => rate(member, 'yes')));
    await hers.settle();
    expect(hers.received('rating.mutual')).toHaveLength(1);
  }
});

test('a date can still be rated after an unmatch', async () => {
  const date = await dating(-13);
  await server.runChores();
  await ENDINGS.unmatch(date);
  expect(await noticesOf(date.ben, 'rating_reminder')).toHaveLength(1);
  await date.rate(date.ana, 'yes');
  expect(await date.rate(date.ben, 'yes')).toMatchObject({ mutual: true, withName: 'Ana' });
  expect((await date.ben.api.listNotices()).items).toMatchObject([{ kind: 'mutual_yes' }]);
});

test.each(['block', 'suspension', 'deletion'])(
  'after a %s, rating is closed and nobody is reminded',
  async (ending) => {
    const date = await dating(-13);
    await date.rate(date.ana, 'yes');
    await ENDINGS[ending](date, server);
    const his = await openSocket(server, date.ben);
    await server.runChores();
    await expect(date.rate(date.ben, 'yes')).rejects.toMatchObject({
      status: 409,
      message: 'Rating is closed for this date.',
    });
    expect(await allSeenBy(date.ben)).toMatchObject([
      { items: [{ ratingClosed: true, mutual: false }] },
      { items: [] },
      { items: [] },
    ]);
    await his.settle();
    expect(his.events).toEqual([{ type: 'pong' }]);
  },
);

test('the reminder comes once, 12 hours after the date as last moved, to whoever has not rated', async () => {
  const { ana, ben, rate, dateId } = await dating(1);
  const cancelled = await dating(1);
  await cancelled.ben.api.cancelDate({ params: { id: cancelled.dateId } });
  const scheduledAt = later(server.clock.now(), 3 * HOUR).toISOString();
  await ben.api.moveDate({ params: { id: dateId }, body: { scheduledAt } });

  server.clock.advance(15 * HOUR - MINUTE);
  await rate(ana, 'no');
  await server.runChores();
  expect(await noticesOf(ben, 'rating_reminder')).toEqual([]);

  server.clock.advance(MINUTE);
  await Promise.all([server.runChores(), server.runChores()]);
  const reminders = await noticesOf(ben, 'rating_reminder');
  expect(reminders).toMatchObject([{ dateId }]);
  await ben.api.markNoticesSeen({ body: { ids: [reminders[0].id] } });
  await server.runChores();
  for (const member of [ana, ben, cancelled.ana])
    expect(await noticesOf(member, 'rating_reminder')).toEqual([]);
});
