import { reconnected } from '@/store/events';
import { selectMe } from '@/store/me/api';
import { signedIn } from '@/store/session/slice';
import { toastShown } from '@/store/toast/slice';
import type { RegisterListeners } from '@/store/types';
import type { UploadContext } from './context';
import { runUpload } from './runUpload';
import { selectCancelledMedia } from './selectors';
import { selectUpload, selectUploads, uploadQueued, uploadRestarted } from './slice';
import { deleteCancelledMedia } from './thunks';
import { isUploadActive } from './transitions';

/** After setup, the member may be on any screen when an intro finishes. Setup shows its status inline. */
function showIntroResult(context: UploadContext, uploadId: string) {
  const upload = selectUpload(context.getState(), uploadId);
  if (upload?.source.kind !== 'video' || selectMe(context.getState())?.setupStep) return;
  if (upload.state.status === 'failed') {
    context.dispatch(toastShown('Your new intro didn’t upload. Open Edit profile to see why.', 'error'));
  }
  if (upload.state.status === 'ready') {
    const message = upload.source.isPreviewed
      ? 'Your new intro is on your profile.'
      : 'Your new intro is ready to preview in Edit profile.';
    context.dispatch(toastShown(message, 'success'));
  }
}

async function startUpload(
  { payload: { uploadId } }: { payload: { uploadId: string } },
  context: UploadContext,
) {
  const upload = selectUpload(context.getState(), uploadId);
  if (!upload) return;
  const removalOrRestart = context.condition(
    (action, state) =>
      !selectUpload(state, uploadId) ||
      (uploadRestarted.match(action) && action.payload.uploadId === uploadId),
  );
  // When this effect returns, the middleware aborts `context.signal`, which stops `runUpload`.
  await Promise.race([runUpload(context, upload), removalOrRestart]);
  showIntroResult(context, uploadId);
}

export const registerUploadsListeners: RegisterListeners = (startListening) => {
  startListening({ actionCreator: uploadQueued, effect: startUpload });
  startListening({ actionCreator: uploadRestarted, effect: startUpload });

  // `signedIn` is also dispatched at launch, after rehydration.
  startListening({
    actionCreator: signedIn,
    effect(_, context) {
      for (const { uploadId } of selectUploads(context.getState()).filter(isUploadActive)) {
        context.dispatch(uploadRestarted({ uploadId }));
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      reconnected.match(action) || selectCancelledMedia(state) !== selectCancelledMedia(previousState),
    effect: (_, { dispatch }) => dispatch(deleteCancelledMedia()),
  });
};
