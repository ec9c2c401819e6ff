import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineNotice } from '@/components/ui';
import { ThemeScope, useTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToast, toastExpired } from '@/store/toast/slice';

const TOP_OFFSET = 88;
const BOTTOM_OFFSET = 96;

const getDisplayDurationMs = (message: string) => 2500 + message.length * 50;

/** Renders the latest toast in the inverse colour scheme. It does not capture touches. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const { scheme } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // `InlineNotice` announces errors.
  useAnnouncement(toast?.tone === 'error' ? undefined : toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastExpired()), getDisplayDurationMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  const positionStyle = position === 'top' ? { top: top + TOP_OFFSET } : { bottom: bottom + BOTTOM_OFFSET };
  return (
    <View className="pointer-events-none absolute inset-x-6" style={positionStyle}>
      <KeyboardStickyView>
        <Animated.View key={toast.message} entering={FadeInDown.duration(180)}>
          <ThemeScope scheme={scheme === 'dark' ? 'light' : 'dark'} className="max-w-full self-center">
            <InlineNotice {...toast} />
          </ThemeScope>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}
