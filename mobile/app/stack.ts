import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { Routes } from '@/constants/routes';

export const Stack = createNativeStackNavigator<Routes>();

export const DEFAULT_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // By default, iOS 26 starts the back gesture anywhere on the screen, which competes with sliders.
  fullScreenGestureEnabled: false,
};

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
