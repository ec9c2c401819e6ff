import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { RetryBannerLayout } from '@/components/shell/RetryBannerLayout';
import { AppErrorBoundary } from '@/components/shell/AppErrorBoundary';
import { ToastHost } from '@/components/shell/ToastHost';
import type { Routes } from '@/constants/routes';
import { useTheme } from '@/context/theme';
import { useAppReady } from '@/hooks/shell/useAppReady';
import { NAVIGATION_THEMES } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

// On these screens, a toast at the bottom would cover the main buttons.
const TOP_TOAST_ROUTES = new Set(['Welcome', 'Discover']);

export function Root() {
  const { scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isToastAtTop, setIsToastAtTop] = useState(false);
  const isReady = useAppReady();
  if (!isReady) return null;

  function updateToastPosition() {
    const route = navigationRef.getCurrentRoute();
    setIsToastAtTop(route !== undefined && TOP_TOAST_ROUTES.has(route.name));
  }

  return (
    <AppErrorBoundary>
      <RetryBannerLayout>
        <NavigationContainer
          ref={navigationRef}
          theme={NAVIGATION_THEMES[scheme]}
          documentTitle={{ enabled: false }}
          onReady={updateToastPosition}
          onStateChange={updateToastPosition}
        >
          <RootNavigator />
          <BackgroundTasks />
        </NavigationContainer>
      </RetryBannerLayout>
      <ToastHost position={isToastAtTop ? 'top' : 'bottom'} />
    </AppErrorBoundary>
  );
}
