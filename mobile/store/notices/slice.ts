import { createSlice } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

export const noticesPersistOptions: PersistOptions = { version: 1 };

export const noticesSlice = createSlice({ name: 'notices', initialState: {}, reducers: {} });
