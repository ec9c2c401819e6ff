import { useGetMatchQuery } from '@/store/matches/api';
import { toFailure } from '@/utils/failure';

/** The other member's first photo. A date outlives its match, but the photo does not. */
export function useMatchProfile(matchId: string) {
  const { currentData: match, error } = useGetMatchQuery({ params: { id: matchId } });
  const hasMatchEnded = error !== undefined && toFailure(error).code === 'not_found';
  return { hasMatchEnded, photo: hasMatchEnded ? undefined : match?.profile.photos[0] };
}
