import { useIsFocused } from '@react-navigation/native';
import { LIMITS } from '@second-take/contract';
import type { VideoPlayer } from 'expo-video';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button, StepFrame } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useIntroUploader } from '@/hooks/profile/useIntroUploader';
import { useProfileStep } from '@/hooks/profile/useProfileStep';
import { createInitialRange, type TrimPart, type TrimRange } from '@/utils/trimRange';
import { TrimBar } from './TrimBar';
import { TrimPreview } from './TrimPreview';
import { TrimSteppers } from './TrimSteppers';

const DISCARD_TAKE_TEXT = {
  title: 'Discard this take?',
  message: 'You’ll go back to the camera to record another.',
  cancelLabel: 'Keep it',
};

export function TrimScreen({ navigation, route }: ScreenProps<'TrimIntro'>) {
  const { clip, recordedPrompt } = route.params;
  const { progress } = useProfileStep('intro');
  const isFocused = useIsFocused();
  const startUpload = useIntroUploader();
  const playerRef = useRef<VideoPlayer>(null);
  const [range, setRange] = useState(() => createInitialRange(clip.durationSec));
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [playbackOffsetSec, setPlaybackOffsetSec] = useState(0);
  const isFromRecorder = recordedPrompt !== undefined;

  function changeRange(newRange: TrimRange, part: TrimPart) {
    setRange(newRange);
    setPlaybackOffsetSec(0);
    if (playerRef.current)
      playerRef.current.currentTime = part === 'end' ? newRange.endSec : newRange.startSec;
  }

  function finishTrimming() {
    const prompt = recordedPrompt ?? null;
    if (clip.poster) {
      navigation.navigate('PreviewIntro', {
        source: 'device',
        clip: { ...clip, poster: clip.poster },
        range,
        prompt,
      });
    } else {
      startUpload({ file: clip, range, text: { prompt, caption: null }, isPreviewed: false });
    }
  }

  return (
    <StepFrame
      progress={progress}
      title="Keep the best part"
      help={`Drag the handles to keep ${LIMITS.introSeconds.min}–${LIMITS.introSeconds.max} seconds.`}
      footer={
        <View className="flex-row gap-2.5">
          {isFromRecorder && (
            <Button variant="secondary" label="Retake" onPress={() => navigation.goBack()} />
          )}
          <Button
            label={clip.poster ? 'Preview my intro' : 'Upload, then preview'}
            onPress={finishTrimming}
            className="flex-1"
          />
        </View>
      }
    >
      <TrimPreview
        clip={clip}
        range={range}
        isScrubbing={isScrubbing}
        playerRef={playerRef}
        onProgress={setPlaybackOffsetSec}
      />
      <View className="-mb-5 gap-1">
        <TrimBar
          clip={clip}
          range={range}
          playheadSec={isScrubbing || !clip.poster ? null : range.startSec + playbackOffsetSec}
          onChange={changeRange}
          onDraggingChange={setIsScrubbing}
        />
        <TrimSteppers range={range} durationSec={clip.durationSec} onChange={changeRange} />
      </View>
      {/* An upload also removes this screen, from the preview or, without a poster, from here. */}
      <DiscardGuard isDirty={isFromRecorder && isFocused && clip.poster !== null} text={DISCARD_TAKE_TEXT} />
    </StepFrame>
  );
}
