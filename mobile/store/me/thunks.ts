import type { AppThunk } from '@/store/types';
import { meMutationsApi, selectMe } from './api';

/** The server resets daily likes and view counts at midnight in this time zone. */
export const syncTimeZone = (): AppThunk => async (dispatch, getState) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (selectMe(getState())?.settings.timeZone === timeZone) return;
  await dispatch(meMutationsApi.endpoints.updateSettings.initiate({ body: { timeZone } }, { track: false }));
};
