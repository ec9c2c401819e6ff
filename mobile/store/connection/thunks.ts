import { endpoints } from '@second-take/contract';
import type { AppThunk } from '@/store/types';

/** The result is unused: the API client dispatches `reachabilityChanged` after every request. */
export const checkConnection =
  (): AppThunk =>
  async (_dispatch, _getState, { client }) => {
    await Promise.allSettled([client.callEndpoint(endpoints.health)]);
  };
