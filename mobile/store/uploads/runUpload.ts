import { endpoints } from '@second-take/contract';
import { refetchMe } from '@/store/me/thunks';
import type { RootState } from '@/store/types';
import { isTransient, toFailure } from '@/utils/failure';
import { InvalidFileError, sendWithRetries, waitForState, type UploadContext } from './context';
import { prepareFile } from './prepareFile';
import { selectUploads, uploadStateChanged, uploadStepFinished } from './slice';
import { isUploadActive } from './transitions';
import type { Upload, UploadState } from './types';

const POLL_INTERVAL_MS = 700;

/** The server orders photos by arrival, so files of one kind are sent one at a time. */
function isNextInQueue(state: RootState, { uploadId, source }: Upload) {
  const nextUpload = selectUploads(state).find(
    (upload) => upload.source.kind === source.kind && isUploadActive(upload) && !upload.mediaId,
  );
  return nextUpload?.uploadId === uploadId;
}

function buildForm({ uploadId, source }: Upload, filePart: Blob) {
  const form = new FormData();
  form.append('kind', source.kind);
  form.append('uploadId', uploadId);
  // A draft cannot replace the current intro if the server receives it after a cancellation.
  if (source.kind === 'video') form.append('draft', 'true');
  if (source.kind === 'video' && source.range) {
    form.append('startSec', String(source.range.startSec));
    form.append('endSec', String(source.range.endSec));
  }
  // The server reads only the fields that precede the file.
  form.append('file', filePart);
  return form;
}

/** Resolves to the media id. */
async function sendFile(context: UploadContext, upload: Upload): Promise<string> {
  const { dispatch, signal, extra } = context;
  const { uploadId } = upload;
  function onProgress(fraction: number) {
    const percent = Math.floor(fraction * 100);
    dispatch(uploadStateChanged({ uploadId, state: { status: 'uploading', percent } }));
  }

  await waitForState(context, (state) => isNextInQueue(state, upload));
  const uri = await prepareFile(context, upload);
  const form = buildForm(upload, await context.pause(extra.services.capture.createFilePart(uri)));
  onProgress(0);
  const { id } = await sendWithRetries(context, () => extra.client.uploadMedia(form, { signal, onProgress }));
  dispatch(uploadStepFinished({ uploadId, mediaId: id }));
  return id;
}

async function waitForProcessing(context: UploadContext, id: string) {
  const getMedia = () => context.extra.client.callEndpoint(endpoints.getMedia, { params: { id } });
  let media = await sendWithRetries(context, getMedia);
  while (media.status === 'uploading') {
    await context.delay(POLL_INTERVAL_MS);
    media = await sendWithRetries(context, getMedia);
  }
  if (media.failure) throw new InvalidFileError(media.failure.message);
}

function toFailedState(error: unknown): UploadState {
  if (error instanceof InvalidFileError)
    return { status: 'failed', message: error.message, canRetry: error.canRetry };
  const failure = toFailure(error);
  return { status: 'failed', message: failure.message, canRetry: isTransient(failure) };
}

/** Runs the remaining steps of `upload`, until its state is `ready` or `failed` or `context` is aborted. */
export async function runUpload(context: UploadContext, upload: Upload): Promise<void> {
  const { uploadId, source } = upload;
  const setState = (state: UploadState) => context.dispatch(uploadStateChanged({ uploadId, state }));
  try {
    const id = upload.mediaId ?? (await sendFile(context, upload));
    setState({ status: 'processing' });
    await waitForProcessing(context, id);
    if (source.kind === 'video') {
      const body = source.isPreviewed ? { ...source.text, draft: false as const } : source.text;
      await sendWithRetries(context, () =>
        context.extra.client.callEndpoint(endpoints.updateMedia, { params: { id }, body }),
      );
    }
    await sendWithRetries(context, () => context.dispatch(refetchMe()));
    setState({ status: 'ready' });
  } catch (error) {
    if (!context.signal.aborted) setState(toFailedState(error));
  }
}
