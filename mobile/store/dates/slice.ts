import { createSlice } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

export const datesPersistOptions: PersistOptions = { version: 1 };

export const datesSlice = createSlice({ name: 'dates', initialState: {}, reducers: {} });
