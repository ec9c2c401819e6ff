import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { ALL_MATCHES, datesApi } from '@/store/dates/api';
import { celebrationRemoved, mutualYesReceived, selectNextCelebration } from '@/store/dates/slice';
import { serverEventReceived, signedOut } from '@/store/events';
import { safetyApi } from '@/store/safety/api';
import { viewsApi } from '@/store/views/api';
import { formatShareText, getDateStatus, getRatingReminders, isRatingClosed } from '@/utils/dates';
import { createFakeServer } from '../mobile/support/fakeServer';
import { buildCard, buildId } from './support/builders';
import { buildDate, getIsoTime } from './support/dateBuilders';
import { createFakeDevice } from './support/fakeDevice';
import { startStore } from './support/startStore';

const DATE_IDS = { dateId: buildId(300), matchId: buildId(100) };
const MINUTE_MS = 60_000;

const buildPage = (items) => ({ items, nextCursor: null });

async function startDatesStore(dates = [], device = createFakeDevice({ signedIn: true })) {
  const server = createFakeServer({ listDates: buildPage(dates), block: null });
  const app = await startStore({ ...device, apiUrl: 'http://server.invalid' });
  await app.dispatch(datesApi.endpoints.listDates.initiate(ALL_MATCHES));
  return { ...app, server, device };
}

describe('date rules', () => {
  test.each([
    ['upcoming', { scheduledAt: getIsoTime(1) }],
    ['unrated', {}],
    ['closed', { ratingClosed: true }],
    ['rated', { myAnswer: 'yes' }],
    ['mutual', { myAnswer: 'yes', mutual: true }],
    ['rated', { myAnswer: 'no', mutual: true }],
  ])('the status is %s (case %#)', (expected, overrides) => {
    expect(getDateStatus(buildDate(overrides), new Date())).toBe(expected);
  });

  test('a cached date closes when editableUntil passes', () => {
    const date = buildDate({ myAnswer: 'maybe', editableUntil: '2030-01-08T12:00:00.000Z' });
    expect(isRatingClosed(date, new Date('2030-01-08T12:00:00Z'))).toBe(false);
    expect(isRatingClosed(date, new Date('2030-01-08T12:00:01Z'))).toBe(true);
  });

  test('an unrated date has a reminder 12 hours after it, unless that time has passed', () => {
    const now = new Date('2030-03-31T00:30:00Z');
    const property = fc.property(fc.integer({ min: -3000, max: 3000 }), (minuteOffset) => {
      const scheduledAt = new Date(now.getTime() + minuteOffset * MINUTE_MS).toISOString();
      const reminders = getRatingReminders([buildDate({ scheduledAt })], now);
      const dueOffsets = reminders.map(({ dueAt }) => (dueAt.getTime() - now.getTime()) / MINUTE_MS);
      expect(dueOffsets).toEqual(minuteOffset > -720 ? [minuteOffset + 720] : []);
    });
    fc.assert(property, { seed: 7, examples: [[-720], [-719]] });
  });

  test.each([{ myAnswer: 'maybe' }, { ratingClosed: true }])(
    'a date with %j has no reminder',
    (overrides) => {
      expect(getRatingReminders([buildDate(overrides)], new Date())).toEqual([]);
    },
  );

  test('the text for a friend has the name, the local time and the place', () => {
    const scheduledAt = new Date(2030, 0, 10, 19, 0).toISOString();
    expect(formatShareText(buildDate({ scheduledAt }))).toBe(
      'I’m meeting Maya from Second Take on Thursday 10 January at 19:00. Where: Café Lume',
    );
  });
});

describe('device reminders', () => {
  test('fetching the dates schedules their reminders', async () => {
    const { device } = await startDatesStore([buildDate()]);
    expect(device.reminders.scheduled).toMatchObject([{ dateId: buildDate().id }]);
  });

  test('a date on a later page also gets its reminder', async () => {
    const { device, server, dispatch } = await startDatesStore();
    server.handlers.listDates = ({ query }) =>
      query.cursor === 'next'
        ? buildPage([buildDate({ id: buildId(301) })])
        : { items: [buildDate()], nextCursor: 'next' };

    await dispatch(datesApi.endpoints.listDates.initiate(ALL_MATCHES, { forceRefetch: true }));

    expect(device.reminders.scheduled).toMatchObject([{ dateId: buildId(300) }, { dateId: buildId(301) }]);
  });

  test('a date that the other member cancels loses its reminder', async () => {
    const { device, server, dispatch } = await startDatesStore([buildDate()]);
    server.handlers.listDates = buildPage([]);
    dispatch(serverEventReceived({ type: 'date.changed', ...DATE_IDS }));
    await vi.waitFor(() => expect(device.reminders.scheduled).toEqual([]));
  });

  test('fetching the dates of one match keeps the reminders of the others', async () => {
    const { device, server, dispatch } = await startDatesStore([buildDate()]);
    server.handlers.listDates = buildPage([]);
    await dispatch(datesApi.endpoints.listDates.initiate({ query: { matchId: buildId(101) } }));
    expect(device.reminders.scheduled).toHaveLength(1);
  });

  test('signing out cancels the reminders', async () => {
    const { device, dispatch } = await startDatesStore([buildDate()]);
    dispatch(signedOut('user'));
    expect(device.reminders.scheduled).toEqual([]);
  });
});

describe('celebrations', () => {
  test('the notice of a mutual yes that was already shown is ignored', async () => {
    const { dispatch, select } = await startDatesStore();
    dispatch(serverEventReceived({ type: 'rating.mutual', ...DATE_IDS }));
    dispatch(celebrationRemoved(select(selectNextCelebration)));
    dispatch(mutualYesReceived(DATE_IDS));
    expect(select(selectNextCelebration)).toBeUndefined();
  });

  test('a pending celebration survives a restart', async () => {
    const { dispatch, device, closeStore } = await startDatesStore();
    dispatch(mutualYesReceived(DATE_IDS));
    await closeStore();
    const restarted = await startDatesStore([], device);
    expect(restarted.select(selectNextCelebration)).toMatchObject(DATE_IDS);
  });

  test('a pending celebration is dropped when its match ends', async () => {
    const { dispatch, select } = await startDatesStore();
    dispatch(mutualYesReceived(DATE_IDS));
    dispatch(serverEventReceived({ type: 'match.ended', matchId: DATE_IDS.matchId }));
    expect(select(selectNextCelebration)).toBeUndefined();
  });
});

describe('a block, before any refetch completes', () => {
  async function blockMaya({ server, dispatch }) {
    const neverRespond = () => new Promise(() => undefined);
    Object.assign(server.handlers, { listDates: neverRespond, listViews: neverRespond });
    await dispatch(safetyApi.endpoints.blockMember.initiate({ body: { userId: buildCard().userId } }));
  }

  test('removes only that member’s dates', async () => {
    const otherDate = buildDate({ id: buildId(301), withUserId: buildId(3) });
    const app = await startDatesStore([buildDate(), otherDate]);
    await blockMaya(app);
    expect(app.select(datesApi.endpoints.listDates.select(ALL_MATCHES)).data.items).toEqual([otherDate]);
  });

  test('removes only that member’s view', async () => {
    const views = [buildCard(), buildCard({ userId: buildId(3) })].map((profile) => ({ profile }));
    const app = await startDatesStore();
    app.server.handlers.listViews = { ...buildPage(views), count: 2 };
    await app.dispatch(viewsApi.endpoints.listViews.initiate());
    await blockMaya(app);
    expect(app.select(viewsApi.endpoints.listViews.select()).data.pages[0].items).toEqual([views[1]]);
  });
});
