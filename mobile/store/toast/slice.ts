import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  message: string;
  tone: 'info' | 'success' | 'error';
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (message: string, tone: Toast['tone'] = 'info') => ({ payload: { message, tone } }),
      reducer: (_, { payload }: PayloadAction<Toast>) => ({ current: payload }),
    },
    toastExpired: () => initialState,
  },
  selectors: { selectToast: ({ current }) => current },
});

export const { toastShown, toastExpired } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
