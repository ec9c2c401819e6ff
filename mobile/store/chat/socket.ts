import { reconnected, serverEventReceived } from '@/store/events';
import { meApi } from '@/store/me/api';
import { selectIsSignedIn } from '@/store/session/slice';
import type { AppThunk } from '@/store/types';

/** Dispatches the socket's events to the store. Returns the function that disconnects. */
export const connectSocket =
  (): AppThunk<() => void> =>
  (dispatch, getState, { client, services: { apiUrl, realtime } }) => {
    const unsubscribe = realtime.subscribe({
      onOpen: () => dispatch(reconnected()),
      onEvent: (event) => dispatch(serverEventReceived(event)),
    });
    realtime.connect({
      apiUrl,
      getAccessToken: () => (selectIsSignedIn(getState()) ? client.getAccessToken() : undefined),
      refreshAccessToken: client.refreshAccessToken,
      verifyAccess: () =>
        dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true })),
    });

    return () => {
      unsubscribe();
      realtime.disconnect();
    };
  };
