import { beforeEach, describe, expect, test, vi } from 'vitest';
import { draftChanged } from '@/store/chat/drafts';
import { enqueueDraft } from '@/store/chat/outbox';
import { fetchOlderMessages } from '@/store/chat/history';
import { markConversationRead } from '@/store/chat/receipts';
import { conversationOpened, pageLoaded, selectIsTyping } from '@/store/chat/slice';
import { buildTimeline } from '@/store/chat/timeline';
import { memberBlocked, signedOut } from '@/store/events';
import { matchesApi } from '@/store/matches/api';
import { refetchMatchLists } from '@/store/matches/cacheUpdates';
import { selectMatchesWithMessages, selectNewMatches, selectUnreadTotal } from '@/store/matches/selectors';
import { buildId, buildMatch } from './support/builders';
import { advanceTime, createChatEnvironment, startChatApp } from './support/chatApp';
import { buildMessage } from './support/chatBackend';

vi.useFakeTimers();
beforeEach(() => void vi.clearAllTimers());

const getNames = (matches) => matches.map(({ profile }) => profile.displayName);
const buildMessages = (count, overrides?) =>
  Array.from({ length: count }, (_, index) => buildMessage(index + 1, overrides));

describe('match lists', () => {
  test('a first message moves a new match to the top of the conversations', async () => {
    const { backend, select } = await startChatApp();

    backend.sendIncomingMessage(backend.maya, 'Hello');
    backend.sendIncomingMessage(backend.noor, 'Hello');
    await advanceTime();

    expect(getNames(select(selectMatchesWithMessages))).toEqual(['Noor', 'Maya']);
    expect(select(selectNewMatches)).toEqual([]);
  });

  test('a message that arrives during a list request is still counted', async () => {
    const { backend, server, dispatch, select } = await startChatApp();
    server.handlers.listMatches = (request) => {
      const reply = backend.handlers.listMatches(request);
      return new Promise((resolve) => setTimeout(() => resolve(reply), 100));
    };

    dispatch(refetchMatchLists());
    await advanceTime(10);
    backend.sendIncomingMessage(backend.maya, 'Hello');
    await advanceTime(1000);

    expect(select(selectUnreadTotal)).toBe(1);
  });

  test('reading on another device lowers the unread total', async () => {
    const { backend, emitter, select } = await startChatApp();
    for (const body of ['One', 'Two', 'Three']) backend.sendIncomingMessage(backend.maya, body);

    emitter.emitEvent({ type: 'conversation.read', conversationId: backend.maya.conversationId, upTo: 2 });
    await advanceTime();

    expect(select(selectUnreadTotal)).toBe(1);
  });

  test('the typing indicator expires 5 s after the last event', async () => {
    const { backend, emitter, select } = await startChatApp();
    const { conversationId } = backend.maya;
    const isTyping = () => select((state) => selectIsTyping(state, conversationId));
    emitter.emitEvent({ type: 'typing', conversationId });
    await advanceTime(3000);
    emitter.emitEvent({ type: 'typing', conversationId });

    await advanceTime(4900);
    expect(isTyping()).toBe(true);
    await advanceTime(200);
    expect(isTyping()).toBe(false);
  });
});

describe('receipts', () => {
  test('messages that arrived while the app was closed are confirmed as delivered', async () => {
    const environment = createChatEnvironment();
    environment.backend.maya.messages = buildMessages(2);

    const { emitter } = await startChatApp(environment);

    expect(emitter.getReceivedEvents('delivered').at(-1)).toMatchObject({ upTo: 2 });
  });

  test('a read receipt is resent after reconnecting', async () => {
    const { backend, emitter, dispatch, openChat } = await startChatApp();
    backend.sendIncomingMessage(backend.maya, 'Hello');
    await advanceTime();
    openChat(backend.maya);

    emitter.dropConnection();
    dispatch(markConversationRead(backend.maya.conversationId, 1));
    await advanceTime();

    expect(backend.maya.ownReadUpTo).toBe(1);
  });
});

