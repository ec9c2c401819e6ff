import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { Routes } from '@/constants/routes';

export const Stack = createNativeStackNavigator<Routes>();

// Not `presentation: "modal"`: on iOS a native modal covers the retry banner, notices and toasts.
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
export const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', animationDuration: 220 };

/** For a screen that renders a `SheetPanel` over the previous screen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
