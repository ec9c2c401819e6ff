import { VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useIntroPlayer, type IntroPlayerOptions } from '@/hooks/video/useIntroPlayer';
import type { PlayableIntro } from '@/utils/cards';
import { BufferingIndicator } from './BufferingIndicator';
import { Poster } from './Poster';

export interface VideoSurfaceProps extends IntroPlayerOptions {
  intro: PlayableIntro;
  contentFit: 'cover' | 'contain';
  playerRef?: Ref<VideoPlayer>;
}

/** Owns one native player. The poster, if any, covers it until playback has started and a frame is rendered. */
export function VideoSurface({ intro, contentFit, playerRef, ...options }: VideoSurfaceProps) {
  const { player, isBuffering } = useIntroPlayer(intro, options);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [hasStarted, setHasStarted] = useState(options.isPlaying);
  if (options.isPlaying && !hasStarted) setHasStarted(true);
  const isCovered = intro.posterUrl !== undefined && !(hasFirstFrame && hasStarted);
  useImperativeHandle(playerRef, () => player, [player]);

  return (
    <>
      <VideoView
        player={player}
        contentFit={contentFit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default SurfaceView cannot be rotated, clipped or overlapped.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={styles.fill}
      />
      {isCovered && <Poster uri={intro.posterUrl} contentFit={contentFit} />}
      {isBuffering && <BufferingIndicator />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', width: '100%', height: '100%' } });
