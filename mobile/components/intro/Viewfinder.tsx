import { LIMITS } from '@second-take/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, IconButton, InlineNotice, Text } from '@/components/ui';
import { SCRIM_COLORS } from '@/constants/colors';
import { useServices } from '@/context/services';
import { useRecorder, type RecorderState } from '@/hooks/profile/useRecorder';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CameraHandle, CameraProps } from '@/services/capture/types';
import type { TrimmableClip } from '@/utils/localMedia';
import { formatCount } from '@/utils/text';
import { Countdown, PromptCard, RecordingTimer } from './RecorderOverlays';
import { RecordButton } from './RecordButton';

const { min: MIN_SEC, max: MAX_SEC } = LIMITS.introSeconds;
const LONG_ENOUGH_HINT = 'That’s long enough. Stop when you like.';

function getHint(state: RecorderState): string {
  switch (state.status) {
    case 'idle':
      return `Record ${MIN_SEC}–${MAX_SEC} seconds. Retakes are free.`;
    case 'countdown':
      return 'Get ready';
    case 'recording':
      return state.elapsedSec < MIN_SEC
        ? `Keep going: ${formatCount(Math.ceil(MIN_SEC - state.elapsedSec), 'more second')}`
        : LONG_ENOUGH_HINT;
    case 'saving':
      return 'Saving your take';
  }
}

interface ViewfinderProps {
  prompt: string;
  onShufflePrompt: () => void;
  onRecorded: (clip: TrimmableClip) => void;
  onClose: () => void;
}

export function Viewfinder({ prompt, onShufflePrompt, onRecorded, onClose }: ViewfinderProps) {
  const { Camera } = useServices().capture;
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraProps['facing']>('front');
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { state, toggleRecording } = useRecorder(cameraRef, onRecorded);
  const isIdle = state.status === 'idle';
  const hint = getHint(state);
  // The microphone would record an announcement of every second.
  useAnnouncement(hint === LONG_ENOUGH_HINT ? hint : undefined);

  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        icon="videocam-off"
        title="The camera didn’t start"
        message="Another app may be using it. You can also go back and choose a video from your library."
      >
        <Button label="Try again" onPress={() => setCameraStatus('starting')} />
        <Button variant="secondary" label="Go back" onPress={onClose} />
      </EmptyState>
    );
  }

  return (
    <>
      <Camera
        ref={cameraRef}
        facing={facing}
        onReady={() => setCameraStatus('ready')}
        onError={() => setCameraStatus('failed')}
      />
      <LinearGradient colors={SCRIM_COLORS.linear} style={styles.scrim} />
      <View
        className="flex-1 gap-4 px-4"
        style={{ paddingTop: insets.top + 10, paddingBottom: insets.bottom + 28 }}
      >
        <View className="flex-row items-center justify-between">
          <IconButton variant="overMedia" icon="close" label="Close" onPress={onClose} />
          {state.status === 'recording' && <RecordingTimer elapsedSec={state.elapsedSec} />}
          <IconButton
            variant="overMedia"
            icon="camera-reverse"
            label="Flip camera"
            disabled={!isIdle}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </View>
        <PromptCard prompt={prompt} canShuffle={isIdle} onShuffle={onShufflePrompt} />
        <View className="flex-1 items-center justify-center">
          {state.status === 'countdown' && <Countdown remainingSec={state.remainingSec} />}
        </View>
        {isIdle && <InlineNotice tone="error" message={state.errorMessage} />}
        <Text weight="bold" centered maxFontSizeMultiplier={1.4}>
          {hint}
        </Text>
        <RecordButton state={state} disabled={cameraStatus !== 'ready'} onPress={toggleRecording} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', bottom: 0, width: '100%', height: 360 } });
