import { act, screen } from '@testing-library/react-native';
import { buildId, buildMatch } from '../app-logic/support/builders';
import { buildDate } from '../app-logic/support/dateBuilders';
import { buildErrorReply } from './support/fakeServer';
import { renderApp } from './support/renderApp';

const TITLE = 'You both want a second take.';
const MUTUAL_YES_EVENT = { type: 'rating.mutual', dateId: buildId(300), matchId: buildId(100) };

const buildHandlers = ({ isMatchActive, ratingClosed }) => ({
  getMatch: isMatchActive ? buildMatch() : buildErrorReply('not_found'),
  listDates: { items: [buildDate({ myAnswer: 'yes', mutual: true, ratingClosed })], nextCursor: null },
});
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Receives a mutual yes on Preferences, which a celebration does not interrupt, and waits there. */
async function queueCelebration(serverState) {
  const environment = await renderApp({ handlers: buildHandlers(serverState) });
  const { user, services } = environment;
  await user.press(await screen.findByRole('button', { name: 'Preferences' }));
  await act(async () => services.realtime.emitter.emitEvent(MUTUAL_YES_EVENT));
  await advanceSeconds(6);
  async function returnToDiscover() {
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceSeconds(1);
  }
  return { ...environment, returnToDiscover };
}

test('a queued celebration does not open after a block that the socket missed', async () => {
  const { returnToDiscover } = await queueCelebration({ isMatchActive: false, ratingClosed: true });
  await returnToDiscover();
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a queued celebration opens for a pair who rated after an unmatch', async () => {
  const { returnToDiscover } = await queueCelebration({ isMatchActive: false, ratingClosed: false });
  await returnToDiscover();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a queued celebration opens for a match whose rating can no longer be edited', async () => {
  const { returnToDiscover } = await queueCelebration({ isMatchActive: true, ratingClosed: true });
  await returnToDiscover();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a queued celebration waits until the server is reachable', async () => {
  const { server, returnToDiscover } = await queueCelebration({ isMatchActive: true, ratingClosed: false });
  server.reachable = false;
  await returnToDiscover();
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  server.reachable = true;
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a mutual yes that has just arrived opens without a recheck', async () => {
  const { services } = await renderApp({
    handlers: buildHandlers({ isMatchActive: false, ratingClosed: true }),
  });
  await advanceSeconds(1);
  await act(async () => services.realtime.emitter.emitEvent(MUTUAL_YES_EVENT));
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
