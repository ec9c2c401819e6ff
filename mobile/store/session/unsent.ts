import { messageOutbox } from '@/store/chat/outbox';
import { selectQueuedSwipeCount } from '@/store/deck/swipes';
import type { RootState } from '@/store/types';
import { selectUnfinishedUploads } from '@/store/uploads/selectors';
import { formatCount } from '@/utils/text';

/** What a sign-out would discard, such as "2 messages, 1 swipe". Empty when everything is sent. */
export function selectUnsentSummary(state: RootState): string {
  const counts = {
    message: messageOutbox.selectEntries(state).length,
    swipe: selectQueuedSwipeCount(state),
    // An upload with a `mediaId` has already reached the server.
    upload: selectUnfinishedUploads(state).filter(({ mediaId }) => mediaId === undefined).length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
