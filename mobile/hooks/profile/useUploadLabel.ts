import { selectIsOnline } from '@/store/connection/slice';
import { useAppSelector } from '@/store/hooks';
import type { UploadState } from '@/store/uploads/types';

/** Describes the state of an unpublished intro. */
export function useUploadLabel(state: UploadState): string {
  const isOnline = useAppSelector(selectIsOnline);
  switch (state.status) {
    case 'preparing':
      return 'Preparing your intro';
    case 'shrinking':
      return `Shrinking your intro · ${state.percent}%`;
    case 'uploading':
      return isOnline ? `Uploading your intro · ${state.percent}%` : 'Your intro is waiting for a connection';
    case 'processing':
      return isOnline ? 'Finishing your intro' : 'Your intro is waiting for a connection';
    case 'ready':
      return 'Your intro is ready to preview';
    case 'failed':
      return 'Your intro didn’t upload';
  }
}
