import { useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useOutbox } from '@/hooks/useOutbox';
import { api } from '@/store/api';
import { deckInvalidated, matchModalOpened, selectPendingMatchId } from '@/store/deck/slice';
import { sendDeckOperation, swipeOutbox } from '@/store/deck/swipes';
import { runDeckSync } from '@/store/deck/sync';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { getBrowsingRestriction } from '@/utils/browsing';

/** Rechecks the deck when the app enters the foreground, and when a restriction ends. */
function useDeckRevalidation() {
  const dispatch = useAppDispatch();
  const isAppActive = useAppIsActive();
  const canBrowse = getBrowsingRestriction(useMe()) === null;
  useEffect(() => {
    if (isAppActive && canBrowse) dispatch(deckInvalidated());
  }, [isAppActive, canBrowse, dispatch]);
}

/** Refetches `likesLeft` on each clock tick after `likesResetAt`, until the server reports the next day. */
function useLikesReset() {
  const dispatch = useAppDispatch();
  const { likesResetAt } = useMe();
  const now = useNow();
  useEffect(() => {
    if (now >= new Date(likesResetAt)) dispatch(api.util.invalidateTags(['Me']));
  }, [now, likesResetAt, dispatch]);
}

/** Opens the Match Modal only over the tabs, so that a queued like never interrupts a chat or a form. */
function useMatchModal() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const matchId = useAppSelector(selectPendingMatchId);
  useEffect(() => {
    if (!matchId) return;
    const openOverTabs = () => {
      if (navigation.getState().routes.at(-1)?.name !== 'Tabs') return;
      dispatch(matchModalOpened(matchId));
      navigation.navigate('MatchModal', { matchId });
    };
    openOverTabs();
    return navigation.addListener('state', openOverTabs);
  }, [matchId, navigation, dispatch]);
}

/** Keeps the deck filled, and sends queued swipes. */
export function useDeckSync(): void {
  const store = useAppStore();
  useDeckRevalidation();
  useEffect(() => runDeckSync(store), [store]);
  useOutbox(swipeOutbox, sendDeckOperation);
  useLikesReset();
  useMatchModal();
}
