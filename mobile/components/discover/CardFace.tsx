import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Pill, Touchable } from '@/components/ui';
import { Caption } from '@/components/video/Caption';
import { IntroVideo } from '@/components/video/IntroVideo';
import { SCRIM_COLORS } from '@/constants/colors';
import { ThemeScope } from '@/context/theme';
import { PROGRESS_INTERVAL_SEC, type PlaybackProgress } from '@/hooks/video/useIntroPlayer';
import { usePlaybackState } from '@/hooks/video/usePlaybackState';
import { getCueIndex, splitIntoCues } from '@/utils/captions';
import { formatDistanceAndIntent, type PlayableCard } from '@/utils/cards';
import { CardPlaybackControls } from './CardPlaybackControls';
import { CardSummary } from './CardSummary';
import { ProgressLine } from './ProgressLine';

const PROGRESS_TIMING = { duration: PROGRESS_INTERVAL_SEC * 1000, easing: Easing.linear };

export interface CardFaceProps {
  card: PlayableCard;
  /** Interests of `card` that are in this list are highlighted. */
  myInterestIds: string[];
  /** `preload` buffers the intro without playing it. `poster` creates no player. */
  videoMode?: 'play' | 'preload' | 'poster';
  /** Without it, a card that is mounted inactive and then autoplays never downloads its poster. */
  shouldPreloadPoster?: boolean;
  /** Rendered at the lower right. */
  actions?: ReactNode;
  /** Presses on the video and the name panel are ignored while this returns false. */
  canPress?: () => boolean;
  onOpenProfile?: () => void;
  onProgress?: (progress: PlaybackProgress) => void;
  onVideoError?: () => void;
}

/** A member's card as Discover shows it. It fills its parent. */
export function CardFace({
  card,
  myInterestIds,
  videoMode = 'play',
  shouldPreloadPoster = false,
  actions,
  canPress = () => true,
  onOpenProfile,
  onProgress,
  onVideoError,
}: CardFaceProps) {
  const { video } = card;
  const isActive = videoMode === 'play';
  const playback = usePlaybackState(video?.url);
  const [hasPoster, setHasPoster] = useState(isActive);
  if (!hasPoster && (shouldPreloadPoster || playback.isPaused)) setHasPoster(true);
  const progress = useSharedValue(0);
  const cues = splitIntoCues(video?.caption ?? '');
  const [cueIndex, setCueIndex] = useState(0);
  const cue = playback.isMuted && !playback.isPaused && !playback.hasFailed ? cues[cueIndex] : undefined;
  const summary = (
    <CardSummary card={card} myInterestIds={myInterestIds} hasChevron={Boolean(onOpenProfile)} />
  );

  function updateProgressLine(fraction: number) {
    const hasAdvanced = fraction > progress.get();
    progress.set(hasAdvanced ? withTiming(fraction, PROGRESS_TIMING) : fraction);
  }

  return (
    <ThemeScope scheme="dark" className="flex-1 justify-end overflow-hidden rounded-card bg-raised">
      {video && (
        <IntroVideo
          intro={hasPoster ? video : { ...video, posterUrl: undefined }}
          fallbackPhoto={card.photos[0]}
          shouldLoad={videoMode !== 'poster'}
          isPlaying={isActive && playback.isPlaying}
          isMuted={playback.isMuted}
          hasFailed={playback.hasFailed}
          onProgress={(update) => {
            updateProgressLine(update.currentTime / video.durationSec);
            setCueIndex(getCueIndex(cues.length, update.currentTime, video.durationSec));
            onProgress?.(update);
          }}
          onError={() => {
            playback.reportFailure();
            onVideoError?.();
          }}
        />
      )}
      <LinearGradient colors={SCRIM_COLORS.card} style={styles.scrim} />
      <CardPlaybackControls playback={playback} isFocusable={isActive} canPress={canPress} />
      {!playback.hasFailed && <ProgressLine progress={progress} />}

      <View style={styles.footer}>
        <View style={styles.details}>
          <View className="pointer-events-none items-start gap-2">
            {cue !== undefined && <Caption text={cue} />}
            {video?.prompt ? <Pill variant="overMedia" icon="chatbox-ellipses" label={video.prompt} /> : null}
          </View>
          {onOpenProfile ? (
            <Touchable
              aria-label={`${card.displayName}, ${card.age}. ${formatDistanceAndIntent(card)}. Open profile`}
              tabIndex={isActive ? 0 : -1}
              onPress={() => {
                if (canPress()) onOpenProfile();
              }}
            >
              {summary}
            </Touchable>
          ) : (
            summary
          )}
        </View>
        {actions}
      </View>
    </ThemeScope>
  );
}

// `box-none` passes taps between the controls through to the video.
const styles = StyleSheet.create({
  scrim: { position: 'absolute', bottom: 0, width: '100%', height: 260, pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: 16,
    paddingRight: 14,
    pointerEvents: 'box-none',
  },
  details: { flex: 1, gap: 10, pointerEvents: 'box-none' },
});
