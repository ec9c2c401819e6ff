import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './types';

// 30 s at this bitrate is 19 MB, which is below `LIMITS.shrinkVideoAboveBytes`.
const VIDEO_BITRATE = 5_000_000;

export function DeviceCamera({ ref, facing, onReady, onError }: CameraProps) {
  const cameraRef = useRef<CameraView>(null);
  // A countdown and a full recording take longer than the shortest auto-lock timeout.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationSec) {
      // iOS ignores `videoBitrate` unless `codec` is set.
      const recording = await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
      if (!recording) throw new Error('recordAsync resolved without a file.');
      return recording.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITRATE}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
