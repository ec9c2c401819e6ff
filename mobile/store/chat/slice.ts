import { createSlice } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

export const chatPersistOptions: PersistOptions = { version: 1 };

export const chatSlice = createSlice({ name: 'chat', initialState: {}, reducers: {} });
