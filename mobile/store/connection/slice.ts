import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `hasNetwork` is what the OS reports. Only a server response sets `isOnline` to true.
  initialState: { isOnline: true, hasNetwork: true },
  reducers: {
    reachabilityChanged(connection, { payload: isReachable }: PayloadAction<boolean>) {
      connection.isOnline = isReachable;
    },
    networkChanged(connection, { payload: hasNetwork }: PayloadAction<boolean>) {
      connection.hasNetwork = hasNetwork;
      connection.isOnline &&= hasNetwork;
    },
  },
  selectors: {
    selectIsOnline: ({ isOnline }) => isOnline,
    selectHasNetwork: ({ hasNetwork }) => hasNetwork,
  },
});

export const { reachabilityChanged, networkChanged } = connectionSlice.actions;
export const { selectIsOnline, selectHasNetwork } = connectionSlice.selectors;
