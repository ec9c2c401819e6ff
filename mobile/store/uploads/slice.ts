import { createSlice } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

export const uploadsPersistOptions: PersistOptions = { version: 1 };

export const uploadsSlice = createSlice({ name: 'uploads', initialState: {}, reducers: {} });
