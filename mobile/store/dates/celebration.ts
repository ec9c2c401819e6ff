import { endpoints } from '@second-take/contract';
import type { ApiClient } from '@/services/api/client';
import type { AppThunk } from '@/store/types';
import { toFailure } from '@/utils/failure';
import { celebrationRemoved, type Celebration } from './slice';

const MAX_AGE_WITHOUT_RECHECK_MS = 5000;

/** The server never reveals a block. Its visible effects are that rating closes and the match ends. */
async function mayBeBlocked(client: ApiClient, { dateId, matchId }: Celebration): Promise<boolean> {
  try {
    await client.callEndpoint(endpoints.getMatch, { params: { id: matchId } });
    return false;
  } catch (error) {
    if (toFailure(error).code !== 'not_found') throw error;
  }
  const { items } = await client.callEndpoint(endpoints.listDates, { query: { matchId } });
  return items.find(({ id }) => id === dateId)?.ratingClosed ?? true;
}

/**
 * Resolves to whether `celebration` may open now. The socket may have missed a `match.ended` event
 * while it was queued, in which case it is removed.
 */
export const confirmCelebration =
  (celebration: Celebration): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { client }) => {
    if (Date.now() - celebration.receivedAtMs <= MAX_AGE_WITHOUT_RECHECK_MS) return true;
    try {
      if (!(await mayBeBlocked(client, celebration))) return true;
      dispatch(celebrationRemoved(celebration));
    } catch {
      // After a failed request, `celebration` stays queued for the next attempt.
    }
    return false;
  };