describe('history', () => {
  async function reconnectAfterMissing(messageCount) {
    const app = await startChatApp();
    app.openChat(app.backend.maya);
    app.backend.sendIncomingMessage(app.backend.maya, 'Message 1');
    await advanceTime();
    app.backend.maya.messages = buildMessages(1 + messageCount);
    app.emitter.dropConnection();
    await advanceTime();
    return app;
  }

  test('missed messages are fetched by number', async () => {
    const { backend, server, getCachedBodies } = await reconnectAfterMissing(2);
    expect(server.getRequests('listMessages').at(-1).query).toEqual({ after: '1' });
    expect(getCachedBodies(backend.maya)).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  test('after a gap of several pages, paging continues back from the latest page', async () => {
    const { backend, dispatch, getCachedBodies } = await reconnectAfterMissing(500);
    await dispatch(fetchOlderMessages(backend.maya.conversationId));
    expect(getCachedBodies(backend.maya)).toEqual(backend.maya.messages.slice(-100).map(({ body }) => body));
  });

  test('a skipped message number is fetched without a reconnect', async () => {
    const { backend, getCachedBodies } = await reconnectAfterMissing(0);

    backend.maya.messages.push(buildMessage(2));
    backend.sendIncomingMessage(backend.maya, 'Message 3');
    await advanceTime();

    expect(getCachedBodies(backend.maya)).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  test('persisted history stays under the 2 MB that Android can read', async () => {
    const { device, dispatch, stopApp } = await startChatApp();
    for (let index = 0; index < 20; index++) {
      const conversationId = buildId(300 + index);
      const items = buildMessages(200, { conversationId, body: '語'.repeat(1000) });
      dispatch(conversationOpened(buildMatch({ conversationId })));
      dispatch(pageLoaded({ conversationId, items, deliveredUpTo: 0, readUpTo: 0 }));
    }

    await stopApp();

    const persisted = device.storage.values.get('persist:chat');
    expect(persisted).toContain(buildId(319));
    expect(Buffer.byteLength(persisted)).toBeLessThan(2_000_000);
  });

  test.each([
    [
      'a match.ended event',
      ({ backend, emitter }) => emitter.emitEvent({ type: 'match.ended', matchId: backend.maya.id }),
    ],
    ['a block', ({ backend, dispatch }) => dispatch(memberBlocked(backend.maya.profile))],
    [
      'a 404 for the match',
      ({ backend, dispatch }) =>
        dispatch(
          matchesApi.endpoints.getMatch.initiate({ params: { id: backend.maya.id } }, { forceRefetch: true }),
        ),
    ],
    ['signing out', ({ dispatch }) => dispatch(signedOut('user'))],
  ])('%s erases the messages, queue and draft from storage', async (_, endChat) => {
    const app = await startChatApp();
    const { backend, device, dispatch } = app;
    app.openChat(backend.maya);
    backend.sendIncomingMessage(backend.maya, 'Private message');
    dispatch(matchesApi.endpoints.getMatch.initiate({ params: { id: backend.maya.id } }));
    backend.acksToDrop = Infinity;
    app.sendMessage(backend.maya, 'Private reply');
    dispatch(draftChanged({ matchId: backend.maya.id, text: 'Private draft' }));
    await advanceTime();

    backend.chats = [backend.noor];
    endChat(app);
    await advanceTime();

    expect([...device.storage.values.values()].join()).not.toContain('Private');
  });
});

describe('after an outage in which a match ended', () => {
  async function getStoredTextAfterOutage() {
    const { backend, device, emitter, dispatch, openChat } = await startChatApp();
    for (const chat of backend.chats) {
      openChat(chat);
      backend.sendIncomingMessage(chat, `Message from ${chat.profile.displayName}`);
      dispatch(draftChanged({ matchId: chat.id, text: `Draft to ${chat.profile.displayName}` }));
    }
    await advanceTime();

    backend.chats = [backend.noor];
    emitter.dropConnection();
    await advanceTime();
    return [...device.storage.values.values()].join();
  }

  test('its messages and draft are erased from storage', async () => {
    expect(await getStoredTextAfterOutage()).not.toContain('Maya');
  });

  test('the draft of another match is kept', async () => {
    expect(await getStoredTextAfterOutage()).toContain('Draft to Noor');
  });
});

test('a double tap on Send queues the draft once', async () => {
  const { backend, dispatch, getQueuedMessages } = await startChatApp();
  dispatch(draftChanged({ matchId: backend.maya.id, text: 'Hello' }));

  dispatch(enqueueDraft(backend.maya));
  dispatch(enqueueDraft(backend.maya));

  expect(getQueuedMessages()).toHaveLength(1);
});

describe('timeline', () => {
  const buildConversation = (messages, cursors = {}) => ({
    messages,
    deliveredUpTo: 0,
    readUpTo: 0,
    ...cursors,
  });
  const toInstant = (localTime) => new Date(localTime).toISOString();
  const getTypes = (items) => items.map(({ type }) => type);

  test('a separator starts each local day', () => {
    const localTimes = ['2027-01-07T23:58', '2027-01-07T23:59', '2027-01-08T00:01'];
    const messages = localTimes.map((time, index) => buildMessage(index + 1, { sentAt: toInstant(time) }));
    expect(getTypes(buildTimeline(buildConversation(messages), [], []))).toEqual([
      'separator',
      'message',
      'message',
      'separator',
      'message',
    ]);
  });

  test('a date appears where it was logged', () => {
    const messages = [
      buildMessage(1, { sentAt: toInstant('2027-01-07T12:00') }),
      buildMessage(2, { sentAt: toInstant('2027-01-07T12:10') }),
    ];
    const date = { id: buildId(500), createdAt: toInstant('2027-01-07T12:05') };
    expect(getTypes(buildTimeline(buildConversation(messages), [], [date]))).toEqual([
      'separator',
      'message',
      'date',
      'message',
    ]);
  });

  test.each([
    ['sent', { deliveredUpTo: 1, readUpTo: 1 }],
    ['delivered', { deliveredUpTo: 2, readUpTo: 1 }],
    ['read', { deliveredUpTo: 2, readUpTo: 2 }],
  ])('only my latest message shows %s', (expectedStatus, cursors) => {
    const messages = [buildMessage(1, { tempId: 'a' }), buildMessage(2, { tempId: 'b' }), buildMessage(3)];
    const items = buildTimeline(buildConversation(messages, cursors), [], []);
    expect(items.filter(({ status }) => status)).toMatchObject([{ id: 'b', status: expectedStatus }]);
  });
});
