import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { KeyValueStore } from '@/services/core/types';
import { api } from './api';
import { cachePersistOptions } from './api/cachePersistence';
import { draftsPersistOptions, draftsSlice } from './chat/drafts';
import { chatPersistOptions } from './chat/persistence';
import { chatSlice } from './chat/slice';
import { connectionSlice } from './connection/slice';
import { datesPersistOptions, datesSlice } from './dates/slice';
import { deckPersistOptions, deckSlice } from './deck/slice';
import { devicePersistOptions, deviceSlice } from './device/slice';
import { signedOut } from './events';
import { noticesPersistOptions, noticesSlice } from './notices/slice';
import { outboxPersistOptions, outboxSlice } from './outbox/slice';
import { createSlicePersister } from './persistence';
import { plusPersistOptions, plusSlice } from './plus/slice';
import { sessionSlice } from './session/slice';
import { toastSlice } from './toast/slice';
import { uploadsPersistOptions, uploadsSlice } from './uploads/slice';

const resetOnSignOut =
  <State>(reducer: Reducer<State>): Reducer<State> =>
  (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);

export function createRootReducer(storage: KeyValueStore) {
  const persistSlice = createSlicePersister(storage);
  return combineReducers({
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    toast: toastSlice.reducer,
    device: persistSlice('device', deviceSlice.reducer, devicePersistOptions),
    api: persistSlice(api.reducerPath, api.reducer, cachePersistOptions),
    outbox: persistSlice('outbox', outboxSlice.reducer, outboxPersistOptions),
    deck: persistSlice('deck', resetOnSignOut(deckSlice.reducer), deckPersistOptions),
    chat: persistSlice('chat', resetOnSignOut(chatSlice.reducer), chatPersistOptions),
    plus: persistSlice('plus', resetOnSignOut(plusSlice.reducer), plusPersistOptions),
    drafts: persistSlice('drafts', resetOnSignOut(draftsSlice.reducer), draftsPersistOptions),
    dates: persistSlice('dates', resetOnSignOut(datesSlice.reducer), datesPersistOptions),
    notices: persistSlice('notices', resetOnSignOut(noticesSlice.reducer), noticesPersistOptions),
    uploads: persistSlice('uploads', resetOnSignOut(uploadsSlice.reducer), uploadsPersistOptions),
  });
}
