import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMe } from '../app-logic/support/builders';
import { buildErrorReply } from './support/fakeServer';
import { renderApp } from './support/renderApp';

const areTabsVisible = () => screen.queryByLabelText('Discover') !== null;

test('a member gets the four tabs', async () => {
  const { user } = await renderApp();
  expect(await screen.findByLabelText('Discover')).toBeSelected();

  for (const tab of ['Views', 'Chats', 'Me']) {
    await user.press(screen.getByLabelText(tab));
    expect(screen.getAllByLabelText(tab).at(-1)).toBeSelected();
  }
});

test.each([
  ['unconfirmed', { confirmed: false }],
  ['suspended', { status: 'suspended', suspensionReason: 'fake' }],
  ['half-way through setup', { setupStep: 'bio' }],
])('someone %s does not get the tabs', async (_, overrides) => {
  const { services } = await renderApp({ me: buildMe(overrides) });
  await waitFor(() => expect(services.storage.values.get('persist:api')).toContain('ana@example.com'));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  expect(areTabsVisible()).toBe(false);
});

test('when /me fails, the member is told why and can try again', async () => {
  const { server, user } = await renderApp({
    handlers: { getMe: buildErrorReply('unavailable', 'Back in a minute.') },
  });
  expect(await screen.findByText('Back in a minute.')).toBeOnTheScreen();

  server.handlers.getMe = buildMe();
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(areTabsVisible()).toBe(true));
});

test('offline, a banner shows above the app, and goes by itself when the server answers', async () => {
  const { server, services } = await renderApp();
  await screen.findByLabelText('Discover');
  const requestCount = server.getRequests('getMe').length;

  server.reachable = false;
  act(() => services.setNetwork(false));
  await act(() => jest.advanceTimersByTimeAsync(1500));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(areTabsVisible()).toBe(true);

  server.reachable = true;
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull());
  await waitFor(() => expect(server.getRequests('getMe').length).toBeGreaterThan(requestCount));
});

test('a member whose sign-in was ended is told so', async () => {
  await renderApp({
    handlers: { getMe: buildErrorReply('signed_out'), refresh: buildErrorReply('signed_out') },
  });
  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(areTabsVisible()).toBe(false);
});
