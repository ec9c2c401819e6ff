import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useTheme } from '@/context/theme';
import type { PlaybackState } from '@/hooks/video/usePlaybackState';
import { formatDuration } from '@/utils/time';

interface PlayerControlsProps {
  playback: PlaybackState;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function PlayerControls({
  playback,
  positionSec,
  durationSec,
  onSeek,
  onScrubbingChange,
}: PlayerControlsProps) {
  const { colors } = useTheme();
  const positionText = formatDuration(positionSec);
  const durationText = formatDuration(durationSec);

  if (playback.hasFailed) {
    return (
      <View className="flex-row items-center rounded-full bg-black/60 pl-4 pr-1">
        <Text role="status" variant="small" weight="medium" className="flex-1">
          This intro can’t play right now.
        </Text>
        <IconButton
          variant="plain"
          tone="white"
          icon="refresh"
          label="Try the intro again"
          onPress={playback.retryLoading}
        />
      </View>
    );
  }

  return (
    <View className="flex-row items-center rounded-full bg-black/60 px-1">
      <IconButton
        variant="plain"
        tone="white"
        icon={playback.isPaused ? 'play' : 'pause'}
        label={playback.isPaused ? 'Play intro' : 'Pause intro'}
        onPress={playback.togglePause}
      />
      <Slider
        aria-label="Position in the intro"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${positionText} of ${durationText}`}
        accessibilityLabel="Position in the intro"
        value={positionSec}
        maximumValue={durationSec}
        tapToSeek
        onValueChange={onSeek}
        onSlidingStart={() => onScrubbingChange(true)}
        onSlidingComplete={() => onScrubbingChange(false)}
        minimumTrackTintColor={colors.white}
        maximumTrackTintColor={colors.muted}
        thumbTintColor={colors.white}
        thumbSize={12}
        style={{ flex: 1, height: 44 }}
      />
      <Text
        aria-hidden
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={1.2}
        className="pl-2.5"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {positionText} / {durationText}
      </Text>
      <IconButton
        variant="plain"
        tone="white"
        icon={playback.isMuted ? 'volume-mute' : 'volume-high'}
        label={playback.isMuted ? 'Turn sound on' : 'Turn sound off'}
        onPress={playback.toggleSound}
      />
    </View>
  );
}
