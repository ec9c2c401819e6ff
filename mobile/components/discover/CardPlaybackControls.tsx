import { Pressable, View } from 'react-native';
import { Icon, IconButton, Pill, type IconName } from '@/components/ui';
import type { PlaybackState } from '@/hooks/video/usePlaybackState';

function getTapAction(playback: PlaybackState): { icon: IconName; label: string; onPress: () => void } {
  if (playback.hasFailed)
    return { icon: 'refresh', label: 'Intro can’t play. Tap to retry', onPress: playback.retryLoading };
  if (playback.isPaused) return { icon: 'play', label: 'Tap to play', onPress: playback.togglePause };
  if (playback.isMuted) return { icon: 'volume-mute', label: 'Tap for sound', onPress: playback.toggleSound };
  return { icon: 'volume-high', label: 'Tap to mute', onPress: playback.toggleSound };
}

interface CardPlaybackControlsProps {
  playback: PlaybackState;
  isFocusable: boolean;
  canPress: () => boolean;
}

/** Makes the whole video one button, which toggles the sound once the intro is playing. */
export function CardPlaybackControls({ playback, isFocusable, canPress }: CardPlaybackControlsProps) {
  const { icon, label, onPress } = getTapAction(playback);
  const hasPauseButton = !playback.isAutoplayEnabled && !playback.isPaused && !playback.hasFailed;
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        tabIndex={isFocusable ? 0 : -1}
        onPress={() => {
          if (canPress()) onPress();
        }}
        className="absolute inset-0 items-center justify-center"
      >
        <Pill variant="overMedia" icon={icon} label={label} className="absolute right-3.5 top-7" />
        {playback.isPaused && !playback.hasFailed && (
          <View className="mb-12 h-[72px] w-[72px] items-center justify-center rounded-full bg-black/60 pl-1">
            <Icon name="play" size={34} />
          </View>
        )}
      </Pressable>
      {hasPauseButton && (
        <IconButton
          variant="overMedia"
          icon="pause"
          label="Pause intro"
          onPress={playback.togglePause}
          className="absolute left-3.5 top-7"
        />
      )}
    </>
  );
}
