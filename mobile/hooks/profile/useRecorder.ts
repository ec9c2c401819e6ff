import { LIMITS } from '@second-take/contract';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useServices } from '@/context/services';
import { inspectClip } from '@/services/capture/inspectClip';
import type { CameraHandle } from '@/services/capture/types';
import type { TrimmableClip } from '@/utils/localMedia';

const COUNTDOWN_SEC = 3;
const TICK_MS = 100;
// A camera starts writing shortly after `recordVideo`. The timer lags, so that "0:15" means at least 15 s.
const START_LATENCY_SEC = 0.5;
const RECORDING_ERROR = 'That take didn’t record. Check that you have free space, and try again.';

export type RecorderState =
  | { status: 'idle'; errorMessage?: string }
  | { status: 'countdown'; remainingSec: number }
  | { status: 'recording'; elapsedSec: number }
  | { status: 'saving' };

export function useRecorder(
  cameraRef: RefObject<CameraHandle | null>,
  onRecorded: (clip: TrimmableClip) => void,
) {
  const { capture } = useServices();
  const [state, setState] = useState<RecorderState>({ status: 'idle' });

  async function recordClip(camera: CameraHandle) {
    setState({ status: 'recording', elapsedSec: 0 });
    const uri = await camera.recordVideo(LIMITS.introSeconds.max);
    setState({ status: 'saving' });
    const inspection = await inspectClip(capture, uri);
    if ('errorMessage' in inspection) {
      setState({ status: 'idle', errorMessage: inspection.errorMessage });
      return;
    }
    const { durationSec } = inspection.clip;
    if (durationSec === null) throw new Error(`The recording ${uri} has no duration.`);
    setState({ status: 'idle' });
    // The camera is unmounted if the member closed the recorder or left the app during the take.
    if (cameraRef.current) onRecorded({ ...inspection.clip, durationSec });
  }

  const advanceCountdown = useEffectEvent((remainingSec: number) => {
    if (remainingSec > 0) setState({ status: 'countdown', remainingSec });
    else if (cameraRef.current) {
      recordClip(cameraRef.current).catch(() => setState({ status: 'idle', errorMessage: RECORDING_ERROR }));
    }
  });

  useEffect(() => {
    if (state.status !== 'countdown') return;
    const timer = setTimeout(() => advanceCountdown(state.remainingSec - 1), 1000);
    return () => clearTimeout(timer);
  }, [state]);

  const isRecording = state.status === 'recording';
  useEffect(() => {
    if (!isRecording) return;
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSec = Math.max(0, (Date.now() - startTimeMs) / 1000 - START_LATENCY_SEC);
      setState((current) => (current.status === 'recording' ? { ...current, elapsedSec } : current));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  function toggleRecording() {
    if (state.status === 'idle') setState({ status: 'countdown', remainingSec: COUNTDOWN_SEC });
    if (state.status === 'countdown') setState({ status: 'idle' });
    if (state.status === 'recording') cameraRef.current?.stopRecording();
  }

  return { state, toggleRecording };
}
