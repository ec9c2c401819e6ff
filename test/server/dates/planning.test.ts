import { expect, test } from 'vitest';
import { HOUR, later } from '../../../server/src/platform/time';
import { addCouple } from '../../support/couple';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';

const server = await serverForFile();
const start = server.clock.now();

const inHours = (hours) => later(start, hours * HOUR).toISOString();
const log = (member, id, hours, placeLabel?) =>
  member.api.logDate({ params: { id }, body: { scheduledAt: inHours(hours), placeLabel } });
const move = (member, { id }, body) => member.api.moveDate({ params: { id }, body });
const datesOf = async (member, query = {}) => (await member.api.listDates({ query })).items;

test('a date is shared, and either person can move or cancel it', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const his = await openSocket(server, ben);
  const date = await log(ana, matchId, 48, ' Café  Lume ');
  expect(date).toMatchObject({
    matchId,
    placeLabel: 'Café Lume',
    withName: 'Ben',
    myAnswer: null,
    mutual: false,
  });
  expect(await datesOf(ben, { matchId })).toEqual([{ ...date, withUserId: ana.id, withName: 'Ana Sofia' }]);

  expect(await move(ben, date, { scheduledAt: inHours(50) })).toMatchObject({
    id: date.id,
    scheduledAt: inHours(50),
    placeLabel: 'Café Lume',
  });
  expect(await move(ana, date, { placeLabel: '' })).toMatchObject({
    scheduledAt: inHours(50),
    placeLabel: null,
  });
  await ben.api.cancelDate({ params: { id: date.id } });
  expect(await datesOf(ana)).toEqual([]);
  await his.settle();
  expect(his.received('date.changed')).toEqual(
    Array(4).fill({ type: 'date.changed', dateId: date.id, matchId }),
  );
});

test('a date within 12 hours of another is that date, the nearest if there are two', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const first = await log(ana, matchId, 0);
  expect((await log(ben, matchId, -12)).id).toBe(first.id);
  const second = await log(ben, matchId, 12.01);
  expect(second.id).not.toBe(first.id);
  expect((await log(ana, matchId, 7)).id).toBe(second.id);
});

test('parallel requests and moves leave one date too', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const logged = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((hours) => log(hours % 2 ? ana : ben, matchId, hours)),
  );
  expect(new Set(logged.map(({ id }) => id)).size).toBe(1);

  const other = await log(ana, matchId, 100);
  const moved = await Promise.all([
    move(ana, logged[0], { scheduledAt: inHours(50) }),
    move(ben, other, { scheduledAt: inHours(55) }),
  ]);
  expect(moved[0].id).toBe(moved[1].id);
  expect(await datesOf(ana)).toMatchObject([{ id: moved[0].id }]);
});

test('a date that has started stays as it is', async () => {
  const { ana, matchId } = await addCouple(server);
  const date = await log(ana, matchId, -1);
  const refusal = { status: 409, code: 'date_started' };
  await expect(move(ana, date, { scheduledAt: inHours(30) })).rejects.toMatchObject(refusal);
  await expect(ana.api.cancelDate({ params: { id: date.id } })).rejects.toMatchObject(refusal);
});

test('a time keeps its offset, and a mistyped year is named', async () => {
  const { ana, matchId } = await addCouple(server);
  const at = (scheduledAt) => ana.api.logDate({ params: { id: matchId }, body: { scheduledAt } });
  expect((await at('2030-06-01T00:30:00+14:00')).scheduledAt).toBe('2030-05-31T10:30:00.000Z');
  await expect(at('0030-06-01T19:00:00Z')).rejects.toMatchObject({ status: 422, field: 'scheduledAt' });
});

test('a stranger finds no date, and an unmatch calls off those still ahead', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const stranger = await addMember(server);
  const [past, upcoming] = [await log(ana, matchId, -30), await log(ana, matchId, 30)];
  expect(await datesOf(stranger, { matchId })).toEqual([]);
  await expect(log(stranger, matchId, 60)).rejects.toMatchObject({ status: 404 });
  await expect(move(stranger, upcoming, {})).rejects.toMatchObject({ status: 404 });

  await ana.api.unmatch({ params: { id: matchId } });
  expect(await datesOf(ben)).toMatchObject([{ id: past.id, withName: 'Ana' }]);
  await expect(log(ben, matchId, 60)).rejects.toMatchObject({ status: 404 });
  await expect(move(ben, upcoming, { placeLabel: 'A way to write' })).rejects.toMatchObject({ status: 404 });
});

test('dates come in pages, latest first', async () => {
  const { ana, ben, matchId } = await addCouple(server);
  const days = Array.from({ length: 52 }, (_, index) => 52 - index);
  await Promise.all(days.map((day) => log(day % 2 ? ana : ben, matchId, day * 24)));
  const first = await ana.api.listDates({ query: {} });
  const second = await ana.api.listDates({ query: { cursor: first.nextCursor } });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map((date) => date.scheduledAt)).toEqual(
    days.map((day) => inHours(day * 24)),
  );
});
