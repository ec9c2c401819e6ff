import { introLengthFailure } from '@second-take/contract';
import { useServices } from '@/context/services';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { inspectClip, type ClipInspection } from '@/services/capture/inspectClip';
import { useAppDispatch } from '@/store/hooks';
import { uploadIntro } from '@/store/uploads/thunks';
import type { Clip } from '@/utils/localMedia';
import { useDeviceRequest } from './useDeviceRequest';

/** The two ways to get a clip for the intro. */
export function useIntroSource() {
  const { capture } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cameraRequest = useDeviceRequest();
  const libraryRequest = useDeviceRequest();

  function openClip(clip: Clip) {
    const { durationSec, poster } = clip;
    if (durationSec !== null && (poster || introLengthFailure(durationSec))) {
      navigation.navigate('TrimIntro', { clip: { ...clip, durationSec } });
    } else {
      // This device cannot play the clip, and no cut is required, so the trimmer has nothing to offer.
      const text = { prompt: null, caption: null };
      dispatch(uploadIntro({ file: clip, range: null, text, isPreviewed: false }));
    }
  }

  async function pickAndInspectClip(): Promise<ClipInspection | null> {
    const uri = await capture.pickVideo();
    return uri === null ? null : inspectClip(capture, uri);
  }

  function chooseFromLibrary() {
    cameraRequest.cancelRequest();
    libraryRequest.startRequest({
      permissions: ['library'],
      getResult: pickAndInspectClip,
      onResult(inspection) {
        if (!inspection) return;
        if ('clip' in inspection) openClip(inspection.clip);
        else libraryRequest.showError(inspection.errorMessage);
      },
      errorMessage: 'We couldn’t open that as a video. Try again, or choose another.',
    });
  }

  function openRecorder() {
    libraryRequest.cancelRequest();
    cameraRequest.startRequest({
      permissions: ['camera', 'microphone'],
      getResult: () => Promise.resolve(),
      onResult: () => navigation.navigate('Recorder'),
      errorMessage: 'We couldn’t start the camera. Choose a video from your library instead.',
    });
  }

  return {
    requestState: libraryRequest.state.status === 'idle' ? cameraRequest.state : libraryRequest.state,
    isPreparing: libraryRequest.state.status === 'pending',
    cancelPreparing: libraryRequest.cancelRequest,
    chooseFromLibrary,
    openRecorder,
  };
}
