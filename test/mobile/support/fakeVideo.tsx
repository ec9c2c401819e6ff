import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** The players that are currently allocated. This module replaces `expo-video` in jest. */
export const activePlayers = new Set();

function createFakePlayer(source) {
  const subscriptions = new Set();
  const player = {
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    replace: (newSource) => void (player.source = newSource),
    replaceAsync: async (newSource) => player.replace(newSource),
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => void subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
  };
  return player;
}

export function useVideoPlayer(source, setUpPlayer) {
  const sourceKey = JSON.stringify(source);
  const player = useMemo(() => {
    const newPlayer = createFakePlayer(source);
    setUpPlayer?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video recreates a player only for a new source
  }, [sourceKey]);
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

export const clearVideoCacheAsync = jest.fn();
export const setVideoCacheSizeAsync = jest.fn();

export const VideoView = (props) => <View testID="video-view" {...props} />;
