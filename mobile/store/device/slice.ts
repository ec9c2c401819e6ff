import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Scheme } from '@/constants/colors';
import type { PersistOptions } from '@/store/persistence';

/** Per-device preferences. They are kept across sign-outs. */
interface DevicePreferences {
  theme: Scheme | 'system';
  autoplay: boolean;
  sound: boolean;
}

const initialState: DevicePreferences = { theme: 'dark', autoplay: true, sound: false };

// Every launch starts muted.
export const devicePersistOptions: PersistOptions = { version: 1, blacklist: ['sound'] };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    devicePreferencesChanged: (device, { payload }: PayloadAction<Partial<DevicePreferences>>) => ({
      ...device,
      ...payload,
    }),
  },
  selectors: {
    selectTheme: ({ theme }) => theme,
    selectAutoplay: ({ autoplay }) => autoplay,
    selectSound: ({ sound }) => sound,
  },
});

export const { devicePreferencesChanged } = deviceSlice.actions;
export const { selectTheme, selectAutoplay, selectSound } = deviceSlice.selectors;
