import type { VideoPlayer } from 'expo-video';
import type { Ref } from 'react';
import { View } from 'react-native';
import { IconButton, InlineNotice } from '@/components/ui';
import { IntroVideo } from '@/components/video/IntroVideo';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePlaybackState } from '@/hooks/video/usePlaybackState';
import { toPlayableClip, type Clip } from '@/utils/localMedia';
import type { TrimRange } from '@/utils/trimRange';

const MIN_WIDTH = 104;

interface TrimPreviewProps {
  clip: Clip;
  range: TrimRange;
  /** Pauses the loop, so that the player can show the frame under a handle. */
  isScrubbing: boolean;
  playerRef: Ref<VideoPlayer>;
  /** Receives the playback position, relative to the start of `range`. */
  onProgress: (offsetSec: number) => void;
}

export function TrimPreview({ clip, range, isScrubbing, playerRef, onProgress }: TrimPreviewProps) {
  const playback = usePlaybackState(clip.uri);
  const [availableSize, onLayout] = useLayoutSize();
  const { poster } = clip;

  if (!poster || playback.hasFailed) {
    return (
      <View className="flex-1 justify-center">
        <InlineNotice
          icon="eye-off"
          title="This video can’t play here yet"
          message="Choose the part to keep. You’ll preview it once it’s uploaded, before anyone else can see it."
        />
      </View>
    );
  }

  const intro = toPlayableClip({ ...clip, poster }, range);
  const fittedWidth = Math.min(availableSize.width, (availableSize.height * poster.width) / poster.height);
  return (
    <View onLayout={onLayout} className="min-h-[140px] flex-1 items-center">
      <View
        className="flex-1 overflow-hidden rounded-group bg-raised"
        style={{ width: Math.max(fittedWidth, MIN_WIDTH) }}
      >
        <IntroVideo
          intro={isScrubbing ? { ...intro, range: undefined } : intro}
          playerRef={playerRef}
          shouldLoad
          hasFailed={false}
          isPlaying={playback.isPlaying && !isScrubbing}
          isMuted={playback.isMuted}
          onProgress={({ currentTime }) => onProgress(currentTime)}
          onError={playback.reportFailure}
        />
        <View className="flex-1 flex-row items-end justify-between p-1.5">
          <IconButton
            variant="overMedia"
            icon={playback.isPaused ? 'play' : 'pause'}
            label={playback.isPaused ? 'Play' : 'Pause'}
            onPress={playback.togglePause}
          />
          <IconButton
            variant="overMedia"
            icon={playback.isMuted ? 'volume-mute' : 'volume-high'}
            label={playback.isMuted ? 'Turn sound on' : 'Turn sound off'}
            onPress={playback.toggleSound}
          />
        </View>
      </View>
    </View>
  );
}
