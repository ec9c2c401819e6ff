import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from '@second-take/contract';
import { conversationOpened } from '@/store/chat/slice';
import { isServerEvent } from '@/store/events';
import type { PersistOptions } from '@/store/persistence';

const MAX_SEEN_IDS = 100;

interface NoticesState {
  /** The first one is on screen. */
  banners: Notice[];
  /** Deduplicates a notice that the server delivers again. */
  seenIds: string[];
  deviceToken: string | null;
  permissionRequest: 'notDue' | 'due' | 'done';
}

const initialState: NoticesState = {
  banners: [],
  seenIds: [],
  deviceToken: null,
  permissionRequest: 'notDue',
};

// The server keeps a notice until it is seen, so queued banners are delivered again after a restart.
export const noticesPersistOptions: PersistOptions = { version: 1, blacklist: ['banners'] };

function schedulePermissionRequest(notices: NoticesState) {
  if (notices.permissionRequest === 'notDue') notices.permissionRequest = 'due';
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    bannerQueued(notices, { payload: notice }: PayloadAction<Notice>) {
      notices.banners.push(notice);
    },
    noticesSeen(notices, { payload: ids }: PayloadAction<string[]>) {
      notices.banners = notices.banners.filter(({ id }) => !ids.includes(id));
      notices.seenIds = [...new Set([...notices.seenIds, ...ids])].slice(-MAX_SEEN_IDS);
    },
    deviceTokenCreated(notices, { payload: token }: PayloadAction<string>) {
      notices.deviceToken = token;
    },
    permissionRequested(notices) {
      notices.permissionRequest = 'done';
    },
  },
  // A first match that was made while the app was closed counts when its chat is opened, not at launch.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(isServerEvent('match.new'), conversationOpened), schedulePermissionRequest),
  selectors: {
    selectBanners: ({ banners }) => banners,
    selectIsSeen: ({ seenIds }, noticeId: string) => seenIds.includes(noticeId),
    selectDeviceToken: ({ deviceToken }) => deviceToken,
    selectIsPermissionDue: ({ permissionRequest }) => permissionRequest === 'due',
  },
});

export const { bannerQueued, noticesSeen, deviceTokenCreated, permissionRequested } = noticesSlice.actions;
export const { selectBanners, selectIsSeen, selectDeviceToken, selectIsPermissionDue } =
  noticesSlice.selectors;
