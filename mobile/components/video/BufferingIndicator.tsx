import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/context/theme';

const DISPLAY_DELAY_MS = 700;

/** Appears after `DISPLAY_DELAY_MS`, so that a short wait shows only the poster. */
export function BufferingIndicator() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="rounded-full bg-black/50 p-3.5">
        <ActivityIndicator color={colors.white} />
      </View>
    </View>
  );
}
