import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '@/store/events';

interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut';
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session) {
      session.status = 'signedIn';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (session) => {
      session.status = 'signedOut';
    }),
  selectors: {
    selectIsRestored: ({ status }) => status !== 'restoring',
    selectIsSignedIn: ({ status }) => status === 'signedIn',
  },
});

export const { signedIn } = sessionSlice.actions;
export const { selectIsRestored, selectIsSignedIn } = sessionSlice.selectors;
