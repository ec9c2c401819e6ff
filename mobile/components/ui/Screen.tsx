import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { joinClasses } from '@/utils/joinClasses';

// Keeps the error or counter below the focused input visible above the keyboard.
const CARET_BOTTOM_MARGIN = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Disables scrolling and gutters, for content with its own layout. */
  fixed?: boolean;
  /** Gutters of 24 instead of 16. */
  wideGutters?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, fixed, wideGutters, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottom = isAboveTabBar ? 0 : insets.bottom;
  const [footerSize, onFooterLayout] = useLayoutSize();
  const gutters = wideGutters ? 'px-6' : 'px-4';

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: bottom }}>
      {header}
      {fixed ? (
        <View className="flex-1">{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerSize.height + CARET_BOTTOM_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          // Makes a text-only page scrollable with a hardware keyboard.
          tabIndex={0}
        >
          <View className={joinClasses('grow gap-5 pb-6 pt-2', gutters)}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View onLayout={onFooterLayout} className={joinClasses('gap-2.5 bg-page pb-4 pt-3', gutters)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
