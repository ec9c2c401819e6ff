import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `hasNetwork` is what the OS reports. Only a server response sets `online` to true.
  initialState: { online: true, hasNetwork: true },
  reducers: {
    reachabilityChanged(connection, { payload: isReachable }: PayloadAction<boolean>) {
      connection.online = isReachable;
    },
    networkChanged(connection, { payload: hasNetwork }: PayloadAction<boolean>) {
      connection.hasNetwork = hasNetwork;
      connection.online &&= hasNetwork;
    },
  },
  selectors: {
    selectIsOnline: ({ online }) => online,
    selectHasNetwork: ({ hasNetwork }) => hasNetwork,
  },
});

export const { reachabilityChanged, networkChanged } = connectionSlice.actions;
export const { selectIsOnline, selectHasNetwork } = connectionSlice.selectors;
