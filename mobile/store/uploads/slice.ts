import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistOptions } from '@/store/persistence';
import { applyTransition } from './transitions';
import type { Upload, UploadSource } from './types';

const MAX_CANCELLED_ID_COUNT = 30;

interface UploadsState {
  queue: Upload[];
  /** The server may still receive a cancelled upload. `deleteCancelledMedia` then deletes it. */
  cancelledUploadIds: string[];
}

const initialState: UploadsState = { queue: [], cancelledUploadIds: [] };

export const uploadsPersistOptions: PersistOptions = { version: 1 };

type UploadAction<Fields = object> = PayloadAction<{ uploadId: string } & Fields>;

const findUpload = ({ queue }: UploadsState, uploadId: string) =>
  queue.find((upload) => upload.uploadId === uploadId);

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadQueued: {
      prepare: (source: UploadSource) => ({ payload: { uploadId: nanoid(), source } }),
      reducer(uploads, { payload }: UploadAction<Pick<Upload, 'source'>>) {
        uploads.queue = uploads.queue.filter(({ state }) => state.status !== 'ready');
        uploads.queue.push({ ...payload, state: { status: 'preparing' } });
      },
    },
    /** A manual retry, or a resumption after an app restart. */
    uploadRestarted(uploads, { payload }: UploadAction) {
      const upload = findUpload(uploads, payload.uploadId);
      if (upload) upload.state = { status: upload.mediaId ? 'processing' : 'preparing' };
    },
    uploadStateChanged(uploads, { payload }: UploadAction<Pick<Upload, 'state'>>) {
      const upload = findUpload(uploads, payload.uploadId);
      if (upload) upload.state = applyTransition(upload.state, payload.state);
    },
    uploadStepFinished(uploads, { payload }: UploadAction<Pick<Upload, 'compressedUri' | 'mediaId'>>) {
      const upload = findUpload(uploads, payload.uploadId);
      if (upload) Object.assign(upload, payload);
    },
    uploadCancelled(uploads, { payload: { uploadId } }: UploadAction) {
      uploads.queue = uploads.queue.filter((upload) => upload.uploadId !== uploadId);
      uploads.cancelledUploadIds = [...uploads.cancelledUploadIds, uploadId].slice(-MAX_CANCELLED_ID_COUNT);
    },
  },
  selectors: {
    selectUploads: ({ queue }) => queue,
    selectUpload: findUpload,
    selectCancelledUploadIds: ({ cancelledUploadIds }) => cancelledUploadIds,
  },
});

export const { uploadQueued, uploadRestarted, uploadStateChanged, uploadStepFinished, uploadCancelled } =
  uploadsSlice.actions;
export const { selectUploads, selectUpload, selectCancelledUploadIds } = uploadsSlice.selectors;
