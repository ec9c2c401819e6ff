import { useEventListener } from 'expo';
import { useVideoPlayer, type TimeUpdateEventPayload, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { PlayableIntro } from '@/utils/cards';

export const PROGRESS_INTERVAL_SEC = 0.25;

// A paused player buffers only enough to start at once, which leaves the bandwidth to the playing one.
const FORWARD_BUFFER_SEC = { playing: 20, paused: 3 };

// Near the end of the first frame, at up to 30 frames a second. A waiting player has already shown that frame,
// so from here it moves as soon as it plays.
const PRELOAD_POSITION_SEC = 0.033;

export type PlaybackProgress = Pick<TimeUpdateEventPayload, 'currentTime' | 'bufferedPosition'>;

export interface IntroPlayerOptions {
  isPlaying: boolean;
  isMuted: boolean;
  /** Called every `PROGRESS_INTERVAL_SEC` while `isPlaying`. */
  onProgress: (progress: PlaybackProgress) => void;
  onError: () => void;
}

function configurePlayer(player: VideoPlayer, isPlaying: boolean, isMuted: boolean) {
  player.loop = true;
  // The iOS default stops audio from other apps even while the player is muted.
  player.audioMixingMode = 'auto';
  player.muted = isMuted;
  player.timeUpdateEventInterval = isPlaying ? PROGRESS_INTERVAL_SEC : 0;
  player.bufferOptions = {
    preferredForwardBufferDuration: isPlaying ? FORWARD_BUFFER_SEC.playing : FORWARD_BUFFER_SEC.paused,
  };
}

function seekIntoRange(player: VideoPlayer, { startSec, endSec }: NonNullable<PlayableIntro['range']>) {
  // A seek can end slightly before its target.
  const isBeforeRange = player.currentTime < startSec - PROGRESS_INTERVAL_SEC;
  if (isBeforeRange || player.currentTime >= endSec) player.currentTime = startSec;
}

function seekToPreloadPosition(player: VideoPlayer) {
  if (player.currentTime === 0) player.currentTime = PRELOAD_POSITION_SEC;
}

/** Stops the progress timer and cancels the download. */
function unloadPlayer(player: VideoPlayer) {
  player.timeUpdateEventInterval = 0;
  // Synchronous, because `replaceAsync` could run after the player is released. A null source loads nothing.
  player.replace(null, true);
}

/** Subscribes in a layout effect, because a cached video can finish loading before passive effects run. */
function useLoadState(player: VideoPlayer) {
  const [status, setStatus] = useState(() => player.status);
  const [isSourceLoaded, setIsSourceLoaded] = useState(false);
  useLayoutEffect(() => {
    const subscriptions = [
      player.addListener('statusChange', (event) => setStatus(event.status)),
      player.addListener('sourceLoad', () => setIsSourceLoaded(true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);
  // On a slow connection, a paused iOS player can stay `loading` until playback is requested.
  return { status, canPlay: isSourceLoaded || status === 'readyToPlay' };
}

/** A looping player for `url` that follows `isPlaying` and `isMuted`. */
export function useIntroPlayer(
  { url, range }: PlayableIntro,
  { isPlaying, isMuted, onProgress, onError }: IntroPlayerOptions,
) {
  const player = useVideoPlayer({ uri: url, useCaching: url.startsWith('http') }, (newPlayer) =>
    configurePlayer(newPlayer, false, isMuted),
  );
  const { status, canPlay } = useLoadState(player);

  useEventListener(player, 'timeUpdate', ({ currentTime, bufferedPosition }) => {
    if (range) seekIntoRange(player, range);
    onProgress({ currentTime: Math.max(0, currentTime - (range?.startSec ?? 0)), bufferedPosition });
  });

  const handleStatus = useEffectEvent((newStatus: VideoPlayer['status']) => {
    if (newStatus === 'error') onError();
    if (newStatus !== 'readyToPlay') return;
    if (range) seekIntoRange(player, range);
    else if (!isPlaying) seekToPreloadPosition(player);
  });
  useEffect(() => handleStatus(status), [status]);

  // Toggling the sound also resumes a player that the system paused, as when headphones are unplugged.
  useLayoutEffect(() => {
    configurePlayer(player, isPlaying, isMuted);
    if (!isPlaying) player.pause();
    else if (canPlay) player.play();
  }, [player, isPlaying, isMuted, canPlay]);

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => () => unloadPlayer(player), [player]);

  return { player, isBuffering: isPlaying && status !== 'readyToPlay' };
}
