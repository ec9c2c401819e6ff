import { createSelector } from '@reduxjs/toolkit';
import type { Media } from '@second-take/contract';
import { selectMe } from '@/store/me/api';
import type { RootState } from '@/store/types';
import { selectCancelledUploadIds, selectUploads } from './slice';
import type { Upload, UploadState } from './types';

/** A local upload, the server's media, or both once the server has received the upload. */
export interface MediaItem {
  /** Unchanged when an upload becomes media. */
  key: string;
  state: UploadState;
  imageUri: string | null;
  upload?: Upload;
  media?: Media;
}

function createItemFromUpload(upload: Upload, media?: Media): MediaItem {
  const { uploadId, source, state } = upload;
  const image = source.kind === 'photo' ? source.file : source.file.poster;
  return { key: uploadId, state, imageUri: image?.uri ?? null, upload, media };
}

function getMediaState({ status, failure }: Media): UploadState {
  if (failure) return { status: 'failed', message: failure.message, canRetry: false };
  return { status: status === 'uploading' ? 'processing' : 'ready' };
}

const createItemFromMedia = (media: Media): MediaItem => ({
  key: media.uploadId ?? media.id,
  state: getMediaState(media),
  imageUri: media.kind === 'photo' ? media.url : media.posterUrl,
  media,
});

const selectProfile = (state: RootState) => selectMe(state)?.profile;

export const selectUnfinishedUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter(({ state }) => state.status !== 'ready'),
);

/** Media that the server has, although its upload was cancelled. */
export const selectCancelledMedia = createSelector(
  [selectProfile, selectCancelledUploadIds],
  (profile, cancelledUploadIds): Media[] => {
    if (!profile) return [];
    const candidates = profile.nextVideo ? [...profile.photos, profile.nextVideo] : profile.photos;
    return candidates.filter(({ uploadId }) => uploadId !== null && cancelledUploadIds.includes(uploadId));
  },
);

/** The server's photos in order, followed by the uploads that it has not listed yet. */
export const selectPhotoItems = createSelector(
  [selectProfile, selectUnfinishedUploads, selectCancelledMedia],
  (profile, uploads, cancelledMedia): MediaItem[] => {
    const photos = (profile?.photos ?? []).filter((media) => !cancelledMedia.includes(media));
    const serverItems = photos.map((media) => {
      const upload = uploads.find(({ uploadId }) => uploadId === media.uploadId);
      return upload ? createItemFromUpload(upload, media) : createItemFromMedia(media);
    });
    const localItems = uploads
      .filter(
        (upload) => upload.source.kind === 'photo' && !serverItems.some((item) => item.upload === upload),
      )
      .map((upload) => createItemFromUpload(upload));
    return [...serverItems, ...localItems];
  },
);

/** The unpublished video, or null. Its state is `ready` while it waits for the member's preview. */
export const selectPendingIntro = createSelector(
  [selectProfile, selectUnfinishedUploads, selectCancelledMedia],
  (profile, uploads, cancelledMedia): MediaItem | null => {
    const upload = uploads.find(({ source }) => source.kind === 'video');
    if (upload) return createItemFromUpload(upload);
    const nextVideo = profile?.nextVideo;
    return nextVideo && !cancelledMedia.includes(nextVideo) ? createItemFromMedia(nextVideo) : null;
  },
);
