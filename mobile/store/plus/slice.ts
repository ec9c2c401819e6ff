import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

interface PlusState {
  /** A paid receipt that the server has neither accepted nor rejected. Persisted until it does. */
  pendingReceipt: string | null;
  failureCount: number;
}

const initialState: PlusState = { pendingReceipt: null, failureCount: 0 };

export const plusPersistOptions: PersistOptions = { version: 1, blacklist: ['failureCount'] };

export const plusSlice = createSlice({
  name: 'plus',
  initialState,
  reducers: {
    verificationStarted(state, { payload: receipt }: PayloadAction<string>) {
      state.pendingReceipt = receipt;
    },
    verificationDeferred(state) {
      state.failureCount++;
    },
    verificationEnded: () => initialState,
  },
  selectors: {
    selectPendingReceipt: ({ pendingReceipt }) => pendingReceipt,
    selectVerificationFailureCount: ({ failureCount }) => failureCount,
  },
});

export const { verificationStarted, verificationDeferred, verificationEnded } = plusSlice.actions;
export const { selectPendingReceipt, selectVerificationFailureCount } = plusSlice.selectors;
