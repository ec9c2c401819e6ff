import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraProps } from '@/services/capture/types';

// Crops a landscape webcam, so that the recording matches the viewfinder.
const PORTRAIT_FRAME = { width: 404, height: 720 };

const stopStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** expo-camera cannot record in a browser, so this stand-in uses MediaRecorder. */
export function BrowserCamera({ ref, facing, onReady, onError }: CameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ audio: true, video: { facingMode, ...PORTRAIT_FRAME } })
      .then(
        (stream) => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          return stream;
        },
        () => reportError(),
      );
    return () => void pendingStream.then((stream) => stream && stopStream(stream));
  }, [facing]);

  useImperativeHandle(ref, () => ({
    recordVideo: (maxDurationSec) =>
      new Promise((resolve) => {
        const recorder = new MediaRecorder(videoRef.current?.srcObject as MediaStream);
        const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve(URL.createObjectURL(data));
        };
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
