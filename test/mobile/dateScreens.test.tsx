import { screen, waitFor } from '@testing-library/react-native';
import { DateCard } from '@/components/dates/DateCard';
import { DateLoggerScreen } from '@/components/dates/DateLoggerScreen';
import { MutualYesScreen } from '@/components/dates/MutualYesScreen';
import { PastMatchesScreen } from '@/components/dates/PastMatchesScreen';
import { RateDateScreen } from '@/components/dates/RateDateScreen';
import { ModerationReportScreen } from '@/components/moderation/ModerationReportScreen';
import { ModerationScreen } from '@/components/moderation/ModerationScreen';
import { SubscriptionScreen } from '@/components/plus/SubscriptionScreen';
import { BlockedScreen } from '@/components/safety/BlockedScreen';
import { ReportScreen } from '@/components/safety/ReportScreen';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { ViewsScreen } from '@/components/views/ViewsScreen';
import { buildCard, buildId, buildMatch, buildMe } from '../app-logic/support/builders';
import { buildDate, getIsoTime } from '../app-logic/support/dateBuilders';
import { createFakeBilling } from '../app-logic/support/fakeBilling';
import { buildErrorReply } from './support/fakeServer';
import { renderApp } from './support/renderApp';
import { renderScreen } from './support/renderScreen';

const DATE_PARAMS = { dateId: buildId(300), matchId: buildId(100) };
const MAYA = { userId: buildId(2), displayName: 'Maya' };

const buildPage = (...items) => ({ items, nextCursor: null });
const findButton = (name) => screen.findByRole('button', { name });

describe('dates', () => {
  test('Tell a friend shares the plan', async () => {
    const date = buildDate({ scheduledAt: getIsoTime(24) });
    const { user, services } = await renderScreen(() => <DateCard date={date} />);
    await user.press(await findButton('Tell a friend'));
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Maya.*Café Lume/));
  });

  test('the Date Logger says when the server kept an existing date', async () => {
    const { user } = await renderScreen(DateLoggerScreen, {
      params: { matchId: DATE_PARAMS.matchId },
      handlers: { logDate: buildDate() },
    });
    await user.press(screen.getByRole('radio', { name: 'Tonight' }));
    await user.press(await findButton('Save date'));
    expect(await screen.findByText(/already have a date around then.*Café Lume/)).toBeOnTheScreen();
  });

  test('the answers are disabled before the date starts', async () => {
    const date = buildDate({ scheduledAt: getIsoTime(24) });
    await renderScreen(RateDateScreen, {
      params: DATE_PARAMS,
      handlers: { listDates: buildPage(date), getMatch: buildMatch() },
    });
    expect(await findButton('Yes!')).toBeDisabled();
  });

  test('the answers are disabled after the seven days', async () => {
    const date = buildDate({ myAnswer: 'maybe', editableUntil: getIsoTime(-1) });
    await renderScreen(RateDateScreen, {
      params: DATE_PARAMS,
      handlers: { listDates: buildPage(date), getMatch: buildMatch() },
    });
    expect(await findButton('Yes!')).toBeDisabled();
  });

  test('a mutual yes after an unmatch does not offer another date', async () => {
    await renderScreen(MutualYesScreen, {
      params: DATE_PARAMS,
      handlers: { listDates: buildPage(buildDate()), getMatch: buildErrorReply('not_found') },
    });
    expect(await findButton('Done')).toBeOnTheScreen();
    expect(screen.queryByText('Plan the next date')).toBeNull();
  });

  test('a past match who deleted their account can still be reported', async () => {
    const member = { ...MAYA, displayName: null };
    const { user, navigations } = await renderScreen(PastMatchesScreen, {
      handlers: { listPastMatches: buildPage({ ...member, id: buildId(100), endedAt: getIsoTime(-1) }) },
    });
    await user.press(await findButton('Report or block this person'));
    expect(navigations).toMatchObject([{ name: 'Safety', params: member }]);
  });
});

