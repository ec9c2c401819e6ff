import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONTS } from '@/constants/fonts';
import { useAppSelector } from '@/store/hooks';
import { selectIsRestored } from '@/store/session/slice';

const FONT_FILES = {
  ...Ionicons.font,
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.heavy]: Figtree_800ExtraBold,
  [FONTS.display]: DMSerifDisplay_400Regular,
};

/** True once fonts and persisted state have loaded. Hides the splash screen at that point. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = useAppSelector(selectIsRestored) && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
