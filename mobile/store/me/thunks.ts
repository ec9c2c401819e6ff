import type { AppThunk } from '@/store/types';
import { meApi, meMutationsApi, selectMe } from './api';

/** Caches a `GET /me` response that was requested after this call. Rejects if the request fails. */
export const refetchMe = (): AppThunk => async (dispatch) => {
  // RTK Query would deduplicate the refetch against an earlier request that is still pending.
  await dispatch(meApi.util.getRunningQueryThunk('getMe', undefined));
  await dispatch(
    meApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
  ).unwrap();
};

/** The server resets daily likes and view counts at midnight in this time zone. */
export const syncTimeZone = (): AppThunk => async (dispatch, getState) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (selectMe(getState())?.settings.timeZone === timeZone) return;
  await dispatch(meMutationsApi.endpoints.updateSettings.initiate({ body: { timeZone } }, { track: false }));
};
