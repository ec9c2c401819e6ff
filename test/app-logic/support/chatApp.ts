import { onTestFinished, vi } from 'vitest';
import { createSocketClient } from '@/services/realtime/socketClient';
import { messageOutbox, sendQueuedMessage } from '@/store/chat/outbox';
import { conversationOpened, selectConversation } from '@/store/chat/slice';
import { connectSocket } from '@/store/chat/socket';
import { CONVERSATIONS_FILTER, matchesApi, NEW_MATCHES_FILTER } from '@/store/matches/api';
import { selectListedMatch } from '@/store/matches/selectors';
import { meApi } from '@/store/me/api';
import { runOutbox } from '@/store/outbox/run';
import { createFakeServer } from '../../mobile/support/fakeServer';
import { buildMe } from './builders';
import { createChatBackend } from './chatBackend';
import { createFakeDevice } from './fakeDevice';
import { startStore } from './startStore';

/** The default is enough for a few socket round trips. */
export const advanceTime = (durationMs = 200) => vi.advanceTimersByTimeAsync(durationMs);

export function createChatEnvironment({ me = buildMe() } = {}) {
  const backend = createChatBackend();
  return {
    backend,
    emitter: backend.emitter,
    server: createFakeServer({ getMe: me, ...backend.handlers }),
    device: createFakeDevice({ signedIn: true }),
  };
}

/** The store with its socket and message outbox running. Requires fake timers. Reuse `environment` for a restart. */
export async function startChatApp(environment = createChatEnvironment()) {
  const realtime = createSocketClient(environment.emitter.transport);
  const app = await startStore({ ...environment.device, apiUrl: 'http://server.invalid', realtime });
  const { store, dispatch } = app;
  dispatch(meApi.endpoints.getMe.initiate());
  dispatch(matchesApi.endpoints.listMatches.initiate(NEW_MATCHES_FILTER));
  dispatch(matchesApi.endpoints.listMatches.initiate(CONVERSATIONS_FILTER));
  const disconnectSocket = dispatch(connectSocket());
  const stopOutbox = runOutbox(store, messageOutbox, sendQueuedMessage);
  await advanceTime();

  async function stopApp() {
    stopOutbox();
    disconnectSocket();
    await app.closeStore();
  }
  onTestFinished(stopApp);

  const getListedMatch = (chat) => selectListedMatch(store.getState(), chat.id);
  return {
    ...environment,
    ...app,
    realtime,
    stopApp,
    restartApp: () => stopApp().then(() => startChatApp(environment)),
    getListedMatch,
    openChat: (chat) => dispatch(conversationOpened(getListedMatch(chat))),
    sendMessage: ({ id: matchId, conversationId }, body) =>
      dispatch(messageOutbox.enqueue({ matchId, conversationId, body })),
    getQueuedMessages: () => messageOutbox.selectEntries(store.getState()),
    getCachedBodies: (chat) =>
      selectConversation(store.getState(), chat.conversationId)?.messages.map(({ body }) => body),
  };
}
