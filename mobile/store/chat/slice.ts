import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Match, Message } from '@second-take/contract';
import { isServerEvent } from '@/store/events';
import { matchEnded } from '@/store/matches/events';
import { isOwnMessage, mergeMessages, type ReceiptCursors } from '@/utils/messageHistory';

export interface Conversation extends ReceiptCursors {
  id: string;
  matchId: string;
  /** Ordered by `seq`. A gap exists only until `fetchMissedMessages` fills it. */
  messages: Message[];
  /** How far I have read. After reading offline, this is ahead of the server. */
  ownReadUpTo: number;
}

interface ChatState {
  /** Conversations opened on this device, most recently opened first. */
  conversations: Conversation[];
  openConversationId: string | null;
  typingConversationIds: string[];
  endedMatchIds: string[];
}

type PageAction = PayloadAction<ReceiptCursors & { conversationId: string; items: Message[] }>;

const initialState: ChatState = {
  conversations: [],
  openConversationId: null,
  typingConversationIds: [],
  endedMatchIds: [],
};

const findConversation = ({ conversations }: ChatState, conversationId: string | null) =>
  conversations.find(({ id }) => id === conversationId);

function addMessages(conversation: Conversation, messages: Message[]) {
  conversation.messages = mergeMessages(current(conversation).messages, messages);
}

function advanceCursors(conversation: Conversation, { deliveredUpTo, readUpTo }: ReceiptCursors) {
  conversation.deliveredUpTo = Math.max(conversation.deliveredUpTo, deliveredUpTo);
  conversation.readUpTo = Math.max(conversation.readUpTo, readUpTo);
}

function clearTyping(chat: ChatState, conversationId: string) {
  chat.typingConversationIds = chat.typingConversationIds.filter((id) => id !== conversationId);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    conversationOpened(chat, { payload: match }: PayloadAction<Match>) {
      const { id: matchId, conversationId: id, lastMessage } = match;
      const cached = findConversation(current(chat), id);
      const messages = mergeMessages(cached?.messages ?? [], lastMessage ? [lastMessage] : []);
      const opened = { id, matchId, deliveredUpTo: 0, readUpTo: 0, ownReadUpTo: 0, ...cached, messages };
      chat.conversations = [opened, ...chat.conversations.filter((other) => other.id !== id)];
      chat.openConversationId = id;
    },
    conversationClosed(chat, { payload: conversationId }: PayloadAction<string>) {
      if (chat.openConversationId === conversationId) chat.openConversationId = null;
    },
    conversationRead(chat, { payload }: PayloadAction<{ conversationId: string; upTo: number }>) {
      const conversation = findConversation(chat, payload.conversationId);
      if (conversation) conversation.ownReadUpTo = Math.max(conversation.ownReadUpTo, payload.upTo);
    },
    /** A stored message from the socket: the other member's, or my own. */
    messageReceived(chat, { payload: message }: PayloadAction<Message>) {
      const conversation = findConversation(chat, message.conversationId);
      if (conversation) addMessages(conversation, [message]);
      if (!isOwnMessage(message)) clearTyping(chat, message.conversationId);
    },
    pageLoaded(chat, { payload: page }: PageAction) {
      const conversation = findConversation(chat, page.conversationId);
      if (!conversation) return;
      addMessages(conversation, page.items);
      advanceCursors(conversation, page);
    },
    historyTruncated(chat, { payload }: PayloadAction<{ conversationId: string; firstSeq: number }>) {
      const conversation = findConversation(chat, payload.conversationId);
      if (conversation)
        conversation.messages = conversation.messages.filter(({ seq }) => seq >= payload.firstSeq);
    },
    typingExpired: (chat, { payload: conversationId }: PayloadAction<string>) =>
      clearTyping(chat, conversationId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(matchEnded, (chat, { payload: { matchId } }) => {
        chat.conversations = chat.conversations.filter((conversation) => conversation.matchId !== matchId);
        if (!chat.endedMatchIds.includes(matchId)) chat.endedMatchIds.push(matchId);
      })
      .addMatcher(isServerEvent('message.state'), (chat, { payload: { conversationId, state, upTo } }) => {
        const conversation = findConversation(chat, conversationId);
        if (conversation)
          advanceCursors(conversation, { deliveredUpTo: upTo, readUpTo: state === 'read' ? upTo : 0 });
      })
      .addMatcher(isServerEvent('typing'), ({ typingConversationIds }, { payload: { conversationId } }) => {
        if (!typingConversationIds.includes(conversationId)) typingConversationIds.push(conversationId);
      }),
  selectors: {
    selectConversations: ({ conversations }) => conversations,
    selectConversation: findConversation,
    selectOpenConversation: (chat) => findConversation(chat, chat.openConversationId),
    selectIsTyping: (chat, conversationId: string) => chat.typingConversationIds.includes(conversationId),
    selectHasMatchEnded: (chat, matchId: string) => chat.endedMatchIds.includes(matchId),
  },
});

export const {
  conversationOpened,
  conversationClosed,
  conversationRead,
  messageReceived,
  pageLoaded,
  historyTruncated,
  typingExpired,
} = chatSlice.actions;
export const {
  selectConversations,
  selectConversation,
  selectOpenConversation,
  selectIsTyping,
  selectHasMatchEnded,
} = chatSlice.selectors;
