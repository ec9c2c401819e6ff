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
    async effect({ payload: match }, listener) {
      listener.dispatch(
        markNoticesSeen(selectBanners(listener.getState()).filter((notice) => isAboutChat(notice, match.id))),
      );
      await listener.extra.services.notices.dismissNotifications(match.id);
    },
  });

  startListening({
    actionCreator: matchEnded,
    async effect({ payload: { matchId } }, listener) {
      listener.dispatch(
        markNoticesSeen(selectBanners(listener.getState()).filter((notice) => notice.matchId === matchId)),
      );
      await listener.extra.services.notices.dismissNotifications(matchId);
    },
  });

  // A view notice has no user id, so any of them may name the blocked member.
  startListening({
    actionCreator: memberBlocked,
    effect(_, listener) {
      listener.dispatch(
        markNoticesSeen(selectBanners(listener.getState()).filter(({ kind }) => kind === 'view')),
      );
    },
  });
};
