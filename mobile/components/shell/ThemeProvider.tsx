import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeScope } from '@/context/theme';
import { selectTheme } from '@/store/device/slice';
import { useAppSelector } from '@/store/hooks';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useAppSelector(selectTheme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  // Native pickers and share sheets read this setting.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page">{children}</View>
    </ThemeScope>
  );
}
