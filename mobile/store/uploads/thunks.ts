import { endpoints } from '@second-take/contract';
import { api } from '@/store/api';
import { profileEditingApi } from '@/store/profileEditing/api';
import type { AppThunk } from '@/store/types';
import { selectCancelledMedia, selectPendingIntro, type MediaItem } from './selectors';
import { uploadCancelled, uploadQueued } from './slice';
import type { UploadSource } from './types';

export type IntroSource = Omit<Extract<UploadSource, { kind: 'video' }>, 'kind'>;

/** Cancels the pending intro, if there is one, so that only the latest take can be published. */
export const uploadIntro =
  (source: IntroSource): AppThunk<void> =>
  (dispatch, getState) => {
    const pendingIntro = selectPendingIntro(getState());
    const pendingUploadId = pendingIntro?.upload?.uploadId ?? pendingIntro?.media?.uploadId;
    if (pendingUploadId) dispatch(uploadCancelled({ uploadId: pendingUploadId }));
    dispatch(uploadQueued({ kind: 'video', ...source }));
  };

/** Rejects if the server refuses, as it does for the only photo of a live profile. */
export const removeMediaItem =
  ({ upload, media }: MediaItem): AppThunk =>
  async (dispatch) => {
    if (upload) {
      dispatch(uploadCancelled({ uploadId: upload.uploadId }));
      dispatch(api.util.invalidateTags(['Me']));
    } else if (media) {
      const params = { id: media.id };
      await dispatch(profileEditingApi.endpoints.deleteMedia.initiate({ params }, { track: false })).unwrap();
    }
  };

/** A failed deletion is repeated when the profile next changes, or after a reconnection. */
export const deleteCancelledMedia =
  (): AppThunk =>
  async (dispatch, getState, { client }) => {
    const results = await Promise.allSettled(
      selectCancelledMedia(getState()).map(({ id }) =>
        client.callEndpoint(endpoints.deleteMedia, { params: { id } }),
      ),
    );
    if (results.some(({ status }) => status === 'fulfilled')) dispatch(api.util.invalidateTags(['Me']));
  };
