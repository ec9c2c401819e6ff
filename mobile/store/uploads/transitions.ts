import type { Upload, UploadState } from './types';

/** Overall progress, from 0 to 1. */
export function getUploadProgress(state: UploadState): number {
  switch (state.status) {
    case 'preparing':
    case 'failed':
      return 0;
    case 'shrinking':
      return 0.01 + 0.23 * (state.percent / 100);
    case 'uploading':
      return 0.25 + 0.65 * (state.percent / 100);
    case 'processing':
      return 0.95;
    case 'ready':
      return 1;
  }
}

export const isUploadActive = ({ state }: Pick<Upload, 'state'>): boolean =>
  state.status !== 'ready' && state.status !== 'failed';

/** An active upload can only advance or fail, so its progress does not decrease during an automatic retry. */
export function applyTransition(state: UploadState, nextState: UploadState): UploadState {
  if (!isUploadActive({ state })) return state;
  const isAllowed = nextState.status === 'failed' || getUploadProgress(nextState) > getUploadProgress(state);
  return isAllowed ? nextState : state;
}
