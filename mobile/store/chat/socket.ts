import { reconnected, serverEventReceived } from '@/store/events';
import { meApi } from '@/store/me/api';
import type { AppThunk } from '@/store/types';

/** Dispatches the socket's events to the store. Returns the function that disconnects. */
export const connectSocket =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { client, services: { apiUrl, realtime } }) => {
    const unsubscribe = realtime.subscribe({
      onOpen: () => dispatch(reconnected()),
      onEvent: (event) => dispatch(serverEventReceived(event)),
    });
    realtime.connect({
      apiUrl,
      getAccessToken: client.getAccessToken,
      refreshAccessToken: client.refreshAccessToken,
      verifyAccess: () =>
        dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true })),
    });

    return () => {
      unsubscribe();
      realtime.disconnect();
    };
  };
