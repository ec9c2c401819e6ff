import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '@/services/api/client';
import type { Services } from '@/services/types';
import type { createRootReducer } from './reducer';

/** The third argument of thunks, and `extra` in listeners. */
export interface ThunkExtra {
  client: ApiClient;
  services: Services;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** Registers a feature's listeners on a new store. */
export type RegisterListeners = (
  startListening: TypedStartListening<RootState, AppDispatch, ThunkExtra>,
) => void;
