import { buildCard, buildId, buildMatch, buildMe } from './builders';
import { createSocketEmitter } from './socketEmitter';

const PAGE_SIZE = 50;
const NOT_FOUND_REPLY = { error: { code: 'not_found', message: 'This chat isn’t available any more.' } };

export const buildNotice = (overrides = {}) => ({
  id: buildId(700),
  kind: 'message',
  title: 'Maya',
  body: 'Sent you a message.',
  matchId: buildId(100),
  dateId: null,
  createdAt: new Date().toISOString(),
  ...overrides,
});

export const buildMessage = (seq, overrides = {}) => ({
  id: buildId(10_000 + seq),
  conversationId: buildId(200),
  seq,
  senderId: buildId(2),
  body: `Message ${seq}`,
  sentAt: new Date().toISOString(),
  state: 'sent',
  ...overrides,
});

const buildChat = (displayName, index) => ({
  ...buildMatch({
    id: buildId(100 + index),
    conversationId: buildId(200 + index),
    profile: buildCard({ userId: buildId(2 + index), displayName }),
  }),
  messages: [],
  ownReadUpTo: 0,
});

export const toMatch = ({ messages, ownReadUpTo, ...match }) => ({
  ...match,
  lastMessage: messages.at(-1) ?? null,
  unreadCount: messages.filter(({ seq, tempId }) => seq > ownReadUpTo && !tempId).length,
});

function storeMessage({ conversationId, messages }, fields) {
  messages.push(buildMessage(messages.length + 1, { conversationId, ...fields }));
  return messages.at(-1);
}

/** An in-memory chat server for one member who has matched with Maya and Noor. Pass `handlers` to `createFakeServer`. */
export function createChatBackend() {
  const emitter = createSocketEmitter();
  const [maya, noor] = ['Maya', 'Noor'].map(buildChat);
  const findChat = (id) => backend.chats.find((chat) => chat.id === id || chat.conversationId === id);

  function handleSend({ tempId, conversationId, body }) {
    const error = backend.sendErrors.shift();
    if (error) return emitter.emitEvent({ type: 'message.ack', tempId, id: null, state: 'failed', error });

    const chat = findChat(conversationId);
    const message =
      chat.messages.find((stored) => stored.tempId === tempId) ??
      storeMessage(chat, { senderId: buildMe().id, tempId, body });
    if (backend.acksToDrop > 0) backend.acksToDrop--;
    else emitter.emitEvent({ type: 'message.ack', tempId, id: message.id, state: 'sent', message });
  }

  emitter.onClientEvent = (event) => {
    const chat = findChat(event.conversationId);
    if (event.type === 'message.send') handleSend(event);
    if (event.type === 'read' && chat) chat.ownReadUpTo = Math.max(chat.ownReadUpTo, event.upTo);
  };

  const backend = {
    emitter,
    maya,
    noor,
    chats: [maya, noor],
    /** Each `message.send` takes the first of these as its error. */
    sendErrors: [],
    acksToDrop: 0,
    sendIncomingMessage(chat, body) {
      const message = storeMessage(chat, { senderId: chat.profile.userId, body });
      emitter.emitEvent({ type: 'message.new', message });
    },
    handlers: {
      listMatches({ query }) {
        const matches = backend.chats.map(toMatch);
        return {
          items: matches.filter(({ lastMessage }) => (lastMessage === null) === (query.only === 'new')),
          nextCursor: null,
          unreadTotal: matches.reduce((total, { unreadCount }) => total + unreadCount, 0),
        };
      },
      getMatch: ({ params }) => (findChat(params.id) ? toMatch(findChat(params.id)) : NOT_FOUND_REPLY),
      listMessages({ params, query: { after, before = Infinity } }) {
        const range = findChat(params.id).messages.filter(
          ({ seq }) => seq > Number(after ?? 0) && seq < Number(before),
        );
        const items = after === undefined ? range.slice(-PAGE_SIZE) : range.slice(0, PAGE_SIZE);
        return { items, hasMore: range.length > PAGE_SIZE, deliveredUpTo: 0, readUpTo: 0 };
      },
      markNoticesSeen: undefined,
    },
  };
  return backend;
}
