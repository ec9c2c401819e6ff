import { api } from '@/store/api';
import { isServerEvent, memberBlocked } from '@/store/events';
import type { RegisterListeners } from '@/store/types';
import { viewsApi } from './api';

// After `match.ended`, `matches.restored` or `deck.stale`, a viewer's visibility or `matchId` may have changed.
const isViewsInvalidation = (action: unknown) =>
  isServerEvent('view.new', 'match.ended', 'matches.restored', 'deck.stale')(action) ||
  (isServerEvent('notice.new')(action) && action.payload.notice.kind === 'views_daily');

export const registerViewsListeners: RegisterListeners = (startListening) => {
  startListening({
    predicate: isViewsInvalidation,
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Views']));
    },
  });

  // A count without viewers means that the subscription has expired since `GET /me` was cached.
  startListening({
    matcher: viewsApi.endpoints.listViews.matchFulfilled,
    effect({ payload: { pages } }, { dispatch }) {
      const isLocked = pages.some(({ count, items }) => count > 0 && items.length === 0);
      if (isLocked) dispatch(api.util.invalidateTags(['Me']));
    },
  });

  startListening({
    actionCreator: memberBlocked,
    effect({ payload: { userId } }, { dispatch }) {
      dispatch(
        viewsApi.util.updateQueryData('listViews', undefined, ({ pages }) => {
          for (const page of pages)
            page.items = page.items.filter(({ profile }) => profile.userId !== userId);
        }),
      );
    },
  });
};