describe('Views and Subscription', () => {
  test('a free member sees the count', async () => {
    await renderScreen(ViewsScreen, { handlers: { listViews: { ...buildPage(), count: 1 } } });
    expect(await screen.findByText('1 person viewed you')).toBeOnTheScreen();
  });

  test('a subscriber opens a viewer’s profile', async () => {
    const { user, navigations } = await renderScreen(ViewsScreen, {
      me: buildMe({ subscription: { plan: 'monthly', status: 'grace', expiresAt: getIsoTime(-1) } }),
      handlers: { listViews: { ...buildPage({ profile: buildCard(), viewedAt: getIsoTime(-1) }), count: 1 } },
    });
    await user.press(await findButton(/^Maya, 29/));
    expect(navigations).toMatchObject([
      { name: 'ProfileDetail', params: { userId: MAYA.userId, from: 'views' } },
    ]);
  });

  test('a viewer who is a match beyond the loaded pages of Chats has no Like button', async () => {
    const view = { profile: buildCard(), viewedAt: getIsoTime(-1), matchId: DATE_PARAMS.matchId };
    const { user } = await renderApp({
      me: buildMe({ subscription: { plan: 'monthly', status: 'active', expiresAt: getIsoTime(24) } }),
      handlers: {
        listViews: { ...buildPage(view), count: 1 },
        listMatches: { ...buildPage(), unreadTotal: 0 },
        getProfile: view.profile,
      },
    });
    await user.press(await screen.findByLabelText(/^Views/));
    await user.press(await findButton(/^Maya, 29/));
    expect(await findButton('Send a message')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Like' })).toBeNull();
  });

  test('without billing, subscriptions are not on sale', async () => {
    await renderScreen(SubscriptionScreen);
    expect(await screen.findByText('Subscriptions aren’t on sale yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  test('the selected plan is purchased at the store’s price', async () => {
    const { user, server } = await renderScreen(SubscriptionScreen, {
      services: { billing: createFakeBilling() },
    });
    await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
    await user.press(await findButton('Subscribe for 10,00 € a month'));
    expect(server.getRequests('verifySubscription')).toMatchObject([
      { body: { receipt: 'monthly-receipt' } },
    ]);
  });

  test('an unreachable store is named as the cause', async () => {
    const billing = createFakeBilling({ getPlans: () => Promise.reject(new Error('timeout')) });
    await renderScreen(SubscriptionScreen, { services: { billing } });
    expect(await screen.findByText(/We couldn’t reach the store/)).toBeOnTheScreen();
  });
});

describe('safety', () => {
  test('a failed block shows its error in the sheet', async () => {
    const { user } = await renderScreen(SafetyScreen, {
      params: MAYA,
      handlers: { block: buildErrorReply('internal', 'Try again.') },
    });
    await user.press(await findButton(/Block Maya/));
    await user.press(await findButton('Block'));
    expect(await screen.findByText('Try again.')).toBeOnTheScreen();
  });

  test('a report needs a reason', async () => {
    const { user } = await renderScreen(ReportScreen, { params: MAYA });
    await user.press(await findButton('Send report'));
    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('a report whose block fails says that the member is not blocked', async () => {
    const { user } = await renderScreen(ReportScreen, {
      params: MAYA,
      handlers: { report: { id: buildId(400) }, block: buildErrorReply('internal') },
    });
    await user.press(screen.getByRole('radio', { name: /Fake profile/ }));
    await user.press(screen.getByRole('switch'));
    await user.press(await findButton('Report and block'));
    expect(await screen.findByText('They aren’t blocked yet')).toBeOnTheScreen();
  });

  test('unblocking removes the member from the list', async () => {
    const { user, server } = await renderScreen(BlockedScreen, {
      handlers: { listBlocks: buildPage({ ...MAYA, createdAt: getIsoTime(-1) }), unblock: null },
    });
    await user.press(await findButton('Unblock Maya'));
    server.handlers.listBlocks = buildPage();
    await user.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));
    await waitFor(() => expect(screen.queryByText('Maya')).toBeNull());
    expect(server.getRequests('unblock')).toMatchObject([{ params: { userId: MAYA.userId } }]);
  });
});

describe('moderation', () => {
  const { video, photos, ...profile } = buildCard();
  const report = {
    id: buildId(400),
    reportedId: MAYA.userId,
    reportedName: 'Maya',
    reason: 'underage',
    note: '',
    status: 'open',
    createdAt: getIsoTime(-1),
    profile,
    messages: [{ fromReported: true, body: 'Homework first', sentAt: getIsoTime(-2) }],
    media: [
      { ...video, id: buildId(901), kind: 'video', status: 'ready' },
      { ...photos[0], kind: 'photo', status: 'ready' },
    ],
    accountStatus: 'paused',
    holdsAccount: true,
    otherReports: [],
  };

  test('the queue loads its next page', async () => {
    const secondReport = { ...report, id: buildId(401), reportedName: 'Kai' };
    const { user } = await renderScreen(ModerationScreen, {
      handlers: {
        listReports: ({ query }) =>
          query.cursor ? buildPage(secondReport) : { items: [report], nextCursor: 'page-2' },
      },
    });
    await user.press(await findButton('Show more'));
    expect(await screen.findByText('Kai')).toBeOnTheScreen();
  });

  test('dismissing a report sends the verdict', async () => {
    const { user, server } = await renderScreen(ModerationReportScreen, {
      params: { reportId: report.id },
      handlers: { getReport: report, decideReport: {} },
    });
    await user.press(await findButton('Dismiss'));
    await user.press(await findButton('Dismiss report'));
    expect(server.getRequests('decideReport')).toMatchObject([
      { params: { id: report.id }, body: { action: 'dismiss' } },
    ]);
  });
});
