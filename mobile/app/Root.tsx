import { NavigationContainer } from '@react-navigation/native';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { RetryBannerLayout } from '@/components/shell/RetryBannerLayout';
import { AppErrorBoundary } from '@/components/shell/AppErrorBoundary';
import { ToastHost } from '@/components/shell/ToastHost';
import { useTheme } from '@/context/theme';
import { useAppReady } from '@/hooks/shell/useAppReady';
import { NAVIGATION_THEMES } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

export function Root() {
  const { scheme } = useTheme();
  const ready = useAppReady();
  if (!ready) return null;
  return (
    <AppErrorBoundary>
      <RetryBannerLayout>
        <NavigationContainer theme={NAVIGATION_THEMES[scheme]} documentTitle={{ enabled: false }}>
          <RootNavigator />
          <BackgroundTasks />
        </NavigationContainer>
      </RetryBannerLayout>
      <ToastHost />
    </AppErrorBoundary>
  );
}
