import { useCallback } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { NoticeTarget } from '@/services/notices/types';

// Returns to the screen if it is already in the stack.
const POP_TO_EXISTING = { pop: true };

/** Returns the function that navigates to the screen of a notice. */
export function useOpenNotice() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ kind, matchId, dateId }: NoticeTarget) => {
      switch (kind) {
        case 'message':
        case 'match':
          if (matchId) navigation.navigate('Chat', { matchId }, POP_TO_EXISTING);
          break;
        case 'view':
        case 'views_daily':
          navigation.navigate('Tabs', { screen: 'Views' }, POP_TO_EXISTING);
          break;
        case 'rating_reminder':
          if (matchId && dateId) navigation.navigate('RateDate', { matchId, dateId }, POP_TO_EXISTING);
          break;
        case 'mutual_yes':
          if (matchId && dateId) navigation.navigate('MutualYes', { matchId, dateId }, POP_TO_EXISTING);
          break;
        case 'moderation':
          navigation.navigate('Tabs', { screen: 'Me' }, POP_TO_EXISTING);
      }
    },
    [navigation],
  );
}
