import type { Photo } from '@second-take/contract';
import type { VideoPlayer } from 'expo-video';
import { useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { ThemeScope } from '@/context/theme';
import { usePlaybackState } from '@/hooks/video/usePlaybackState';
import type { PlayableIntro } from '@/utils/cards';
import { joinClasses } from '@/utils/joinClasses';
import { IntroVideo } from './IntroVideo';
import { PlayerControls } from './PlayerControls';

interface IntroPlayerProps extends Pick<ViewProps, 'className' | 'style'> {
  intro: PlayableIntro;
  fallbackPhoto?: Photo;
}

/** An intro with pause, scrubbing and sound controls. `className` or `style` sets its size and radius. */
export function IntroPlayer({ intro, fallbackPhoto, className, style }: IntroPlayerProps) {
  const playback = usePlaybackState(intro.url);
  const playerRef = useRef<VideoPlayer>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [isScrubbing, setIsScrubbing] = useState(false);

  function seekTo(targetSec: number) {
    setPositionSec(targetSec);
    if (playerRef.current) playerRef.current.currentTime = targetSec;
  }

  return (
    <View className={joinClasses('justify-end overflow-hidden bg-raised', className)} style={style}>
      <IntroVideo
        intro={intro}
        fallbackPhoto={fallbackPhoto}
        playerRef={playerRef}
        shouldLoad
        isPlaying={playback.isPlaying && !isScrubbing}
        isMuted={playback.isMuted}
        hasFailed={playback.hasFailed}
        onProgress={({ currentTime }) => setPositionSec(currentTime)}
        onError={playback.reportFailure}
      />
      <ThemeScope scheme="dark" className="p-3.5">
        <PlayerControls
          playback={playback}
          positionSec={positionSec}
          durationSec={intro.durationSec}
          onSeek={seekTo}
          onScrubbingChange={setIsScrubbing}
        />
      </ThemeScope>
    </View>
  );
}
