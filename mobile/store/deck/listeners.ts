import type { Me } from '@second-take/contract';
import { api } from '@/store/api';
import { selectIsOnline } from '@/store/connection/slice';
import { isServerEvent } from '@/store/events';
import { meMutationsApi, selectMe } from '@/store/me/api';
import { toastShown } from '@/store/toast/slice';
import type { RegisterListeners, RootState } from '@/store/types';
import { toFailure } from '@/utils/failure';
import { rewindPass, rewindRequested } from './rewind';
import { searchCriteriaChanged } from './slice';
import { swipeOutbox } from './swipes';

const OUTBOX_FLUSH_TIMEOUT_MS = 10_000;

const serializeCriteria = ({ preferences, profile }: Me) => JSON.stringify([preferences, profile.place]);

function haveCriteriaChanged(me: Me | undefined, previousMe: Me | undefined): boolean {
  if (!me || !previousMe || me === previousMe) return false;
  return serializeCriteria(me) !== serializeCriteria(previousMe);
}

const selectIsSendingSwipes = (state: RootState) =>
  selectIsOnline(state) && swipeOutbox.selectEntries(state).length > 0;

export const registerDeckListeners: RegisterListeners = (startListening) => {
  startListening({
    // `Me` has no coordinates, so a move within one city is detected by its mutation.
    predicate: (action, state, previousState) =>
      meMutationsApi.endpoints.setLocation.matchFulfilled(action) ||
      haveCriteriaChanged(selectMe(state), selectMe(previousState)),
    effect(_, { dispatch }) {
      dispatch(searchCriteriaChanged());
    },
  });

  startListening({
    matcher: isServerEvent('deck.stale', 'match.ended'),
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Profile']));
    },
  });

  startListening({
    actionCreator: rewindRequested,
    async effect(_, listener) {
      // Ignores further requests until this one completes.
      listener.unsubscribe();
      try {
        if (selectIsSendingSwipes(listener.getState()))
          await listener.condition(
            (_action, state) => !selectIsSendingSwipes(state),
            OUTBOX_FLUSH_TIMEOUT_MS,
          );
        await listener.dispatch(rewindPass());
      } catch (error) {
        listener.dispatch(toastShown(toFailure(error).message));
      }
      listener.subscribe();
    },
  });
};
