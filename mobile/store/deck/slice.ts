import { createSlice } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';

export const deckPersistOptions: PersistOptions = { version: 1 };

export const deckSlice = createSlice({ name: 'deck', initialState: {}, reducers: {} });
