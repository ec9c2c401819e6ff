import { selectOutboxEntries } from '@/store/outbox/slice';
import type { RootState } from '@/store/types';
import { formatCount } from '@/utils/text';

/** What a sign-out would discard, such as "2 messages, 1 swipe". Empty when everything is sent. */
export function selectUnsentSummary(state: RootState): string {
  const countEntries = (kind: string) =>
    selectOutboxEntries(state).filter((entry) => entry.kind === kind).length;
  const counts = { message: countEntries('message'), swipe: countEntries('swipe') };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
