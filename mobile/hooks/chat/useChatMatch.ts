import { selectHasMatchEnded } from '@/store/chat/slice';
import { useAppSelector } from '@/store/hooks';
import { useGetMatchQuery } from '@/store/matches/api';
import { selectListedMatch } from '@/store/matches/selectors';

/** Prefers the copy in the match lists, which is available offline and has the current `lastMessage`. */
export function useChatMatch(matchId: string) {
  const query = useGetMatchQuery({ params: { id: matchId } });
  const listedMatch = useAppSelector((state) => selectListedMatch(state, matchId));
  // Undoing a suspension restores an ended match, which is then listed again.
  const hasEnded = useAppSelector((state) => selectHasMatchEnded(state, matchId)) && !listedMatch;
  return { query: { ...query, currentData: listedMatch ?? query.currentData }, hasEnded };
}
