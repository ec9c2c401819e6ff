import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '@/store/events';

interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut';
  /** True after a sign-up whose code was not mailed, until a later code request succeeds. */
  hasCodeDeliveryFailed: boolean;
}

const initialState: SessionState = { status: 'restoring', hasCodeDeliveryFailed: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session) {
      session.status = 'signedIn';
    },
    codeDeliveryReported(session, { payload: isSent }: PayloadAction<boolean>) {
      session.hasCodeDeliveryFailed = !isSent;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (session) => {
      session.status = 'signedOut';
      session.hasCodeDeliveryFailed = false;
    }),
  selectors: {
    selectIsRestored: ({ status }) => status !== 'restoring',
    selectIsSignedIn: ({ status }) => status === 'signedIn',
    selectHasCodeDeliveryFailed: ({ hasCodeDeliveryFailed }) => hasCodeDeliveryFailed,
  },
});

export const { signedIn, codeDeliveryReported } = sessionSlice.actions;
export const { selectIsRestored, selectIsSignedIn, selectHasCodeDeliveryFailed } = sessionSlice.selectors;
