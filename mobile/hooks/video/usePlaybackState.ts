import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { selectIsOnline } from '@/store/connection/slice';
import { devicePreferencesChanged, selectAutoplay, selectSound } from '@/store/device/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export type PlaybackState = ReturnType<typeof usePlaybackState>;

/** Whether loading `url` has failed. A new `url` or a reconnection clears the failure. */
function useLoadFailure(url: string | undefined) {
  const isOnline = useAppSelector(selectIsOnline);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailedUrl(null);
  }
  return {
    hasFailed: failedUrl === url,
    reportFailure: () => setFailedUrl(url ?? null),
    retryLoading: () => setFailedUrl(null),
  };
}

/** Decides whether the video at `url` plays: only on the focused screen, and only in the foreground. */
export function usePlaybackState(url: string | undefined) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useAppIsActive();
  const isMotionReduced = useReducedMotion();
  const isAutoplayEnabled = useAppSelector(selectAutoplay) && !isMotionReduced;
  const isMuted = !useAppSelector(selectSound);
  const failure = useLoadFailure(url);
  const [pauseOverride, setPauseOverride] = useState<boolean | null>(null);
  const isPaused = pauseOverride ?? !isAutoplayEnabled;

  return {
    ...failure,
    isAutoplayEnabled,
    isMuted,
    isPaused,
    isPlaying: !isPaused && isFocused && isAppActive,
    togglePause: () => setPauseOverride(!isPaused),
    toggleSound: () => void dispatch(devicePreferencesChanged({ sound: isMuted })),
  };
}
