import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildId } from '../app-logic/support/builders';
import { buildMessage, buildNotice, createChatBackend, toMatch } from '../app-logic/support/chatBackend';
import { createFakeNotices } from '../app-logic/support/fakeNotices';
import { createFakeRealtime } from './support/realtime';
import { renderApp } from './support/renderApp';

const advanceTime = (durationMs = 200) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setAppState(state) {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

async function renderChatApp(services = {}) {
  const backend = createChatBackend();
  backend.maya.messages.push(buildMessage(1, { body: 'Hello' }));
  const app = await renderApp({
    handlers: backend.handlers,
    services: { realtime: createFakeRealtime(backend.emitter), ...services },
  });
  await advanceTime();
  return { ...app, backend, notices: app.services.notices };
}

async function openMayaChat() {
  const app = await renderChatApp();
  await app.user.press(await screen.findByLabelText('Chats, 1 unread'));
  await app.user.press(await screen.findByLabelText(/^Maya, 1 unread/));
  await screen.findByLabelText('Maya: Hello');
  await advanceTime();
  return app;
}

async function sendMessage(user, body) {
  fireEvent.changeText(screen.getByLabelText('Message Maya'), body);
  await user.press(screen.getByLabelText('Send'));
}

test('older conversations are loaded in pages', async () => {
  const [maya, noor] = createChatBackend().chats.map((chat) =>
    toMatch({ ...chat, messages: [buildMessage(1)] }),
  );
  function listMatches({ query }) {
    if (query.only === 'new') return { items: [], nextCursor: null, unreadTotal: 2 };
    return query.cursor
      ? { items: [noor], nextCursor: null, unreadTotal: 2 }
      : { items: [maya], nextCursor: 'second-page', unreadTotal: 2 };
  }
  const { user } = await renderApp({ handlers: { listMatches } });
  await user.press(await screen.findByLabelText('Chats, 2 unread'));

  await user.press(await screen.findByRole('button', { name: 'Show older chats', busy: false }));

  expect(await screen.findByText('Noor')).toBeOnTheScreen();
});

describe('composer', () => {
  test.each([
    ['a blank', ' \n '],
    ['an over-long', 'a'.repeat(1001)],
  ])('%s message is not sent, and stays in the composer', async (_, body) => {
    const { user } = await openMayaChat();
    await sendMessage(user, body);
    expect(screen.getByLabelText('Send')).toBeDisabled();
    expect(screen.getByLabelText('Message Maya')).toHaveProp('value', body);
  });

  test('several keystrokes send one typing event', async () => {
    const { backend } = await openMayaChat();
    for (const text of ['H', 'He', 'Hey']) fireEvent.changeText(screen.getByLabelText('Message Maya'), text);
    await advanceTime();
    expect(backend.emitter.getReceivedEvents('typing')).toHaveLength(1);
  });
});

describe('a message that was not sent', () => {
  async function sendRejectedMessage() {
    const app = await openMayaChat();
    app.backend.sendErrors.push({ code: 'invalid', message: 'Invalid.' });
    await sendMessage(app.user, 'Coffee?');
    await screen.findByText(/Tap to retry/);
    return app;
  }

  test('is sent by “Tap to retry”', async () => {
    const { backend, user } = await sendRejectedMessage();
    await user.press(screen.getByText(/Tap to retry/));
    await waitFor(() => expect(backend.maya.messages.at(-1).body).toBe('Coffee?'));
  });

  test('can be discarded', async () => {
    const { user } = await sendRejectedMessage();
    await user.press(screen.getByLabelText('Discard message'));
    expect(screen.queryByText('Coffee?')).toBeNull();
  });
});

describe('background and foreground', () => {
  test('a message that arrives in the background is read only on return', async () => {
    const { backend } = await openMayaChat();
    setAppState('background');
    backend.sendIncomingMessage(backend.maya, 'Are you there?');
    await advanceTime();
    expect(backend.maya.ownReadUpTo).toBe(1);

    setAppState('active');

    await waitFor(() => expect(backend.maya.ownReadUpTo).toBe(2));
  });

  test('returning to the foreground pings the socket', async () => {
    const { backend } = await renderChatApp();
    setAppState('background');
    setAppState('active');
    await advanceTime();
    expect(backend.emitter.getReceivedEvents('ping')).toHaveLength(1);
  });
});

describe('notices', () => {
  test('the device token is registered', async () => {
    const { notices } = await renderChatApp();
    expect(notices.registeredTokens).toEqual([expect.any(String)]);
  });

  test('permission is requested at the first match, and only then', async () => {
    const { backend, notices } = await renderChatApp();
    expect(notices.permissionRequestCount).toBe(0);

    for (const chat of backend.chats) {
      backend.emitter.emitEvent({ type: 'match.new', match: toMatch(chat) });
      await advanceTime();
      expect(notices.permissionRequestCount).toBe(1);
    }
  });

  test('a view banner opens the Views tab', async () => {
    const { notices, user } = await renderChatApp();
    act(() =>
      notices.fireNotification(buildNotice({ kind: 'view', title: 'New profile view', matchId: null })),
    );
    await user.press(await screen.findByText('New profile view'));
    expect(screen.getByLabelText('Views')).toBeSelected();
  });

  test('tapping a rating reminder opens Rate Your Date', async () => {
    const { backend, notices, server } = await renderChatApp();
    const scheduledAt = new Date(Date.now() - 13 * 3_600_000).toISOString();
    const date = {
      id: buildId(500),
      matchId: backend.maya.id,
      withName: 'Maya',
      scheduledAt,
      myAnswer: null,
      editableUntil: null,
    };
    server.handlers.listDates = { items: [date], nextCursor: null };

    act(() => notices.tapNotification({ kind: 'rating_reminder', matchId: date.matchId, dateId: date.id }));

    expect(await screen.findByText('Would you date them again?')).toBeOnTheScreen();
  });

  test('the notification that launched the app opens its chat', async () => {
    const subscribeToTaps = jest.fn().mockImplementationOnce((onTap) => onTap(buildNotice()));
    await renderChatApp({ notices: { ...createFakeNotices(), subscribeToTaps } });
    expect(await screen.findByLabelText('Maya: Hello')).toBeOnTheScreen();
  });
});
