import { nanoid } from '@reduxjs/toolkit';
import { endpoints, type Notice } from '@second-take/contract';
import type { PushGateway } from '@/services/notices/types';
import { selectOpenConversation } from '@/store/chat/slice';
import { mutualYesReceived } from '@/store/dates/slice';
import { selectMe } from '@/store/me/api';
import type { AppThunk } from '@/store/types';
import { getExcessBanners, isAboutChat, isKindEnabled } from './rules';
import {
  bannerQueued,
  deviceTokenCreated,
  noticesSeen,
  selectBanners,
  selectDeviceToken,
  selectIsSeen,
} from './slice';

export const createPushGateway =
  (): AppThunk<PushGateway> =>
  (_dispatch, _getState, { client, services }) =>
    services.notices.createPushGateway(client, services.realtime);

/** Without a push service, the token is a random identifier of this installation. */
export const getOrCreateDeviceToken = (): AppThunk<string> => (dispatch, getState) =>
  selectDeviceToken(getState()) ?? dispatch(deviceTokenCreated(nanoid())).payload;

export const markNoticesSeen =
  (notices: Notice[]): AppThunk<void> =>
  (dispatch, _getState, { client }) => {
    if (notices.length === 0) return;
    const ids = notices.map(({ id }) => id);
    dispatch(noticesSeen(ids));
    // If this request fails, the server delivers the notices again and `receiveNotice` repeats it.
    void Promise.allSettled([client.callEndpoint(endpoints.markNoticesSeen, { body: { ids } })]);
  };

const showInApp =
  (notice: Notice): AppThunk<void> =>
  (dispatch, getState) => {
    // A mutual yes opens its own screen instead of a banner.
    if (notice.kind === 'mutual_yes') {
      dispatch(markNoticesSeen([notice]));
    } else if (!selectBanners(getState()).some(({ id }) => id === notice.id)) {
      dispatch(bannerQueued(notice));
      dispatch(markNoticesSeen(getExcessBanners(selectBanners(getState()))));
    }
  };

/** Shows `notice` once: as a local notification in the background if possible, otherwise in the app. */
export const receiveNotice =
  (notice: Notice, { isAppActive }: { isAppActive: boolean }): AppThunk =>
  async (dispatch, getState, { services }) => {
    const state = getState();
    const me = selectMe(state);
    if (!me) return;

    const isSuppressed =
      selectIsSeen(state, notice.id) ||
      !isKindEnabled(notice, me.settings) ||
      isAboutChat(notice, selectOpenConversation(state)?.matchId);
    if (isSuppressed) {
      dispatch(markNoticesSeen([notice]));
      return;
    }

    const { kind, dateId, matchId } = notice;
    if (kind === 'mutual_yes' && dateId && matchId) dispatch(mutualYesReceived({ dateId, matchId }));

    const isPresented = !isAppActive && (await services.notices.presentNotice(notice).catch(() => false));
    dispatch(isPresented ? markNoticesSeen([notice]) : showInApp(notice));
  };
