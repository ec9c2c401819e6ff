import { conversationOpened } from '@/store/chat/slice';
import { memberBlocked } from '@/store/events';
import { matchEnded } from '@/store/matches/events';
import type { RegisterListeners } from '@/store/types';
import { isAboutChat } from './rules';
import { selectBanners } from './slice';
import { markNoticesSeen } from './thunks';

export const registerNoticesListeners: RegisterListeners = (startListening) => {
  startListening({
    actionCreator: conversationOpened,
    async effect({ payload: match }, { dispatch, getState, extra }) {
      dispatch(markNoticesSeen(selectBanners(getState()).filter((notice) => isAboutChat(notice, match.id))));
      await extra.services.notices.dismissNotifications(match.id);
    },
  });

  startListening({
    actionCreator: matchEnded,
    async effect({ payload: { matchId } }, { dispatch, getState, extra }) {
      dispatch(markNoticesSeen(selectBanners(getState()).filter((notice) => notice.matchId === matchId)));
      await extra.services.notices.dismissNotifications(matchId);
    },
  });

  // A view notice has no user id, so any of them may name the blocked member.
  startListening({
    actionCreator: memberBlocked,
    effect(_, { dispatch, getState }) {
      dispatch(markNoticesSeen(selectBanners(getState()).filter(({ kind }) => kind === 'view')));
    },
  });
};
